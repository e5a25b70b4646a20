export { MosqueScreen as default } from '@/components/mosque/MosqueScreen';
