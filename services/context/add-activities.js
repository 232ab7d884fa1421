import { withTag } from '@/lib/context-log';
import { changeEntry, loadEntry } from './stored-entry';

/** Adds `tags` to the day's context log, keeping all that the entry already holds. */
export function addActivities(app, { date, tags }) {
	return app.db.write(async (sql) => {
		const entry = await loadEntry(sql, date);
		await changeEntry(sql, app, entry, { activities: tags.reduce(withTag, entry.activities) });
	});
}
