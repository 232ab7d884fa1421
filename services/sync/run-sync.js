import { updateSyncState } from '@/db/sync-state';
import { AppError } from '@/lib/errors';
import { healthPageSchema } from '@/schemas/health';
import { requireAllowance, spendAllowance } from '@/services/tier';
import { checkAccess, connectedState, recordDenial } from './connection';
import { createPageWriter } from './page-writer';

const ALLOWANCE_OF = { manual: 'manual_sync', auto: 'auto_sync', connect: null };

async function readPage(app, anchor) {
	const { data, error } = healthPageSchema.safeParse(await app.health.readSince(anchor));
	if (!error) return data;
	const message = `${app.health.name} sent data that could not be read. Nothing was lost.`;
	throw new AppError('failed', message, { cause: error });
}

async function syncPages(app, startAnchor, onProgress) {
	const writer = createPageWriter(app);
	let sampleCount = 0;
	let page = { nextAnchor: startAnchor, hasMore: true };
	onProgress?.({ sampleCount });
	try {
		while (page.hasMore) {
			page = await readPage(app, page.nextAnchor);
			await writer.add(page);
			sampleCount += page.samples.length;
			onProgress?.({ sampleCount });
		}
	} finally {
		// What was read before a failure is kept.
		await writer.flush();
	}
	return { anchor: page.nextAnchor, added: writer.added };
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
			if (error.code === 'denied') await recordDenial(app);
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
