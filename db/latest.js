import { DAY_MS, dayNumber } from '@/lib/days';
import { MAX_BPM, MIN_BPM } from '@/lib/readings';

/** The day's last background heart rate as `{ bpm, timeOfDayMs, takenAt, originName }`, or null. */
export function latestHeartRateSample(sql, date) {
	return sql.get(
		`SELECT bpm, localMs - ?1 AS timeOfDayMs, localMs - offsetMinutes * 60000 AS takenAt, originName
		FROM heart_rate_samples JOIN origins ON origins.id = originId
		WHERE localMs >= ?1 AND localMs < ?1 + ${DAY_MS} AND bpm BETWEEN ${MIN_BPM} AND ${MAX_BPM}
		ORDER BY localMs DESC LIMIT 1`,
		[dayNumber(date) * DAY_MS]
	);
}

/** Whether anything has ever been measured or synced. */
export async function hasAnyReading(sql) {
	const { found } = await sql.get(
		'SELECT EXISTS (SELECT 1 FROM measurements) OR EXISTS (SELECT 1 FROM heart_rate_days) AS found'
	);
	return Boolean(found);
}
