import { DAY_MS } from '@/lib/days';

/** How far back the first sync reads heart rate. The other types are read whole. */
const HEART_RATE_HISTORY_MS = 90 * DAY_MS;

export const firstReadFromMs = (type, nowMs) => (type === 'hr' ? nowMs - HEART_RATE_HISTORY_MS : 0);

/** An anchor that is damaged, or that another store wrote, starts from the beginning. */
function cursorsOf(anchor, storeId) {
	try {
		return JSON.parse(anchor)?.[storeId] ?? {};
	} catch {
		return {};
	}
}

/**
 * Builds `readSince` for a store that is read one type at a time; the anchor holds a cursor for
 * each. A page ends at the first type with news, so a later type's failure cannot hold it back.
 * The last page is always one quiet round of every type, so a sync that was resumed or suspended
 * never finishes on an old look at HRV.
 *
 * @param {object} store
 * @param {() => Promise<string[]>} store.readableTypes Most urgent first.
 * @param {(type: string, cursor: object | undefined) => Promise<object>} store.readType Gives the
 *   next `cursor`, `hasMore`, and any `samples`, `deletedIds` and `snapshots`.
 */
export function createPager({ storeId, readableTypes, readType }) {
	// Only saves queries between the pages of one sync. A failure, or another anchor, starts anew.
	let round = null;

	return async function readSince(anchor) {
		const cursors = cursorsOf(anchor, storeId);
		const typesLeft = round?.anchor === anchor ? round.types : null;
		round = null;
		const types = typesLeft ?? (await readableTypes());
		const page = { samples: [], deletedIds: [], snapshots: [] };

		let hasNews = false;
		while (types.length > 0 && !hasNews) {
			const answer = await readType(types[0], cursors[types[0]]);
			cursors[types[0]] = answer.cursor;
			page.samples = answer.samples ?? [];
			page.deletedIds = answer.deletedIds ?? [];
			page.snapshots.push(...(answer.snapshots ?? []));
			hasNews = answer.hasMore || page.samples.length > 0 || page.deletedIds.length > 0;
			if (!answer.hasMore) types.shift();
		}

		const nextAnchor = JSON.stringify({ [storeId]: cursors });
		if (types.length > 0) round = { anchor: nextAnchor, types };
		return { ...page, nextAnchor, hasMore: hasNews || typesLeft !== null };
	};
}
