import { decoder, insertRows, overwrite } from './rows';

const NEVER_CONNECTED = {
	connected: false,
	permission: 'unknown',
	anchor: null,
	resumeAnchor: null,
	lastSyncAt: null,
	lastAdded: null,
};
const COLUMNS = Object.keys(NEVER_CONNECTED);
const decode = decoder({ json: ['lastAdded'], flags: ['connected'] });

/** `connected` is the user's wish to sync; `permission` is what the store last showed. */
export async function readSyncState(sql) {
	return decode(await sql.get(`SELECT ${COLUMNS} FROM sync_state`)) ?? NEVER_CONNECTED;
}

export function updateSyncState(sql, changes) {
	const row = { id: 1, ...NEVER_CONNECTED, ...changes };
	return insertRows(
		sql,
		'sync_state',
		['id', ...COLUMNS],
		[row],
		overwrite('id', Object.keys(changes))
	);
}
