import { shiftDay, wallClock } from '@/lib/days';
import { READING_COLUMNS } from './measurements';
import { decoder, insertRows, LIST, list, overwrite } from './rows';

const KEPT_ON_UPDATE = ['id', 'externalId', 'tags', 'note', 'situation', 'createdAt'];
const EDIT_FIELDS = ['slot', 'deleted', 'tags', 'note'];
const VALUE_COLUMNS = { hrv_rmssd: 'rmssdMs', hrv_sdnn: 'sdnnMs', resting_hr: 'heartRateBpm' };
const decodeEdit = decoder({ json: ['tags'], flags: ['deleted'] });

export function findSyncedReadings(sql, externalIds) {
	return sql.all(
		`SELECT externalId, date, offsetMinutes, startedAt, endedAt, rmssdMs, sdnnMs, heartRateBpm, origin
		FROM measurements WHERE externalId IN ${LIST}`,
		[list(externalIds)]
	);
}

export function upsertSyncedReadings(sql, readings) {
	const replaced = READING_COLUMNS.filter((column) => !KEPT_ON_UPDATE.includes(column));
	return insertRows(
		sql,
		'measurements',
		READING_COLUMNS,
		readings,
		overwrite('externalId', replaced)
	);
}

/** Deletes the readings under `externalIds` and returns their dates. */
export function takeSyncedReadings(sql, externalIds) {
	return sql.all(`DELETE FROM measurements WHERE externalId IN ${LIST} RETURNING date`, [
		list(externalIds),
	]);
}

/** Remembers what the user did to a synced reading, for when the store sends it or its successor. */
export function rememberSyncedEdit(sql, edit) {
	return insertRows(
		sql,
		'synced_edits',
		['externalId', ...EDIT_FIELDS],
		[edit],
		overwrite('externalId', EDIT_FIELDS)
	);
}

/** The remembered edits that match any of the ids or slots, in the order they were first made. */
export async function findSyncedEdits(sql, externalIds, slots) {
	const rows = await sql.all(
		`SELECT * FROM synced_edits WHERE externalId IN ${LIST} OR slot IN ${LIST} ORDER BY rowid`,
		[list(externalIds), list(slots)]
	);
	return rows.map(decodeEdit);
}

/** The ids of the health store's readings of `type` that start in [fromMs, toMs). */
export async function listSyncedReadingIds(sql, { type, fromMs, toMs }) {
	const dayNear = (atMs, days) => shiftDay(wallClock(atMs, 0).date, days);
	const rows = await sql.all(
		`SELECT externalId FROM measurements
		WHERE kind = ? AND source = 'wearable' AND date BETWEEN ? AND ?
			AND startedAt >= ? AND startedAt < ? AND ${VALUE_COLUMNS[type]} IS NOT NULL AND NOT imported`,
		[type === 'resting_hr' ? type : 'hrv_hr', dayNear(fromMs, -2), dayNear(toMs, 2), fromMs, toMs]
	);
	return rows.map(({ externalId }) => externalId);
}
