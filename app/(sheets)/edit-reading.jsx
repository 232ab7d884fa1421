export { default } from '@/components/readings/EditReadingSheet';
