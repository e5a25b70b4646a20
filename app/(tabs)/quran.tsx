export { SurahIndex as default } from '@/components/quran/SurahIndex';
