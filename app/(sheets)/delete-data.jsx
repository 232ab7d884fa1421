export { default } from '@/components/settings/DeleteDataSheet';
