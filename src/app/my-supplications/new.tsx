export { NewCustomItemScreen as default } from '@/features/my-supplications/new-custom-item-screen';
