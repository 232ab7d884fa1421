import { AppError } from '@/lib/errors';

/** The parsed `input`, or an AppError with the schema's first message. */
export function parseInput(schema, input) {
	const result = schema.safeParse(input);
	if (result.success) return result.data;
	throw new AppError('invalid_input', result.error.issues[0].message, { cause: result.error });
}
