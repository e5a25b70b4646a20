export { OfflineSurahs as default } from '@/components/recitation/OfflineSurahs';
