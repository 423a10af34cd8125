export { ReorderScreen as default } from '@/features/my-set/reorder-screen';
