/** Empties every table, so that one added later cannot be forgotten. */
export async function emptyAllTables(sql) {
	const tables = await sql.all(
		"SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'"
	);
	for (const { name } of tables) await sql.run(`DELETE FROM "${name}"`);
}

/** Removes deleted text from the file's free pages and from its log. Not inside a transaction. */
export async function scrubFile(sql) {
	try {
		await sql.exec('VACUUM');
	} finally {
		// Also when there was no room to vacuum: the log holds the old pages until it is cut.
		const { busy } = await sql.get('PRAGMA wal_checkpoint(TRUNCATE)');
		if (busy) throw new Error('the database is in use');
	}
}
