import { MORNING_END_MS } from '@/lib/recovery/facts';
import { decoder, insertRows, LIST, list } from './rows';

/** Every column but the beat intervals, which lists leave out. */
export const READING_COLUMNS = [
	'id',
	'takenAt',
	'startedAt',
	'endedAt',
	'date',
	'timeOfDayMs',
	'offsetMinutes',
	'source',
	'kind',
	'rmssdMs',
	'sdnnMs',
	'heartRateBpm',
	'qualityScore',
	'externalId',
	'origin',
	'originName',
	'imported',
	'situation',
	'seriesId',
	'seriesKind',
	'seriesStep',
	'tags',
	'note',
	'createdAt',
	'updatedAt',
];

export const decodeReading = decoder({
	json: ['tags', 'rrIntervalsMs', 'rrTimesMs'],
	flags: ['imported'],
});

/** Does nothing when the id is already stored. */
export function insertReading(sql, reading) {
	const columns = [...READING_COLUMNS, 'rrIntervalsMs', 'rrTimesMs'];
	return insertRows(sql, 'measurements', columns, [reading], 'ON CONFLICT (id) DO NOTHING');
}

export async function findReading(sql, id) {
	return decodeReading(await sql.get('SELECT * FROM measurements WHERE id = ?', [id]));
}

export function updateReadingLabels(sql, id, { tags, note, situation, updatedAt }) {
	return sql.run(
		'UPDATE measurements SET tags = ?, note = ?, situation = ?, updatedAt = ? WHERE id = ?',
		[JSON.stringify(tags), note, situation, updatedAt, id]
	);
}

export const removeReading = (sql, id) => sql.run('DELETE FROM measurements WHERE id = ?', [id]);

/** The readings of the days `from` to `to`, oldest first, without their beat intervals. */
export async function listReadings(sql, from, to) {
	const rows = await sql.all(
		`SELECT ${READING_COLUMNS} FROM measurements WHERE date BETWEEN ? AND ? ORDER BY date, takenAt`,
		[from, to]
	);
	return rows.map(decodeReading);
}

/** The readings that can count toward the summaries of `dates`, oldest first. */
export function listScoreInputs(sql, dates) {
	return sql.all(
		`SELECT id, takenAt, endedAt, date, timeOfDayMs, source, kind, rmssdMs, sdnnMs, heartRateBpm, origin
		FROM measurements
		WHERE date IN ${LIST} AND (+kind = 'resting_hr' OR (+kind = 'hrv_hr' AND timeOfDayMs <= ?))
		ORDER BY takenAt, externalId`,
		[list(dates), MORNING_END_MS]
	);
}
