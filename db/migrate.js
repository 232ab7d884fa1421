import { AppError } from '@/lib/errors';
import { MIGRATIONS } from './migrations';

/** Applies the missing migrations in one transaction, so that a failure changes nothing. */
export async function migrate(db, migrations = MIGRATIONS) {
	const { user_version: version } = await db.read((sql) => sql.get('PRAGMA user_version'));
	if (version > migrations.length) {
		throw new AppError(
			'newer_database',
			'Your data was saved by a newer version of this app. Update the app to open it.'
		);
	}
	if (version === migrations.length) return;
	const steps = [...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`];
	try {
		await db.write((sql) => sql.exec(steps.join(';\n')));
	} catch (cause) {
		if (cause instanceof AppError) throw cause;
		const message = `Your data could not be updated for this version (${cause.message}).`;
		throw new AppError('migration_failed', message, { cause });
	}
}
