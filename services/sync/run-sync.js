import { readSyncState, updateSyncState } from '@/db/sync-state';
import { AppError } from '@/lib/errors';
import { healthPageSchema } from '@/schemas/health';
import { refreshDays } from '@/services/days/refresh-days';
import { requireAllowance, spendAllowance } from '@/services/tier';
import { storePage } from './store-page';

const ALLOWANCE_OF = { manual: 'manual_sync', auto: 'auto_sync', connect: null };

async function syncPages(app, allowance, onProgress) {
	const state = await app.db.read(readSyncState);
	let anchor = state.resumeAnchor ?? state.anchor;
	const added = {};
	let sampleCount = 0;

	for (let hasMore = true; hasMore;) {
		const page = healthPageSchema.parse(await app.health.readSince(anchor));
		({ nextAnchor: anchor, hasMore } = page);
		const stored = await app.db.write(
			async (sql) => {
				const result = await storePage(sql, app, page);
				await refreshDays(sql, result.changedDates);
				await updateSyncState(sql, { resumeAnchor: anchor });
				return result;
			},
			{ quiet: true }
		);
		if (stored.changedDates.length > 0) app.db.notify();
		for (const [type, count] of Object.entries(stored.added))
			added[type] = (added[type] ?? 0) + count;
		sampleCount += page.samples.length;
		onProgress?.({ sampleCount });
	}

	await app.db.write(async (sql) => {
		await updateSyncState(sql, {
			anchor,
			resumeAnchor: null,
			lastSyncAt: app.clock.now(),
			lastAdded: added,
		});
		if (allowance) await spendAllowance(sql, app, allowance);
	});
	return { added };
}

/**
 * Reads the health store from where the last sync ended.
 * @param {{ trigger: 'manual' | 'auto' | 'connect', onProgress?: Function }} options
 */
export function runSync(app, { trigger, onProgress }) {
	return app.syncQueue(async () => {
		const { connected } = await app.db.read(readSyncState);
		if (!connected) throw new AppError('not_connected', 'Health data is not connected.');
		const allowance = ALLOWANCE_OF[trigger];
		if (allowance) await requireAllowance(app, allowance);
		return syncPages(app, allowance, onProgress);
	});
}
