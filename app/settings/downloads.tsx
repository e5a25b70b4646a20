export { DownloadsScreen as default } from '@/components/recitation/DownloadsScreen';
