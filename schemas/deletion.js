import { z } from 'zod';

export const DELETE_WORD = 'DELETE';

export const deletionFormSchema = z.object({
	word: z
		.string()
		.trim()
		.toUpperCase()
		.pipe(z.literal(DELETE_WORD, `Nothing is deleted until you type ${DELETE_WORD}.`)),
});
