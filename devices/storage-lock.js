import { AppError } from '@/lib/errors';

const LOCK = 'database';
/** Long enough for the page that a reload replaced to let go. */
const WAIT_MS = 1500;

let isHeld = false;

/** Claims the browser's database for this tab until it closes: only one tab can have it open. */
export async function claimStorage() {
	if (isHeld) return;
	if (!isSecureContext) {
		throw new AppError(
			'insecure_page',
			'A browser stores data only for pages on https or localhost.'
		);
	}
	await new Promise((claimed, refused) => {
		const holdForever = () => new Promise(() => claimed());
		navigator.locks
			.request(LOCK, { signal: AbortSignal.timeout(WAIT_MS) }, holdForever)
			.catch((cause) => {
				refused(
					new AppError(
						'second_tab',
						'The app is open in another tab. Close that one to use it here.',
						{ cause }
					)
				);
			});
	});
	isHeld = true;
}
