export { LinkedPrayer as default } from '@/components/prayer/PrayerRun';
