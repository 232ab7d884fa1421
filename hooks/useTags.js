import { TAGS } from '@/constants/tags';
import { readCustomTags } from '@/services/context/tags';
import { useRead } from './useRead';

/** The built-in tags, then the user's own. */
export const useTags = () => [...TAGS, ...(useRead(readCustomTags).data ?? [])];
