/** In the order they are read. The store has no SDNN. */
export const RECORD_TYPES = {
	hrv_rmssd: 'HeartRateVariabilityRmssd',
	resting_hr: 'RestingHeartRate',
	sleep_asleep: 'SleepSession',
	hr: 'HeartRate',
};

const UNKNOWN_STAGE = 0;
// Sleeping, light, deep and REM. Listed because the store has more awake stages than the library.
const ASLEEP_STAGES = [2, 4, 5, 6];

// A record names its writer only by package.
const APP_NAMES = {
	'com.fitbit.FitbitMobile': 'Fitbit',
	'com.garmin.android.apps.connectmobile': 'Garmin Connect',
	'com.google.android.apps.fitness': 'Google Fit',
	'com.huami.watch.hmwatchmanager': 'Zepp',
	'com.ouraring.oura': 'Oura',
	'com.sec.android.app.shealth': 'Samsung Health',
	'com.whoop.android': 'WHOOP',
	'com.withings.wiscale2': 'Withings',
	'fi.polar.polarflow': 'Polar Flow',
};

export const idOf = (record) => record.metadata.id;
export const startOf = (record) => Date.parse(record.time ?? record.startTime);
export const endOf = (record) => Date.parse(record.time ?? record.endTime);

function asleepParts(record) {
	if (record.stages.every(({ stage }) => stage === UNKNOWN_STAGE)) return [record];
	return record.stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage));
}

function partsOf(type, record) {
	if (type === 'sleep_asleep') return asleepParts(record);
	return type === 'hr' ? record.samples : [record];
}

/** A record's heart-rate series or sleep stages all take the record's id. */
export function toSamples(type, records) {
	return records.flatMap((record) => {
		const origin = record.metadata.dataOrigin;
		const offset = record.zoneOffset ?? record.startZoneOffset;
		return partsOf(type, record).map((part) => ({
			externalId: idOf(record),
			type,
			start: startOf(part),
			end: endOf(part),
			value: part.heartRateVariabilityMillis ?? part.beatsPerMinute ?? null,
			origin,
			originName: APP_NAMES[origin] ?? origin,
			offsetMinutes: offset ? offset.totalSeconds / 60 : null,
		}));
	});
}
