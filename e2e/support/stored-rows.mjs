import initSqlJs from 'sql.js';

/** expo-sqlite keeps each database in the origin's private files, behind a header that names it. */
async function readDatabaseFile(name) {
	const HEADER_BYTES = 4096;
	const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
	for await (const handle of folder.values()) {
		const file = await handle.getFile();
		const [path] = (await file.slice(0, HEADER_BYTES).text()).split('\0');
		if (path.endsWith(name)) return new Uint8Array(await file.slice(HEADER_BYTES).arrayBuffer());
	}
	throw new Error(`The browser holds no ${name}`);
}

/** Runs a query on a copy of the database that the page has stored. */
export async function storedRows(page, query) {
	const { Database } = await initSqlJs();
	const database = new Database(await page.evaluate(readDatabaseFile, 'hrv.db'));
	const rows = [];
	database.each(query, (row) => rows.push(row));
	database.close();
	return rows;
}
