import { DAY_MS } from '@/lib/days';
import { idOf, RECORD_TYPES, startOf } from './samples';

/** What may be read without the history permission, less a day's margin. */
const PLAIN_HISTORY_MS = 29 * DAY_MS;

/** One page of the records between two instants, newest first. */
export function readSpan(client, type, { fromMs, toMs, pageToken }) {
	return client.readRecords(RECORD_TYPES[type], {
		timeRangeFilter: {
			operator: 'between',
			startTime: new Date(fromMs).toISOString(),
			endTime: new Date(toMs).toISOString(),
		},
		ascendingOrder: false,
		...(pageToken && { pageToken }),
	});
}

/** A read of everything since `fromMs`. It ends a day ahead, for wearables whose clock is fast. */
export const startBackfill = (fromMs, nowMs) => ({ fromMs, toMs: nowMs + DAY_MS });

/**
 * The span that this page completes. `edge` is the oldest start so far with the ids seen at it,
 * since the next page may hold more of that instant. Nothing is claimed before the oldest record:
 * the store hides what the app may not read, and hidden is not deleted.
 */
function coverage(type, backfill, records, isLast) {
	const before = backfill.edge ?? { atMs: backfill.toMs, ids: [] };
	const atMs = Math.min(before.atMs, ...records.map(startOf));
	const ids = records.filter((record) => startOf(record) === atMs).map(idOf);
	const snapshot = {
		type,
		// A record that starts before the read does may have parts inside it.
		fromMs: Math.max(isLast ? atMs : atMs + 1, backfill.fromMs + DAY_MS),
		toMs: before.atMs + 1,
		externalIds: [...before.ids, ...records.map(idOf)],
	};
	const isClaimable = snapshot.externalIds.length > 0 && snapshot.fromMs < snapshot.toMs;
	return {
		snapshots: isClaimable ? [snapshot] : [],
		edge: { atMs, ids: atMs === before.atMs ? [...before.ids, ...ids] : ids },
	};
}

/** The next page of a backfill, and the `backfill` that is left (undefined when it is done). */
async function readPage(client, type, backfill, nowMs) {
	let answer;
	try {
		answer = await readSpan(client, type, backfill);
	} catch (error) {
		if (error.code !== 'ARGUMENT_VALIDATION_ERROR' || !backfill.pageToken) throw error;
		return readPage(client, type, startBackfill(backfill.fromMs, nowMs), nowMs);
	}
	// Some devices end with an empty token instead of none.
	const { records, pageToken } = answer;
	const { snapshots, edge } = coverage(type, backfill, records, !pageToken);
	return {
		records,
		snapshots,
		backfill: pageToken ? { ...backfill, pageToken, edge } : undefined,
	};
}

/**
 * As `readPage`, falling back on recent days. The library never says whether history was granted,
 * so a refusal is the only sign. A read from the background is refused too, so it counts only when
 * it comes again after the store has just answered.
 */
export async function readBackfill(client, type, backfill, nowMs) {
	const recent = startBackfill(nowMs - PLAIN_HISTORY_MS, nowMs);
	const readUnlessRefused = () =>
		readPage(client, type, backfill, nowMs).catch((error) => {
			if (error.code === 'PERMISSION_ERROR' && backfill.fromMs < recent.fromMs) return null;
			throw error;
		});

	const page = await readUnlessRefused();
	if (page) return page;
	const recentPage = await readPage(client, type, recent, nowMs);
	return (await readUnlessRefused()) ?? recentPage;
}
