export { DeadEnd as default } from '@/components/navigation/DeadEnd';
