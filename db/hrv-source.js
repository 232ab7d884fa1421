import { insertRows, overwrite } from './rows';

/** `chosenOrigin` is the user's pick, if any; `followedOrigin` is what the summaries were made with. */
export async function readHrvSource(sql) {
	const row = await sql.get('SELECT chosenOrigin, followedOrigin FROM hrv_source');
	return row ?? { chosenOrigin: null, followedOrigin: null };
}

export function writeHrvSource(sql, changes) {
	const columns = Object.keys(changes);
	return insertRows(
		sql,
		'hrv_source',
		['id', ...columns],
		[{ id: 1, ...changes }],
		overwrite('id', columns)
	);
}
