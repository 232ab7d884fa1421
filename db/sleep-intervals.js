import { insertRows, LIST, list } from './rows';

const COLUMNS = ['externalId', 'startMs', 'endMs', 'offsetMinutes', 'originId', 'imported'];

export function insertSleepIntervals(sql, intervals) {
	return insertRows(sql, 'sleep_intervals', COLUMNS, intervals, 'ON CONFLICT DO NOTHING');
}

/** Deletes the intervals under `externalIds` and returns them. */
export function takeSleepIntervals(sql, externalIds) {
	return sql.all(`DELETE FROM sleep_intervals WHERE externalId IN ${LIST} RETURNING *`, [
		list(externalIds),
	]);
}

/** The intervals that start from `fromMs` to `toMs`, earliest first. */
export function listSleepIntervals(
	sql,
	fromMs = -Number.MAX_SAFE_INTEGER,
	toMs = Number.MAX_SAFE_INTEGER
) {
	return sql.all(
		`SELECT startMs, endMs, offsetMinutes FROM sleep_intervals
		WHERE startMs BETWEEN ? AND ? ORDER BY startMs, offsetMinutes`,
		[fromMs, toMs]
	);
}

/** The ids of the health store's intervals that start in [fromMs, toMs). */
export async function listSyncedSleepIds(sql, { fromMs, toMs }) {
	const rows = await sql.all(
		'SELECT DISTINCT externalId FROM sleep_intervals WHERE startMs >= ? AND startMs < ? AND NOT imported',
		[fromMs, toMs]
	);
	return rows.map(({ externalId }) => externalId);
}
