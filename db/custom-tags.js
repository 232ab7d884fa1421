/** The user's own tags, in the order they were made. */
export async function listCustomTags(sql) {
	return (await sql.all('SELECT tag FROM custom_tags ORDER BY rowid')).map(({ tag }) => tag);
}
