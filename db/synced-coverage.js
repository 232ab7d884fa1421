// For each synced metric: its latest sample up to day `to`, and the days from `from` that have one.
// A sample is `{ date, timeOfDayMs, value, originName }`.
import { DAY_MS, wallClock } from '@/lib/days';

const WEARABLE = "source = 'wearable' AND kind = ?";
const datesOf = (rows) => rows.map(({ date }) => date);

/** @param {'hrv_hr' | 'resting_hr'} kind */
export async function readingCoverage(sql, kind, from, to) {
	const latest = await sql.get(
		`SELECT date, timeOfDayMs, coalesce(rmssdMs, sdnnMs, heartRateBpm) AS value, originName,
			CASE WHEN rmssdMs IS NOT NULL THEN 'RMSSD' WHEN sdnnMs IS NOT NULL THEN 'SDNN' END AS measure
		FROM measurements WHERE ${WEARABLE} AND date <= ? ORDER BY date DESC, takenAt DESC LIMIT 1`,
		[kind, to]
	);
	const days = await sql.all(
		`SELECT DISTINCT date FROM measurements WHERE ${WEARABLE} AND date BETWEEN ? AND ?`,
		[kind, from, to]
	);
	return { latest, dates: datesOf(days) };
}

export async function heartRateCoverage(sql, from, to) {
	const row = await sql.get(
		`SELECT localMs, bpm, originName FROM heart_rate_samples CROSS JOIN origins ON id = originId
		WHERE localMs < ? ORDER BY localMs DESC LIMIT 1`,
		[Date.parse(to) + DAY_MS]
	);
	const days = await sql.all('SELECT date FROM heart_rate_days WHERE date BETWEEN ? AND ?', [
		from,
		to,
	]);
	const latest = row && {
		...wallClock(row.localMs, 0),
		value: row.bpm,
		originName: row.originName,
	};
	return { latest, dates: datesOf(days) };
}

/** Its sample is a whole night, which has no time of day. */
export async function sleepCoverage(sql, from, to) {
	const latest = await sql.get(
		`SELECT date, NULL AS timeOfDayMs, syncedSleepHours AS value,
			(SELECT originName FROM sleep_intervals CROSS JOIN origins ON id = originId
			WHERE startMs < ? ORDER BY startMs DESC LIMIT 1) AS originName
		FROM daily_summaries WHERE syncedSleepHours IS NOT NULL AND date <= ? ORDER BY date DESC LIMIT 1`,
		[Date.parse(to) + DAY_MS, to]
	);
	const days = await sql.all(
		'SELECT date FROM daily_summaries WHERE syncedSleepHours IS NOT NULL AND date BETWEEN ? AND ?',
		[from, to]
	);
	return { latest, dates: datesOf(days) };
}
