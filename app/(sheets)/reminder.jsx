export { default } from '@/components/settings/ReminderSheet';
