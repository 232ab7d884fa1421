/** A failure whose message is written for the user. `code` lets callers tell causes apart. */
export class AppError extends Error {
	constructor(code, message, options) {
		super(message, options);
		this.name = 'AppError';
		this.code = code;
	}
}
