import { MAX_BPM, MIN_BPM } from '@/lib/readings';

/**
 * The heart rates of the latest `limit` readings before `takenAt` in `situation`. Steps of a guided
 * series are timed to provoke a change, so they are left out, as are rates marked "check reading".
 */
export async function listRatesLike(sql, { situation, takenAt }, limit) {
	const rows = await sql.all(
		`SELECT heartRateBpm FROM measurements
		WHERE situation = ? AND takenAt < ? AND seriesId IS NULL AND heartRateBpm BETWEEN ? AND ?
		ORDER BY takenAt DESC LIMIT ?`,
		[situation, takenAt, MIN_BPM, MAX_BPM, limit]
	);
	return rows.map(({ heartRateBpm }) => heartRateBpm);
}
