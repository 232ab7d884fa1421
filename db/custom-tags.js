import { insertRows, LIST, list } from './rows';

/** The user's own tags, in the order they were made. */
export async function listCustomTags(sql) {
	return (await sql.all('SELECT tag FROM custom_tags ORDER BY rowid')).map(({ tag }) => tag);
}

export function insertCustomTags(sql, tags) {
	const rows = tags.map((tag) => ({ tag }));
	return insertRows(sql, 'custom_tags', ['tag'], rows, 'ON CONFLICT DO NOTHING');
}

/** Forgets those of `tags` that no entry holds. */
export function removeUnusedTags(sql, tags) {
	return sql.run(
		`DELETE FROM custom_tags WHERE tag IN ${LIST} AND tag NOT IN (
			SELECT activity.value ->> 'tag' FROM context_entries, json_each(activities) activity
		)`,
		[list(tags)]
	);
}
