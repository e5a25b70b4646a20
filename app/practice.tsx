export { PracticeLibrary as default } from '@/components/prayer/PracticeLibrary';
