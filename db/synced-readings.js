import { READING_COLUMNS } from './measurements';
import { decoder, insertRows, LIST, list, overwrite } from './rows';

const KEPT_ON_UPDATE = ['id', 'externalId', 'tags', 'note', 'createdAt'];
const EDIT_FIELDS = ['slot', 'deleted', 'tags', 'note'];
const decodeEdit = decoder({ json: ['tags'], flags: ['deleted'] });

export function findSyncedReadings(sql, externalIds) {
	return sql.all(
		`SELECT externalId, date, offsetMinutes FROM measurements WHERE externalId IN ${LIST}`,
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
