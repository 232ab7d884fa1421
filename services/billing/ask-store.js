import { STORE_UNAVAILABLE } from '@/constants/plans';
import { AppError } from '@/lib/errors';

const PATIENCE_MS = 20_000;

export const storeUnavailable = (cause) =>
	new AppError('store_unavailable', STORE_UNAVAILABLE, { cause });

/** The answer of `call(billing)`. Being offline and every failure reject with the same message. */
export async function askStore(app, call) {
	try {
		if (!(await app.network.isOnline())) throw new Error('The device is offline.');
		return await call(app.billing);
	} catch (cause) {
		throw storeUnavailable(cause);
	}
}

/** As `askStore`, for calls that wait on no person, where silence is a failure too. */
export function askStorePromptly(app, call) {
	let timer;
	const silence = new Promise((_resolve, reject) => {
		timer = setTimeout(() => reject(storeUnavailable()), PATIENCE_MS);
	});
	return Promise.race([askStore(app, call), silence]).finally(() => clearTimeout(timer));
}
