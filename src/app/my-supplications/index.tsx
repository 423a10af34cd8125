export { MySupplicationsScreen as default } from '@/features/my-supplications/my-supplications-screen';
