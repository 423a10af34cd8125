export { PickerScreen as default } from '@/features/my-set/picker-screen';
