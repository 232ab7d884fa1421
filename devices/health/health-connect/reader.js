import { DAY_MS } from '@/lib/days';
import { firstReadFromMs } from '../pager';
import { readBackfill, readSpan, startBackfill } from './backfill';
import { endOf, idOf, RECORD_TYPES, startOf, toSamples } from './samples';

const HEART_RATE_RECHECK_MS = 30 * DAY_MS;

/** A record with nothing left to count, such as a night edited to all awake, is a deletion. */
function contentOf(type, records, deletedIds = []) {
	const samples = toSamples(type, records);
	const countedIds = new Set(samples.map((sample) => sample.externalId));
	const emptyIds = records.map(idOf).filter((id) => !countedIds.has(id));
	return { samples, deletedIds: [...deletedIds, ...emptyIds] };
}

/**
 * Reads one type. Its cursor holds the changes `token`, the fixed start `fromMs`, `checkedMs`
 * (when it last caught up) and any unfinished `backfill`.
 */
export function createHealthConnectReader({ client, now }) {
	/** A token tells only what changes after it is made, so it is taken before the backfill. */
	async function startOver(type, { fromMs, checkedMs = 0 }) {
		const { nextChangesToken } = await client.getChanges({ recordTypes: [RECORD_TYPES[type]] });
		const rereadFromMs = type === 'hr' ? Math.max(fromMs, checkedMs - HEART_RATE_RECHECK_MS) : 0;
		const backfill = startBackfill(rereadFromMs, now());
		return continueBackfill(type, { token: nextChangesToken, fromMs, checkedMs, backfill });
	}

	async function continueBackfill(type, cursor) {
		const { records, snapshots, backfill } = await readBackfill(
			client,
			type,
			cursor.backfill,
			now()
		);
		return {
			...contentOf(type, records),
			snapshots,
			cursor: { ...cursor, backfill },
			hasMore: true,
		};
	}

	/** Which of `records` the store still has. One range costs fewer reads than one call each. */
	async function stillStored(type, records) {
		const ids = new Set();
		if (records.length === 0) return ids;
		const fromMs = Math.min(...records.map(startOf)) - 1;
		const toMs = Math.max(...records.map(endOf)) + 1;
		let pageToken;
		do {
			const answer = await readSpan(client, type, { fromMs, toMs, pageToken });
			for (const record of answer.records) ids.add(idOf(record));
			pageToken = answer.pageToken;
		} while (pageToken);
		return ids;
	}

	/** Null when the token has expired, or when the store no longer knows it. */
	async function changesSince(changesToken) {
		try {
			const changes = await client.getChanges({ changesToken });
			return changes.changesTokenExpired ? null : changes;
		} catch (error) {
			if (error.code === 'ARGUMENT_VALIDATION_ERROR') return null;
			throw error;
		}
	}

	return async function readType(type, cursor) {
		if (!cursor) return startOver(type, { fromMs: firstReadFromMs(type, now()) });
		if (cursor.backfill) return continueBackfill(type, cursor);
		const changes = await changesSince(cursor.token);
		if (!changes) return startOver(type, cursor);

		const deletedIds = new Set(changes.deletionChanges.map((change) => change.recordId));
		const latestById = new Map(
			changes.upsertionChanges.map(({ record }) => [idOf(record), record])
		);
		const written = [...latestById.values()].filter((record) => startOf(record) >= cursor.fromMs);
		// The library loses the order between a record's write and its deletion.
		const inDoubt = written.filter((record) => deletedIds.has(idOf(record)));
		for (const id of await stillStored(type, inDoubt)) deletedIds.delete(id);

		const records = written.filter((record) => !deletedIds.has(idOf(record)));
		return {
			...contentOf(type, records, deletedIds),
			cursor: {
				...cursor,
				token: changes.nextChangesToken,
				checkedMs: changes.hasMore ? cursor.checkedMs : now(),
			},
			hasMore: changes.hasMore,
		};
	};
}
