export { SavedVerses as default } from '@/components/quran/SavedVerses';
