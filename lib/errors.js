/** A failure whose message is written for the user. `code` lets callers tell causes apart. */
export class AppError extends Error {
	constructor(code, message, options) {
		super(message, options);
		this.name = 'AppError';
		this.code = code;
	}
}

/** What to tell the user about `error`, naming its cause. */
export function describeError(error) {
	if (error instanceof AppError) return error.message;
	return `Something went wrong: ${error?.message ?? error}`;
}
