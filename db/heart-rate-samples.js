// Background heart rate. `localMs` is the sample's wall clock written as if it were UTC, so that a
// day is a range of the primary key; `idHash` stands in for the store's long id.
import { chunk } from 'simple-statistics';
import { MAX_BPM, MIN_BPM } from '@/lib/readings';
import { DAY_MS, dayFromNumber, MINUTE_MS } from '@/lib/days';
import { LIST, list } from './rows';

// One record can hold a day of samples, and SQLite keeps a whole statement in memory.
const ROWS_PER_INSERT = 4000;

/**
 * Every column is a number, and SQLite reads numbers faster as literals than out of JSON. With OR
 * IGNORE no row can fail, so it need not copy each index page in case the statement is undone.
 */
export async function insertHeartRateSamples(sql, samples) {
	for (const some of chunk(samples, ROWS_PER_INSERT)) {
		const rows = some.map(
			({ localMs, idHash, bpm, offsetMinutes, originId, imported }) =>
				`(${+localMs},${+idHash},${+bpm},${+offsetMinutes},${+originId},${+imported})`
		);
		await sql.exec(
			`INSERT OR IGNORE INTO heart_rate_samples
			(localMs, idHash, bpm, offsetMinutes, originId, imported) VALUES ${rows}`
		);
	}
}

/** Deletes the samples under `idHashes` and returns where they were. Most often there are none. */
export async function takeHeartRateSamples(sql, idHashes) {
	const found = await sql.all(
		`SELECT localMs, idHash, offsetMinutes
		FROM json_each(?) CROSS JOIN heart_rate_samples ON idHash = value`,
		[list(idHashes)]
	);
	if (found.length === 0) return found;
	await sql.run(`DELETE FROM heart_rate_samples WHERE idHash IN ${LIST}`, [
		list(found.map(({ idHash }) => idHash)),
	]);
	return found;
}

/** Recounts the daily rows of `dayNumbers`, leaving out impossible rates. By rowid, it needs no sort. */
export async function refreshHeartRateDays(sql, dayNumbers) {
	await sql.run(`DELETE FROM heart_rate_days WHERE date IN ${LIST}`, [
		list([...dayNumbers].map(dayFromNumber)),
	]);
	await sql.run(
		`INSERT INTO heart_rate_days
		SELECT date(day.value * 86400, 'unixepoch'), count(*), min(bpm), avg(bpm), max(bpm)
		FROM json_each(?) day CROSS JOIN heart_rate_samples
		WHERE localMs >= day.value * ${DAY_MS} AND localMs < (day.value + 1) * ${DAY_MS}
			AND bpm BETWEEN ${MIN_BPM} AND ${MAX_BPM}
		GROUP BY day.rowid`,
		[list(dayNumbers)]
	);
}

/** `{ date, count, minBpm, meanBpm, maxBpm }` for each day from `from` to `to` that has samples. */
export function listHeartRateDays(sql, from, to) {
	return sql.all('SELECT * FROM heart_rate_days WHERE date BETWEEN ? AND ? ORDER BY date', [
		from,
		to,
	]);
}

/** The id hashes of the health store's samples taken in [fromMs, toMs). */
export async function listSyncedHeartRateHashes(sql, { fromMs, toMs }) {
	const rows = await sql.all(
		`SELECT DISTINCT idHash FROM heart_rate_samples
		WHERE localMs BETWEEN ? AND ? AND NOT imported
			AND localMs - offsetMinutes * ${MINUTE_MS} BETWEEN ? AND ?`,
		[fromMs - DAY_MS, toMs + DAY_MS, fromMs, toMs - 1]
	);
	return rows.map(({ idHash }) => idHash);
}
