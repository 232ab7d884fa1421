import { decoder, insertRows, LIST, list, overwrite } from './rows';

const FIELDS = ['sleepHours', 'sleepQuality', 'activities', 'nothingToReport', 'note'];
const decode = decoder({ json: ['activities'], flags: ['nothingToReport'] });

/** One entry a date: a later one replaces it and keeps its id. `sleepHours` is as typed, or null. */
export function upsertContextEntries(sql, entries) {
	const columns = ['date', 'id', ...FIELDS];
	return insertRows(sql, 'context_entries', columns, entries, overwrite('date', FIELDS));
}

export function removeContextEntry(sql, date) {
	return sql.run('DELETE FROM context_entries WHERE date = ?', [date]);
}

/**
 * The log from `from` to `to`, oldest first, with synced sleep filled in where none was typed.
 * A day that has only synced sleep is listed too, with a null id.
 */
export async function listContextEntries(sql, from, to) {
	const rows = await sql.all(
		`SELECT date, id, sleepQuality, syncedSleepHours,
			coalesce(entry.sleepHours, syncedSleepHours) AS sleepHours,
			iif(entry.sleepHours IS NULL AND syncedSleepHours IS NOT NULL, 'health', 'manual') AS sleepSource,
			coalesce(activities, '[]') AS activities, nothingToReport, coalesce(note, '') AS note
		FROM (
			SELECT date FROM context_entries WHERE date BETWEEN ?1 AND ?2
			UNION
			SELECT date FROM daily_summaries WHERE date BETWEEN ?1 AND ?2 AND syncedSleepHours IS NOT NULL
		)
		LEFT JOIN context_entries entry USING (date)
		LEFT JOIN daily_summaries USING (date)
		ORDER BY date`,
		[from, to]
	);
	return rows.map(decode);
}

/** A map from date to the sleep hours typed for it. */
export async function typedSleepByDate(sql, dates) {
	const rows = await sql.all(`SELECT date, sleepHours FROM context_entries WHERE date IN ${LIST}`, [
		list(dates),
	]);
	return new Map(rows.map(({ date, sleepHours }) => [date, sleepHours]));
}

/** The dates from `from` on that have an entry, oldest first. */
export async function listEntryDates(sql, from) {
	const rows = await sql.all('SELECT date FROM context_entries WHERE date >= ? ORDER BY date', [
		from,
	]);
	return rows.map(({ date }) => date);
}

/** The date of the oldest entry, or null. */
export async function firstEntryDate(sql) {
	return (await sql.all('SELECT min(date) AS date FROM context_entries'))[0].date;
}
