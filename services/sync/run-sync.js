import { readSyncState, updateSyncState } from '@/db/sync-state';
import { AppError } from '@/lib/errors';
import { healthPageSchema } from '@/schemas/health';
import { refreshDays } from '@/services/days/refresh-days';
import { requireAllowance, spendAllowance } from '@/services/tier';
import { checkAccess, recordDenial } from './connection';
import { storePage } from './store-page';

const ALLOWANCE_OF = { manual: 'manual_sync', auto: 'auto_sync', connect: null };

async function connectedState(sql) {
	const state = await readSyncState(sql);
	if (!state.connected) throw new AppError('not_connected', 'Health data is not connected.');
	return state;
}

async function readPage(app, anchor) {
	const answer = await app.health.readSince(anchor).catch(async (error) => {
		if (error.code === 'denied') await recordDenial(app);
		throw error;
	});
	const { data, error } = healthPageSchema.safeParse(answer);
	if (!error) return data;
	const message = `${app.health.name} sent data that could not be read. Nothing was lost.`;
	throw new AppError('failed', message, { cause: error });
}

/** A page, its days' scores and the place to resume from are one transaction. */
async function commitPage(sql, app, page) {
	await connectedState(sql);
	const stored = await storePage(sql, app, page);
	await refreshDays(sql, stored.changedDates);
	const showsAccess = !app.health.hidesDenial || page.samples.length > 0;
	await updateSyncState(sql, {
		resumeAnchor: page.nextAnchor,
		...(showsAccess && { permission: 'granted' }),
	});
	return stored;
}

async function syncPages(app, startAnchor, onProgress) {
	const added = {};
	let sampleCount = 0;
	let page = { nextAnchor: startAnchor, hasMore: true };
	while (page.hasMore) {
		onProgress?.({ sampleCount });
		page = await readPage(app, page.nextAnchor);
		const stored = await app.db.write((sql) => commitPage(sql, app, page), { quiet: true });
		// Scores show as they come; bulk heart rate waits for the end.
		if (stored.changedDates.length > 0) app.db.notify();
		for (const [type, count] of Object.entries(stored.added)) {
			added[type] = (added[type] ?? 0) + count;
		}
		sampleCount += page.samples.length;
	}
	onProgress?.({ sampleCount });
	return { anchor: page.nextAnchor, added };
}

/**
 * Reads the health store from where the last sync stopped, after any sync that is under way. The
 * anchor, the last sync time and the quota move only when it finishes.
 * @param {{ trigger: 'manual' | 'auto' | 'connect', onProgress?: Function }} options
 * @returns {Promise<{ added: object }>} the count of new samples by type
 */
export function runSync(app, { trigger, onProgress }) {
	return app.syncQueue(async () => {
		const state = await app.db.read(connectedState);
		// Until the store has shown access, any sync is the one that connects.
		const allowance = state.permission === 'granted' ? ALLOWANCE_OF[trigger] : null;
		if (allowance) await requireAllowance(app, allowance);
		try {
			const { anchor, added } = await syncPages(
				app,
				state.resumeAnchor ?? state.anchor,
				onProgress
			);
			const finished = {
				anchor,
				resumeAnchor: null,
				lastSyncAt: app.clock.now(),
				lastAdded: added,
			};
			await app.db.write(async (sql) => {
				await connectedState(sql);
				await updateSyncState(sql, finished);
				if (allowance) await spendAllowance(sql, app, allowance);
			});
			return { added };
		} catch (error) {
			// The pages before the failure are kept, and the screens have not heard of them all.
			app.db.notify();
			throw error;
		}
	});
}

/** The automatic sync. Resolves null when there is no access or the tier allows no more today. */
export async function syncOnOpen(app, { onProgress } = {}) {
	if (!(await checkAccess(app))) return null;
	return runSync(app, { trigger: 'auto', onProgress }).catch((error) => {
		if (['premium_required', 'not_connected'].includes(error.code)) return null;
		throw error;
	});
}
