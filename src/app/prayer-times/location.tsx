export { LocationScreen as default } from '@/features/prayer-times/location-screen';
