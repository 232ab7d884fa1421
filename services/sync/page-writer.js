import { updateSyncState } from '@/db/sync-state';
import { refreshDays } from '@/services/days/refresh-days';
import { connectedState } from './connection';
import { addCounts, storePage } from './store-page';

const SMALLEST_BATCH_SAMPLES = 1000;
const LARGEST_BATCH_SAMPLES = 40_000;
const LARGEST_MERGED_SAMPLES = 8000;

/** Joins neighbouring pages, which saves statements, unless the later one undoes part of the other. */
function mergePages(pages) {
	const merged = [];
	let ids = new Set();
	for (const page of pages) {
		const last = merged.at(-1);
		const onlyAdds =
			page.deletedIds.length + page.snapshots.length === 0 &&
			!page.samples.some(({ externalId }) => ids.has(externalId));
		if (last && onlyAdds && last.samples.length + page.samples.length <= LARGEST_MERGED_SAMPLES) {
			last.samples = last.samples.concat(page.samples);
		} else {
			merged.push({ ...page });
			ids = new Set();
		}
		for (const { externalId } of page.samples) ids.add(externalId);
	}
	return merged;
}

/**
 * Stores a sync's pages in transactions, each with its days' scores and the place to resume from.
 * They grow fourfold: the first shows at once, and a backlog does not rewrite the indexes on every
 * page. Whatever counts toward the score is stored before heart rate begins.
 */
export function createPageWriter(app) {
	const added = {};
	let waiting = [];
	let waitingCount = 0;
	let batchSamples = SMALLEST_BATCH_SAMPLES;
	let isInHeartRate = false;

	async function commit(sql, pages) {
		await connectedState(sql);
		const results = [];
		for (const page of mergePages(pages)) results.push(await storePage(sql, app, page));
		const changedDates = results.flatMap((result) => result.changedDates);
		await refreshDays(sql, changedDates);
		const showsAccess = !app.health.hidesDenial || pages.some(({ samples }) => samples.length > 0);
		await updateSyncState(sql, {
			resumeAnchor: pages.at(-1).nextAnchor,
			...(showsAccess && { permission: 'granted' }),
		});
		return { changedDates, counts: results.map((result) => result.added) };
	}

	async function flush() {
		const pages = waiting;
		if (pages.length === 0) return;
		batchSamples = Math.min(4 * batchSamples, LARGEST_BATCH_SAMPLES);
		waiting = [];
		waitingCount = 0;
		const { changedDates, counts } = await app.db.write((sql) => commit(sql, pages), {
			quiet: true,
		});
		for (const more of counts) addCounts(added, more);
		// Scores show as they come; heart rate waits for the end.
		if (changedDates.length > 0) app.db.notify();
	}

	async function add(page) {
		if (!isInHeartRate && page.samples[0]?.type === 'hr') {
			await flush();
			isInHeartRate = true;
			batchSamples = SMALLEST_BATCH_SAMPLES;
		}
		waiting.push(page);
		waitingCount += page.samples.length;
		if (waitingCount >= batchSamples) await flush();
	}

	return { add, flush, added };
}
