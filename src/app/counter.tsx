export { CounterScreen as default } from '@/features/counter/counter-screen';
