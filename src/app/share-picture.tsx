export { SharePictureScreen as default } from '@/features/share-picture/share-picture-screen';
