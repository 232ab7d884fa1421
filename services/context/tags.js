import { listCustomTags } from '@/db/custom-tags';

export const readCustomTags = (app) => app.db.read(listCustomTags);
