export { default } from '@/components/shell/TabShell';
