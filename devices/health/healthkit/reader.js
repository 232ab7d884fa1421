import { DAY_MS } from '@/lib/days';
import { firstReadFromMs } from '../pager';
import { HEALTHKIT_TYPES, toSamples } from './samples';

const PAGE_SIZE = 1000;
const RECHECK_MS = 7 * DAY_MS;
const LONGEST_RECHECK_MS = 90 * DAY_MS;
const DAMAGED_ANCHOR = /Invalid base64 string|Error recreating/;

/**
 * Reads one type. Its cursor holds HealthKit's `anchor`, the fixed start `fromMs`, the date
 * `limitMs` before which the user hides that type, and `checkedMs`, when it last caught up.
 */
export function createHealthKitReader({ kit, now }) {
	async function queryChanges(type, { anchor, fromMs }) {
		const { identifier, unit } = HEALTHKIT_TYPES[type];
		const options = { limit: PAGE_SIZE, filter: { date: { startDate: new Date(fromMs) } } };
		if (anchor) options.anchor = anchor;
		try {
			return await (unit
				? kit.queryQuantitySamplesWithAnchor(identifier, { ...options, unit })
				: kit.queryCategorySamplesWithAnchor(identifier, options));
		} catch (error) {
			if (anchor && DAMAGED_ANCHOR.test(error.message)) return queryChanges(type, { fromMs });
			throw error;
		}
	}

	/** HealthKit may forget a deletion before it is read, so recent days are listed as well. */
	async function listRecent(type, { checkedMs = 0, limitMs }) {
		const { identifier, unit } = HEALTHKIT_TYPES[type];
		const toMs = now();
		const fromMs = Math.max(
			Math.min(checkedMs, toMs) - RECHECK_MS,
			toMs - LONGEST_RECHECK_MS,
			limitMs
		);
		const options = { limit: 0, filter: { date: { startDate: new Date(fromMs) } } };
		const records = await (unit
			? kit.queryQuantitySamples(identifier, { ...options, unit })
			: kit.queryCategorySamples(identifier, options));
		// An empty answer is also what a refusal looks like.
		if (records.length === 0) return [];
		return [{ type, fromMs, toMs, externalIds: records.map((record) => record.uuid) }];
	}

	async function currentCursor(type, saved) {
		const { identifier } = HEALTHKIT_TYPES[type];
		const limits = await kit.getEarliestAuthorizedSampleDates([identifier]);
		const limitMs = limits[identifier]?.getTime() ?? 0;
		if (!saved) return { fromMs: firstReadFromMs(type, now()), limitMs };
		// Samples that the user has since uncovered lie behind the anchor.
		return limitMs < saved.limitMs ? { fromMs: saved.fromMs, limitMs } : { ...saved, limitMs };
	}

	return async function readType(type, saved) {
		const cursor = await currentCursor(type, saved);
		const { samples, deletedSamples, newAnchor } = await queryChanges(type, cursor);
		if (samples.length > 0 || deletedSamples.length > 0) {
			return {
				samples: toSamples(type, samples),
				deletedIds: deletedSamples.map((deleted) => deleted.uuid),
				cursor: { ...cursor, anchor: newAnchor },
				hasMore: true,
			};
		}
		// The anchor of an empty answer is not kept: it may have passed samples that were refused.
		const snapshots = type === 'hr' ? [] : await listRecent(type, cursor);
		const checkedMs = snapshots.length > 0 ? now() : cursor.checkedMs;
		return { snapshots, cursor: { ...cursor, checkedMs }, hasMore: false };
	};
}
