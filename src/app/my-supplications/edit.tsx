export { EditCustomItemScreen as default } from '@/features/my-supplications/edit-custom-item-screen';
