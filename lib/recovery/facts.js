import { mean } from 'simple-statistics';
import { HOUR_MS } from '@/lib/days';
import { groupBy } from '@/lib/group';
import { needsCheck } from '@/lib/readings';

const MORNING_START_MS = 4 * HOUR_MS;
export const MORNING_END_MS = 11 * HOUR_MS;

const inMorning = ({ timeOfDayMs }) =>
	timeOfDayMs >= MORNING_START_MS && timeOfDayMs <= MORNING_END_MS;

/** One entry for each HRV measure that the reading has. The camera's origin is null. */
function hrvValuesOf({ id, origin, timeOfDayMs, rmssdMs, sdnnMs }) {
	return Object.entries({ rmssd: rmssdMs, sdnn: sdnnMs })
		.filter(([, value]) => value !== null)
		.map(([measure, value]) => ({ measure, value, origin, timeOfDayMs, readingId: id }));
}

const seriesKeyOf = ({ origin, measure }) =>
	origin === null ? `camera:${measure}` : `wearable:${measure}:${origin}`;

/** The camera's first morning RMSSD, and each wearable's geometric mean from midnight to 11:00. */
function analysisHrvOf(values) {
	const usable = values.filter(
		(value) => value.origin !== null || (value.measure === 'rmssd' && inMorning(value))
	);
	return Object.fromEntries(
		[...groupBy(usable, seriesKeyOf)].map(([key, series]) => [
			key,
			series[0].origin === null
				? series[0].value
				: Math.exp(mean(series.map(({ value }) => Math.log(value)))),
		])
	);
}

const rateOf = (reading) =>
	reading ? { value: reading.heartRateBpm, readingId: reading.id } : null;

/**
 * All that the score needs from one day, whichever source it follows. Null for a day with nothing.
 * `mornings` holds each source's first value in each measure, earliest first.
 * @param readings the day's readings, oldest first
 */
export function factsOfDay(readings, { typedSleepHours = null, syncedSleepHours = null }) {
	const sound = readings.filter((reading) => !needsCheck(reading));
	const hrv = sound.filter(
		({ kind, timeOfDayMs }) => kind === 'hrv_hr' && timeOfDayMs <= MORNING_END_MS
	);
	const values = hrv.flatMap(hrvValuesOf);
	const resting = sound
		.filter(({ kind }) => kind === 'resting_hr')
		.sort((a, b) => a.endedAt - b.endedAt);

	const analysisHrv = analysisHrvOf(values);
	const hasSleep = (typedSleepHours ?? syncedSleepHours) !== null;
	if (Object.keys(analysisHrv).length === 0 && resting.length === 0 && !hasSleep) return null;

	return {
		mornings: [...groupBy(values.filter(inMorning), seriesKeyOf).values()].map(([first]) => first),
		resting: {
			wearable: rateOf(resting.at(-1)),
			camera: rateOf(hrv.find((reading) => reading.source === 'camera' && inMorning(reading))),
		},
		analysisHrv,
		typedSleepHours,
		syncedSleepHours,
	};
}
