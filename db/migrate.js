import { AppError } from '@/lib/errors';
import { MIGRATIONS } from './migrations';

/** Applies each missing migration in a transaction of its own. A failed one changes nothing. */
export async function migrate(db, migrations = MIGRATIONS) {
	const { user_version: version } = await db.read((sql) => sql.get('PRAGMA user_version'));
	if (version > migrations.length) {
		throw new AppError(
			'newer_database',
			'Your data was saved by a newer version of this app. Update the app to open it.'
		);
	}
	for (let next = version; next < migrations.length; next += 1) {
		try {
			await db.write((sql) => sql.exec(`${migrations[next]}; PRAGMA user_version = ${next + 1}`));
		} catch (cause) {
			if (cause instanceof AppError) throw cause;
			const message = `Your data could not be updated for this version (${cause.message}).`;
			throw new AppError('migration_failed', message, { cause });
		}
	}
}
