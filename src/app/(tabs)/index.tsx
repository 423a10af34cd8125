export { IndexScreen as default } from '@/features/index/index-screen';
