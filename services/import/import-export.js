import { chunk } from 'simple-statistics';
import { updateSyncState } from '@/db/sync-state';
import { AppError } from '@/lib/errors';
import { createExportSource } from '@/lib/health-export';
import { createSampleHold } from '@/lib/health-export/sample-hold';
import { refreshDays } from '@/services/days/refresh-days';
import { addCounts, storePage } from '@/services/sync/store-page';
import { requireAllowance, spendAllowance } from '@/services/tier';

const DAYS_PER_STEP = 120;

const cancelled = () => new AppError('cancelled', 'Import cancelled. Nothing was changed.');

async function readWholeFile(file, report) {
	const source = createExportSource(file);
	const hold = createSampleHold();
	let page = { nextAnchor: null, hasMore: true, progress: 0 };
	while (page.hasMore) {
		report('reading', page.progress);
		page = await source.readSince(page.nextAnchor);
		page.samples.forEach(hold.add);
	}
	return { hold, unreadable: page.unreadable };
}

async function storeHeld(step, app, hold, report) {
	const added = {};
	const changedDates = new Set();
	for (let batch = 0; batch < hold.batchCount(); batch++) {
		report('saving', batch / hold.batchCount());
		const page = { samples: hold.samplesOf(batch), deletedIds: [], snapshots: [] };
		const stored = await step((sql) => storePage(sql, app, page, { imported: true }));
		for (const date of stored.changedDates) changedDates.add(date);
		addCounts(added, stored.added);
	}
	for (const dates of chunk([...changedDates].sort(), DAYS_PER_STEP)) {
		await step((sql) => refreshDays(sql, dates));
	}
	await step(async (sql) => {
		await updateSyncState(sql, { lastSyncAt: app.clock.now(), lastAdded: added });
		await spendAllowance(sql, app, 'manual_sync');
	});
	report('saving', 1);
	return added;
}

async function readAndStore(app, file, report) {
	await requireAllowance(app, 'manual_sync');
	const { hold, unreadable } = await readWholeFile(file, report);
	const added = await app.db.writeInSteps((step) => storeHeld(step, app, hold, report));
	return { added, unreadable };
}

/**
 * Imports an Apple Health export, all or nothing. The file is read to its end, and is then stored
 * in one transaction that lets reads in and gives way to any save.
 * @param {{ signal?: AbortSignal, onProgress?: Function }} [options] Progress is
 *   `{ phase: 'reading' | 'saving', fraction }`. Aborting rejects with the code `cancelled`.
 * @returns {Promise<{ added: object, unreadable: number }>} `added` counts new samples by type
 */
export function importExport(app, file, { signal, onProgress } = {}) {
	function report(phase, fraction) {
		onProgress?.({ phase, fraction });
		if (signal?.aborted) throw cancelled();
	}

	return new Promise((resolve, reject) => {
		// A first sync can hold the queue for minutes, and Cancel does not wait for that.
		const stopWaiting = () => reject(cancelled());
		if (signal?.aborted) stopWaiting();
		signal?.addEventListener('abort', stopWaiting);
		app
			.syncQueue(() => {
				signal?.removeEventListener('abort', stopWaiting);
				return signal?.aborted ? null : readAndStore(app, file, report);
			})
			.then(resolve, reject);
	});
}
