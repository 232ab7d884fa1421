import { zoneOffsetMinutes } from '@/lib/time-zone';

/** In the order they are read. Sleep is a category, so it has no unit. */
export const HEALTHKIT_TYPES = {
	hrv_sdnn: { identifier: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN', unit: 'ms' },
	hrv_rmssd: { identifier: 'HKQuantityTypeIdentifierHeartRateVariabilityRMSSD', unit: 'ms' },
	resting_hr: { identifier: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min' },
	sleep_asleep: { identifier: 'HKCategoryTypeIdentifierSleepAnalysis' },
	hr: { identifier: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' },
};

// Unstaged, core, deep and REM. The others are "in bed" and "awake".
const ASLEEP_VALUES = [1, 3, 4, 5];
// Each Apple device writes under this prefix and its own id; a new watch is not a new source.
const APPLE_DEVICES = 'com.apple.health';

/** Leaves out sleep records in which the user was not asleep. */
export function toSamples(type, records) {
	const isSleep = type === 'sleep_asleep';
	return records
		.filter((record) => !isSleep || ASLEEP_VALUES.includes(record.value))
		.map((record) => {
			const { bundleIdentifier, name } = record.sourceRevision.source;
			return {
				externalId: record.uuid,
				type,
				start: record.startDate.getTime(),
				end: record.endDate.getTime(),
				// Any app can write a quantity, and one that is no number must not stop every sync.
				value: Number.isFinite(record.quantity) ? record.quantity : null,
				origin: bundleIdentifier.startsWith(`${APPLE_DEVICES}.`) ? APPLE_DEVICES : bundleIdentifier,
				originName: name,
				offsetMinutes: zoneOffsetMinutes(record.metadata.HKTimeZone, record.startDate.getTime()),
			};
		});
}
