export { default } from '@/components/history/History';
