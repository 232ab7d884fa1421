export { default } from '@/components/score/ScoreSheet';
