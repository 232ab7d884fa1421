import { AppError } from '@/lib/errors';

const MESSAGES = {
	denied: (store) => `Access to ${store} is turned off. Allow it, then sync again.`,
	locked: (store) => `${store} cannot be read while the phone is locked. Unlock it and sync again.`,
	rate_limited: (store) =>
		`${store} asked for a pause. Sync again in a few minutes to go on where it stopped.`,
	unavailable: (store) => `${store} is not available on this device.`,
	failed: (store) => `${store} could not be read. Nothing was lost, so try again.`,
};

/** @param {keyof typeof MESSAGES} code */
export const healthError = (code, storeName, cause) =>
	new AppError(code, MESSAGES[code](storeName), { cause });

/** The same `methods`, async, rejecting only with an AppError whose code `codeOf` picks. */
export function explainingFailures(storeName, codeOf, methods) {
	const explained =
		(method) =>
		async (...args) => {
			try {
				return await method(...args);
			} catch (error) {
				throw error instanceof AppError ? error : healthError(codeOf(error), storeName, error);
			}
		};
	return Object.fromEntries(
		Object.entries(methods).map(([name, method]) => [name, explained(method)])
	);
}
