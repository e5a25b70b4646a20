export { PrayHub as default } from '@/components/prayer/PrayHub';
