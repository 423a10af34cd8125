export { PrayerTimesScreen as default } from '@/features/prayer-times/prayer-times-screen';
