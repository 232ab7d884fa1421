import initSqlJs from 'sql.js';

const LOG_HEADER_BYTES = 32;
const FRAME_HEADER_BYTES = 24;

/** expo-sqlite keeps each file in the origin's private files, behind a header that names it. */
async function readPrivateFile(name) {
	const HEADER_BYTES = 4096;
	const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
	for await (const handle of folder.values()) {
		const file = await handle.getFile();
		const [path] = (await file.slice(0, HEADER_BYTES).text()).split('\0');
		if (path.endsWith(name)) return new Uint8Array(await file.slice(HEADER_BYTES).arrayBuffer());
	}
	throw new Error(`The browser holds no ${name}`);
}

/** The bytes of the database that the page has stored, and of its write-ahead log. */
export async function storedFiles(page) {
	const read = async (name) => Buffer.from(await page.evaluate(readPrivateFile, name));
	return { main: await read('hrv.db'), log: await read('hrv.db-wal') };
}

/** sql.js opens one file only, so the log's committed pages are put in (sqlite.org/fileformat.html). */
function checkpointed({ main, log }) {
	const pageBytes = main.readUInt16BE(16);
	const frameBytes = FRAME_HEADER_BYTES + pageBytes;
	const pages = Array.from({ length: main.length / pageBytes }, (_, index) =>
		main.subarray(index * pageBytes, (index + 1) * pageBytes)
	);
	let committed = [...pages];
	for (let at = LOG_HEADER_BYTES; at + frameBytes <= log.length; at += frameBytes) {
		const hasCurrentSalt = log.readBigUInt64BE(at + 8) === log.readBigUInt64BE(16);
		if (!hasCurrentSalt) break;
		pages[log.readUInt32BE(at) - 1] = log.subarray(at + FRAME_HEADER_BYTES, at + frameBytes);
		const pagesAtCommit = log.readUInt32BE(at + 4);
		if (pagesAtCommit > 0) committed = pages.slice(0, pagesAtCommit);
	}
	return Buffer.concat(committed);
}

/** Runs a query on a copy of the database that the page has stored. */
export async function storedRows(page, query) {
	const { Database } = await initSqlJs();
	const database = new Database(checkpointed(await storedFiles(page)));
	database.exec('PRAGMA locking_mode = EXCLUSIVE');
	const rows = [];
	database.each(query, (row) => rows.push(row));
	database.close();
	return rows;
}
