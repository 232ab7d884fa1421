import {
	insertHeartRateSamples,
	refreshHeartRateDays,
	takeHeartRateSamples,
} from '@/db/heart-rate-samples';
import { registerOrigins } from '@/db/origins';
import { insertSleepIntervals, takeSleepIntervals } from '@/db/sleep-intervals';
import {
	findSyncedEdits,
	findSyncedReadings,
	takeSyncedReadings,
	upsertSyncedReadings,
} from '@/db/synced-readings';
import { DAY_MS, MINUTE_MS, wallClock } from '@/lib/days';
import { hash53 } from '@/lib/hash';
import { slotOf } from '@/lib/readings';
import { nightsNear } from '@/lib/sleep';
import { findRemovals } from './removals';

const SYNCED_FIELDS = [
	'startedAt',
	'endedAt',
	'offsetMinutes',
	'rmssdMs',
	'sdnnMs',
	'heartRateBpm',
	'origin',
];

/** Adds each of `counts`, by sample type, to `totals`. */
export function addCounts(totals, counts) {
	for (const [type, count] of Object.entries(counts)) totals[type] = (totals[type] ?? 0) + count;
}

const idsOf = (samples) => samples.map(({ externalId }) => externalId);

/** Any app can write to a store. A sample that says nothing must not stop the sync at its page. */
const isUsable = ({ type, start, end, value }) =>
	end >= start && (type === 'sleep_asleep' || value !== null);

const isUnchanged = (reading, stored) =>
	stored !== undefined && SYNCED_FIELDS.every((field) => reading[field] === stored[field]);

/** The sample's own zone, else the one that it was first stored in, else the device's. */
function offsetOf(app, sample, stored) {
	return sample.offsetMinutes ?? stored?.offsetMinutes ?? app.clock.offsetMinutesAt(sample.start);
}

function readingOf(app, sample, stored, imported) {
	const { externalId, type, start, end, value, origin, originName } = sample;
	const isResting = type === 'resting_hr';
	const takenAt = isResting ? Math.round((start + end) / 2) : start;
	const offsetMinutes = offsetOf(app, sample, stored);
	const nowMs = app.clock.now();
	return {
		id: app.newId(),
		source: 'wearable',
		kind: isResting ? 'resting_hr' : 'hrv_hr',
		takenAt,
		startedAt: start,
		endedAt: end,
		offsetMinutes,
		...wallClock(takenAt, offsetMinutes),
		rmssdMs: type === 'hrv_rmssd' ? value : null,
		sdnnMs: type === 'hrv_sdnn' ? value : null,
		heartRateBpm: isResting ? value : null,
		externalId,
		origin,
		originName,
		imported,
		createdAt: nowMs,
		updatedAt: nowMs,
	};
}

async function storeReadings(sql, app, samples, { deletedIds, imported, count }) {
	const removed = await takeSyncedReadings(sql, deletedIds);
	const found = await findSyncedReadings(sql, idsOf(samples));
	const stored = new Map(found.map((reading) => [reading.externalId, reading]));
	const readings = samples.map((sample) =>
		readingOf(app, sample, stored.get(sample.externalId), imported)
	);
	const edits = await findSyncedEdits(sql, idsOf(samples), readings.map(slotOf));
	const editsByKey = new Map(
		edits.flatMap((edit) => [
			[edit.externalId, edit],
			[edit.slot, edit],
		])
	);

	const kept = readings.flatMap((reading, index) => {
		const edit = editsByKey.get(reading.externalId) ?? editsByKey.get(slotOf(reading));
		if (edit?.deleted || isUnchanged(reading, stored.get(reading.externalId))) return [];
		if (!stored.has(reading.externalId)) count(samples[index].type, 1);
		return [{ ...reading, tags: edit?.tags ?? [], note: edit?.note ?? '' }];
	});
	await upsertSyncedReadings(sql, kept);
	const replaced = kept.flatMap(({ externalId }) => stored.get(externalId) ?? []);
	return [...removed, ...replaced, ...kept].map(({ date }) => date);
}

async function storeSleep(sql, app, samples, { deletedIds, originIds, imported, count }) {
	const removed = await takeSleepIntervals(sql, [...deletedIds, ...idsOf(samples)]);
	const stored = new Map(removed.map((interval) => [interval.externalId, interval]));
	const intervals = samples.map((sample) => ({
		externalId: sample.externalId,
		startMs: sample.start,
		endMs: sample.end,
		offsetMinutes: offsetOf(app, sample, stored.get(sample.externalId)),
		originId: originIds.get(sample.origin),
		imported,
	}));
	await insertSleepIntervals(sql, intervals);
	count('sleep_asleep', new Set(idsOf(samples).filter((id) => !stored.has(id))).size);
	return nightsNear([...removed, ...intervals]);
}

async function storeHeartRate(sql, app, samples, { deletedHashes, originIds, imported, count }) {
	const idHashes = idsOf(samples).map(hash53);
	const removed = await takeHeartRateSamples(sql, new Set([...deletedHashes, ...idHashes]));
	const stored = new Map(removed.map((row) => [row.idHash, row]));
	const rows = samples.map((sample, index) => {
		const offsetMinutes = offsetOf(app, sample, stored.get(idHashes[index]));
		return {
			localMs: sample.start + offsetMinutes * MINUTE_MS,
			idHash: idHashes[index],
			bpm: sample.value,
			offsetMinutes,
			originId: originIds.get(sample.origin),
			imported,
		};
	});
	await insertHeartRateSamples(sql, rows);
	count('hr', new Set(rows.filter(({ idHash }) => !stored.has(idHash))).size);
	await refreshHeartRateDays(
		sql,
		new Set([...removed, ...rows].map(({ localMs }) => Math.floor(localMs / DAY_MS)))
	);
}

/**
 * Applies one page of a HealthSource inside the caller's transaction; applying it twice does no
 * harm. The caller passes `changedDates` to refreshDays before it commits.
 * @returns {Promise<{ changedDates: string[], added: object }>} `added` counts new samples by type
 */
export async function storePage(sql, app, page, { imported = false } = {}) {
	const samples = page.samples.filter(isUsable);
	const { deletedIds, deletedHashes } = await findRemovals(sql, page);
	const added = {};
	const options = {
		deletedIds,
		deletedHashes,
		imported,
		originIds: await registerOrigins(sql, samples),
		count: (type, more) => addCounts(added, { [type]: more }),
	};
	const store = (storeSome, ...types) => {
		const some = samples.filter(({ type }) => types.includes(type));
		return some.length + deletedIds.length + deletedHashes.length > 0
			? storeSome(sql, app, some, options)
			: [];
	};

	const readingDates = await store(storeReadings, 'hrv_rmssd', 'hrv_sdnn', 'resting_hr');
	const nights = await store(storeSleep, 'sleep_asleep');
	await store(storeHeartRate, 'hr');
	return { changedDates: [...new Set([...readingDates, ...nights])], added };
}
