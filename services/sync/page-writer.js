import { updateSyncState } from '@/db/sync-state';
import { refreshDays } from '@/services/days/refresh-days';
import { connectedState } from './connection';
import { storePage } from './store-page';

const LARGEST_BATCH_SAMPLES = 40_000;
const LARGEST_MERGED_SAMPLES = 8000;

const isHeartRate = ({ samples }) =>
	samples.length > 0 && samples.every(({ type }) => type === 'hr');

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
 * Stores a sync's pages, each in one transaction with its days' scores and the place to resume
 * from. Heart-rate pages share transactions that double in size: the first shows at once, and a
 * backlog does not rewrite the index of ids on every page.
 */
export function createPageWriter(app) {
	const added = {};
	let waiting = [];
	let waitingCount = 0;
	let heartRateCount = 0;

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
		return { changedDates, counts: results.flatMap((result) => Object.entries(result.added)) };
	}

	async function flush() {
		const pages = waiting;
		if (pages.length === 0) return;
		if (pages.some(isHeartRate)) heartRateCount += waitingCount;
		waiting = [];
		waitingCount = 0;
		const { changedDates, counts } = await app.db.write((sql) => commit(sql, pages), {
			quiet: true,
		});
		for (const [type, count] of counts) added[type] = (added[type] ?? 0) + count;
		// Scores show as they come; heart rate waits for the end.
		if (changedDates.length > 0) app.db.notify();
	}

	async function add(page) {
		waiting.push(page);
		waitingCount += page.samples.length;
		const isFull = waitingCount >= Math.min(heartRateCount, LARGEST_BATCH_SAMPLES);
		if (isFull || !page.hasMore || !isHeartRate(page)) await flush();
	}

	return { add, flush, added };
}
