import { AppError } from '@/lib/errors';
import { createQueue } from '@/lib/queue';
import { migrate } from './migrate';

// A browser's SQLite has no shared memory, and keeps a write-ahead log only under an exclusive lock.
// The 32 MB cache holds the index of a million heart-rate samples, which a sync writes all over.
const PRAGMAS = `
	PRAGMA locking_mode = EXCLUSIVE;
	PRAGMA journal_mode = WAL;
	PRAGMA busy_timeout = 5000;
	PRAGMA cache_size = -32000;
	PRAGMA foreign_keys = ON;
	PRAGMA secure_delete = ON;
`;

function explain(error) {
	const full = /disk is full|SQLITE_FULL|quota.*exceeded/i.test(error?.message);
	const message = 'This device is out of storage. Free some space and try again.';
	return full ? new AppError('disk_full', message, { cause: error }) : error;
}

/**
 * Wraps an expo-sqlite connection in the one queue that all database work goes through, and brings
 * its format up to date. A task gets `sql` and must not call `read` or `write` again: it would wait
 * for itself.
 */
export async function createDatabase(connection) {
	const guarded = (call) => call.catch((error) => Promise.reject(explain(error)));
	const sql = {
		exec: (source) => guarded(connection.execAsync(source)),
		run: (source, params = []) => guarded(connection.runAsync(source, params)),
		all: (source, params = []) => guarded(connection.getAllAsync(source, params)),
		get: async (source, params) => (await sql.all(source, params))[0] ?? null,
	};
	const listeners = new Set();
	const queue = createQueue();
	const enqueue = (task) => queue(() => task(sql));

	async function transact(task) {
		await sql.exec('BEGIN');
		try {
			const result = await task(sql);
			await sql.exec('COMMIT');
			return result;
		} catch (error) {
			// After some failures SQLite has already rolled back, and then this fails too.
			await sql.exec('ROLLBACK').catch(() => {});
			throw error;
		}
	}

	const db = {
		/** Runs `task(sql)` alone, outside a transaction. */
		read: enqueue,
		/** Runs `task(sql)` as one transaction, then tells subscribers unless `quiet`. */
		async write(task, { quiet = false } = {}) {
			const result = await enqueue(() => transact(task));
			if (!quiet) db.notify();
			return result;
		},
		notify: () => listeners.forEach((listener) => listener()),
		subscribe(listener) {
			listeners.add(listener);
			return () => listeners.delete(listener);
		},
		close: () => enqueue(() => connection.closeAsync()),
	};

	try {
		await sql.exec(PRAGMAS);
		await migrate(db);
	} catch (error) {
		await db.close().catch(() => {});
		throw error;
	}
	return db;
}
