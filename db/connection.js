import { migrate } from './migrate';
import { createTransactions } from './transactions';

// A browser's SQLite has no shared memory, and keeps a write-ahead log only under an exclusive lock.
// The 32 MB cache holds the index of a million heart-rate samples, which a sync writes all over.
// Large pages, which only a new file takes, make for fewer writes. The log is cut after an import.
const PRAGMAS = `
	PRAGMA page_size = 16384;
	PRAGMA locking_mode = EXCLUSIVE;
	PRAGMA journal_mode = WAL;
	PRAGMA journal_size_limit = 20000000;
	PRAGMA busy_timeout = 5000;
	PRAGMA cache_size = -32000;
	PRAGMA foreign_keys = ON;
	PRAGMA secure_delete = ON;
`;

/**
 * Wraps an expo-sqlite connection in the one queue that all database work goes through, and brings
 * its format up to date. A task gets `sql` and must not call `read` or `write` again: it would wait
 * for itself.
 */
export async function createDatabase(connection) {
	const { sql, enqueue, transact, transactInSteps } = createTransactions(connection);
	const listeners = new Set();
	let inSteps = Promise.resolve();

	const db = {
		/** Runs `task(sql)` alone, and starts no transaction. */
		read: enqueue,
		/** Runs `task(sql)` as one transaction, then tells subscribers unless `quiet`. */
		async write(task, { quiet = false } = {}) {
			const result = await transact(task);
			if (!quiet) db.notify();
			return result;
		},
		/** A long write that holds nothing up. Reads may have seen it, so a failure is told too. */
		writeInSteps: (task) => (inSteps = transactInSteps(task).finally(db.notify)),
		/** Resolves once no write in steps is under way, so that all a read sees is there to stay. */
		settled: () => inSteps.catch(() => {}),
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
