import { listContextEntries, upsertContextEntries } from '@/db/context-entries';

/** Adds `tags` to the day's context log, keeping all that the entry already holds. */
export function addActivities(app, { date, tags }) {
	return app.db.write(async (sql) => {
		const [entry = { activities: [], note: '' }] = await listContextEntries(sql, date, date);
		const added = tags.filter((tag) => !entry.activities.some((activity) => activity.tag === tag));
		await upsertContextEntries(sql, [
			{
				...entry,
				id: entry.id ?? app.newId(),
				date,
				sleepHours: entry.sleepSource === 'manual' ? entry.sleepHours : null,
				activities: [...entry.activities, ...added.map((tag) => ({ tag, intensity: null }))],
				nothingToReport: false,
			},
		]);
	});
}
