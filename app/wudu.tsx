export { WuduTutorial as default } from '@/components/prayer/WuduTutorial';
