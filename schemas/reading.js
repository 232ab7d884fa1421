import { z } from 'zod';
import { SITUATION_LABELS } from '@/constants/tags';

const MAX_NOTE_LENGTH = 500;

export const noteSchema = z
	.string()
	.trim()
	.max(MAX_NOTE_LENGTH, `A note can hold ${MAX_NOTE_LENGTH} characters at most.`);

/** What the user adds to a reading. */
export const readingLabelsSchema = z.object({
	tags: z.array(z.string().min(1)).default([]),
	note: noteSchema.default(''),
	situation: z.enum(Object.keys(SITUATION_LABELS)).nullable().default(null),
});
