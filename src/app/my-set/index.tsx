export { MySetScreen as default } from '@/features/my-set/my-set-screen';
