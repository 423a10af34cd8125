export { RecitationScreen as default } from '@/features/recitation/recitation-screen';
