export { ReaderRoute as default } from '@/components/quran/ReaderRoute';
