import { listSyncedHeartRateHashes } from '@/db/heart-rate-samples';
import { listSyncedSleepIds } from '@/db/sleep-intervals';
import { listSyncedReadingIds } from '@/db/synced-readings';
import { hash53 } from '@/lib/hash';

function without(stored, listed) {
	const kept = new Set(listed);
	return stored.filter((key) => !kept.has(key));
}

/**
 * What a page says is gone: its deletions, and whatever is stored in a snapshot's span but missing
 * from its list. Heart rate is stored by the hash of its id. Imported data is not the store's, so
 * no snapshot touches it.
 */
export async function findRemovals(sql, { deletedIds, snapshots = [] }) {
	let ids = deletedIds;
	let hashes = deletedIds.map(hash53);
	for (const snapshot of snapshots) {
		if (snapshot.type === 'hr') {
			const stored = await listSyncedHeartRateHashes(sql, snapshot);
			hashes = hashes.concat(without(stored, snapshot.externalIds.map(hash53)));
		} else {
			const listIds = snapshot.type === 'sleep_asleep' ? listSyncedSleepIds : listSyncedReadingIds;
			ids = ids.concat(without(await listIds(sql, snapshot), snapshot.externalIds));
		}
	}
	return { deletedIds: ids, deletedHashes: hashes };
}
