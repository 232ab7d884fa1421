import { decodeReading, READING_COLUMNS } from './measurements';
import { LIST, list } from './rows';

/** Where each type of History row comes from. */
const TABLES = {
	hrv_hr: "measurements WHERE +kind = 'hrv_hr'",
	hr_only: "measurements WHERE kind = 'hr_only'",
	resting_hr: "measurements WHERE +kind = 'resting_hr'",
	background: 'heart_rate_days',
	entry: 'context_entries',
	sleep: 'daily_summaries WHERE syncedSleepHours IS NOT NULL',
};

/** The newest `count` days that have rows of any of `types`. Newest first. */
export async function listHistoryDates(sql, { types, count }) {
	const newest = 'ORDER BY date DESC LIMIT ?1';
	const parts = types.map(
		(type) => `SELECT date FROM (SELECT DISTINCT date FROM ${TABLES[type]} ${newest})`
	);
	const rows = await sql.all(`${parts.join(' UNION ')} ${newest}`, [count]);
	return rows.map(({ date }) => date);
}

/** The newest `perGroup` readings of each day, kind and source, newest first, each with its `groupSize`. */
export async function listNewestReadings(sql, { dates, kinds, perGroup }) {
	const rows = await sql.all(
		`SELECT ${READING_COLUMNS}, groupSize FROM measurements JOIN (
			SELECT rowid AS row, row_number() OVER (same ORDER BY takenAt DESC) AS place, count(*) OVER same AS groupSize
			FROM measurements WHERE date IN ${LIST} AND +kind IN ${LIST}
			WINDOW same AS (PARTITION BY date, kind, source)
		) ON measurements.rowid = row AND place <= ?
		ORDER BY takenAt DESC`,
		[list(dates), list(kinds), perGroup]
	);
	return rows.map(decodeReading);
}
