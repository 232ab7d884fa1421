import { emptyAllTables, scrubFile } from '@/db/wipe';
import { AppError, describeError } from '@/lib/errors';

const TRACES_LEFT = 'Your data is deleted, but traces may be left until you delete it again.';

const failure = (code, outcome) => (cause) => {
	throw new AppError(code, `${outcome} ${describeError(cause)}`, { cause });
};

/**
 * Removes every reading, log, summary and exported file, and with the sync state the connection.
 * Settings and the entitlement stay. It waits for a running sync, which would bring data back.
 */
export function deleteAllData(app) {
	return app.syncQueue(async () => {
		await app.sharing
			.clear()
			.then(() => app.db.write(emptyAllTables))
			.catch(failure('wipe_failed', 'Nothing was deleted.'));
		await app.db.read(scrubFile).catch(failure('scrub_failed', TRACES_LEFT));
	});
}
