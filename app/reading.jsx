export { default } from '@/components/readings/ReadingDetail';
