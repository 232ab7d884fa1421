// Background heart rate. `localMs` is the sample's wall clock written as if it were UTC, so that a
// day is a range of the primary key; `idHash` stands in for the store's long id.
import { MAX_BPM, MIN_BPM } from '@/lib/readings';
import { DAY_MS, dayFromNumber, MINUTE_MS } from '@/lib/days';
import { LIST, list } from './rows';

const COLUMNS = ['localMs', 'idHash', 'bpm', 'offsetMinutes', 'originId', 'imported'];

/** Every column is a number, and SQLite reads numbers faster as literals than out of JSON. */
export async function insertHeartRateSamples(sql, samples) {
	if (samples.length === 0) return;
	const rows = samples.map((sample) => `(${COLUMNS.map((column) => Number(sample[column]))})`);
	await sql.exec(
		`INSERT INTO heart_rate_samples (${COLUMNS}) VALUES ${rows} ON CONFLICT DO NOTHING`
	);
}

/** Deletes the samples under `idHashes` and returns where they were. */
export function takeHeartRateSamples(sql, idHashes) {
	return sql.all(
		`DELETE FROM heart_rate_samples WHERE idHash IN ${LIST} RETURNING localMs, idHash, offsetMinutes`,
		[list(idHashes)]
	);
}

/** Recounts the daily rows of `dayNumbers`, leaving out impossible rates. */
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
		GROUP BY day.value`,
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
