import { AppError } from '@/lib/errors';
import { createQueue } from '@/lib/queue';

const UNDONE = new Error('The transaction gave way to another.');

/** A full disk in words for the user. Any other error is passed through. */
export function explain(error) {
	const full = /disk is full|SQLITE_FULL|quota.*exceeded/i.test(error?.message);
	const message = 'This device is out of storage. Free some space and try again.';
	return full ? new AppError('disk_full', message, { cause: error }) : error;
}

/** The `sql` of an expo-sqlite connection, and the ways to take a turn at it. */
export function createTransactions(connection) {
	// Whether a transaction in steps has begun and not ended, and whether it can still be trusted.
	let isOpen = false;
	let isIntact = false;

	const guarded = (call) =>
		call.catch((error) => {
			// After some failures, even of a read, SQLite rolls back by itself.
			isIntact = false;
			throw explain(error);
		});
	const sql = {
		exec: (source) => guarded(connection.execAsync(source)),
		run: (source, params = []) => guarded(connection.runAsync(source, params)),
		all: (source, params = []) => guarded(connection.getAllAsync(source, params)),
		get: async (source, params) => (await sql.all(source, params))[0] ?? null,
	};
	const queue = createQueue();
	const enqueue = (task) => queue(() => task(sql));

	async function rollBack() {
		isOpen = false;
		isIntact = false;
		// This fails when SQLite has already done it.
		await sql.exec('ROLLBACK').catch(() => {});
	}

	async function begin() {
		if (isOpen) await rollBack();
		await sql.exec('BEGIN');
	}

	const undoneOnFailure = (task) =>
		enqueue(async () => {
			try {
				return await task(sql);
			} catch (error) {
				await rollBack();
				throw error;
			}
		});

	const transact = (task) =>
		undoneOnFailure(async () => {
			await begin();
			const result = await task(sql);
			await sql.exec('COMMIT');
			return result;
		});

	const step = (part) => undoneOnFailure(() => (isIntact ? part(sql) : Promise.reject(UNDONE)));

	/**
	 * A large commit is followed by a checkpoint, which needs as much room again. A browser that has
	 * none fails the COMMIT itself though all is saved, so the two are kept apart.
	 */
	async function commitSteps() {
		try {
			await sql.exec('PRAGMA wal_autocheckpoint = 0; COMMIT');
			isOpen = false;
		} finally {
			await sql.exec('PRAGMA wal_autocheckpoint = 1000; PRAGMA wal_checkpoint').catch(() => {});
		}
	}

	/**
	 * One transaction made of the parts that `task(step)` passes to `step(part)`. Reads run between
	 * them, and see what is done so far. A write undoes it all, and `task` is then run again from its
	 * start. Only one may be under way.
	 */
	async function transactInSteps(task) {
		try {
			await undoneOnFailure(async () => {
				await begin();
				isOpen = true;
				isIntact = true;
			});
			const result = await task(step);
			await step(commitSteps);
			return result;
		} catch (error) {
			if (error === UNDONE) return transactInSteps(task);
			await enqueue(() => isOpen && rollBack());
			throw error;
		}
	}

	return { sql, enqueue, transact, transactInSteps };
}
