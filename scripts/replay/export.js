import { open } from 'node:fs/promises';
import { listSummaries } from '@/db/summaries';
import { dayRange, FIRST_DAY, LAST_DAY } from '@/lib/days';
import { openMemoryApp } from '@/scripts/node/app';
import { importExport } from '@/services/import/import-export';

const FIELDS = ['morningHrvMs', 'restingHrBpm', 'sleepHours', 'recoveryScore', 'band'];

async function importFrom(app, path) {
	const handle = await open(path);
	async function read(offset, length) {
		const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
		return buffer.subarray(0, bytesRead);
	}
	try {
		return await importExport(app, { size: (await handle.stat()).size, read });
	} finally {
		await handle.close();
	}
}

function everyDay(summaries) {
	if (summaries.length === 0) return [];
	const byDate = new Map(summaries.map((summary) => [summary.date, summary]));
	return dayRange(summaries[0].date, summaries.at(-1).date).map((date) => ({
		date,
		...Object.fromEntries(FIELDS.map((field) => [field, byDate.get(date)?.[field] ?? null])),
	}));
}

/** Imports the export at `path` into an empty database, in this process's zone, and gives its days. */
export async function replayExport(path) {
	const app = await openMemoryApp({ settings: { isPremium: true } });
	// Node holds the database in memory, where a log or a large cache would be a second copy of it.
	await app.db.read((sql) => sql.exec('PRAGMA journal_mode = MEMORY; PRAGMA cache_size = -2000'));
	try {
		const { unreadable } = await importFrom(app, path);
		if (unreadable > 0) console.error(`Records left out as unreadable: ${unreadable}`);
		return everyDay(await app.db.read((sql) => listSummaries(sql, FIRST_DAY, LAST_DAY)));
	} finally {
		await app.db.close();
	}
}
