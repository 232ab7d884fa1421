import { DAY_MS } from '@/lib/days';
import { zoneOffsetMinutes } from '@/lib/time-zone';
import { parseDecimal, parseInstant } from './fields';
import { deriveId } from './sample-id';

const TO_MS = new Map([
	['ms', 1],
	['s', 1000],
]);
const TO_BPM = new Map([
	['count/min', 1],
	['bpm', 1],
	['count/s', 60],
]);

const KINDS = {
	HKQuantityTypeIdentifierHeartRate: { type: 'hr', units: TO_BPM },
	HKQuantityTypeIdentifierRestingHeartRate: { type: 'resting_hr', units: TO_BPM },
	HKQuantityTypeIdentifierHeartRateVariabilitySDNN: { type: 'hrv_sdnn', units: TO_MS },
	HKQuantityTypeIdentifierHeartRateVariabilityRMSSD: { type: 'hrv_rmssd', units: TO_MS },
	HKCategoryTypeIdentifierSleepAnalysis: { type: 'sleep_asleep' },
};
export const RECORD_TYPES = Object.keys(KINDS);

const SLEEP_STAGE = /^HKCategoryValueSleepAnalysis(InBed|Awake|Asleep)/;
const APPLE_WATCH = { origin: 'export:apple-watch', originName: 'Apple Watch' };

/** Apps that run on the watch name it as their device too, but carry their own version number. */
function isAppleWatch({ sourceName, sourceVersion, device = '' }) {
	if (/apple\s*watch/i.test(sourceName)) return true;
	const software = /software:([\d.]+)/.exec(device)?.[1];
	return device.includes('model:Watch') && software !== undefined && software === sourceVersion;
}

/** Every Apple Watch that a person has owned is one origin, whatever it was called. */
function createOriginLookup() {
	const watchNames = new Set();
	return (attributes) => {
		const name = attributes.sourceName;
		if (watchNames.has(name) || isAppleWatch(attributes)) {
			watchNames.add(name);
			return APPLE_WATCH;
		}
		const originName = name?.replace(/[\s\x00-\x1f]+/g, ' ').trim() || 'Apple Health';
		return { origin: `export:${originName}`, originName };
	};
}

function readQuantity({ value, unit }, units) {
	const amount = parseDecimal(value);
	const factor = unit === undefined ? 1 : units.get(unit);
	return amount === null || !factor ? null : amount * factor;
}

/**
 * A function from a Record's attributes to a health sample, or to the reason that there is none:
 * 'InBed', 'Awake' or 'Unreadable'.
 */
export function createSampleReader() {
	const originOf = createOriginLookup();
	return (attributes, zoneName) => {
		const { type, units } = KINDS[attributes.type];
		let value = null;
		if (units) {
			value = readQuantity(attributes, units);
			if (value === null) return 'Unreadable';
		} else {
			const stage = SLEEP_STAGE.exec(attributes.value)?.[1] ?? 'Unreadable';
			if (stage !== 'Asleep') return stage;
		}

		const { startDate, endDate = startDate } = attributes;
		const start = parseInstant(startDate);
		const end = endDate === startDate ? start : parseInstant(endDate);
		if (start === null || end === null || end < start) return 'Unreadable';
		if (!units && end - start > DAY_MS) return 'Unreadable';

		const { origin, originName } = originOf(attributes);
		const externalId = deriveId(type, start, end, value);
		const offsetMinutes = zoneOffsetMinutes(zoneName, start);
		return { externalId, type, start, end, value, origin, originName, offsetMinutes };
	};
}
