export { default } from '@/components/history/DayReadings';
