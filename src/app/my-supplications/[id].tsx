export { CustomItemScreen as default } from '@/features/my-supplications/custom-item-screen';
