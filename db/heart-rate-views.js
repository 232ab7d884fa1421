// What the Heart rate screen reads. Impossible rates are left out of every figure.
import { DAY_MS, dayNumber, HOUR_MS } from '@/lib/days';
import { MAX_BPM, MIN_BPM } from '@/lib/readings';

const figuresOf = (column) =>
	`count(*) AS count, min(${column}) AS minBpm, avg(${column}) AS meanBpm, max(${column}) AS maxBpm`;

/** `{ hour, count, minBpm, meanBpm, maxBpm }` for each wall-clock hour of `date` with wearable samples. */
export function listWearableHours(sql, date) {
	const startMs = dayNumber(date) * DAY_MS;
	return sql.all(
		`SELECT CAST((localMs - ?) / ${HOUR_MS} AS INTEGER) AS hour, ${figuresOf('bpm')}
		FROM heart_rate_samples
		WHERE localMs >= ? AND localMs < ? AND bpm BETWEEN ? AND ?
		GROUP BY hour ORDER BY hour`,
		[startMs, startMs, startMs + DAY_MS, MIN_BPM, MAX_BPM]
	);
}

/** The same figures for each `situation` and `date`, oldest first, without steps of a guided series. */
export function listSituationDays(sql, from, to) {
	return sql.all(
		`SELECT situation, date, ${figuresOf('heartRateBpm')}
		FROM measurements
		WHERE kind = 'hr_only' AND source = 'camera' AND date BETWEEN ? AND ?
			AND situation IS NOT NULL AND seriesId IS NULL AND heartRateBpm BETWEEN ? AND ?
		GROUP BY date, situation ORDER BY date`,
		[from, to, MIN_BPM, MAX_BPM]
	);
}
