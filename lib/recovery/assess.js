import { dayRange, shiftDay } from '@/lib/days';
import { bandOf, BASELINE_DAYS, baselineOf, MIN_BASELINE_DAYS, scoreOf } from './score';
import { originFor } from './source';

const MEASURES = ['rmssd', 'sdnn'];

/** Sets today's value against those of the prior days. `pick(facts)` gives a day's value, or none. */
function compare(week, pick) {
	const values = week.map(({ date, facts }) => {
		const value = facts && pick(facts);
		return value ? { date, ...value } : null;
	});
	const prior = values.slice(0, -1).filter(Boolean);
	return {
		today: values.at(-1),
		prior,
		baseline: baselineOf(prior.map(({ value }) => value)),
		daysTowardTomorrow: values.slice(1).filter(Boolean).length,
	};
}

const isScorable = ({ today, baseline }) => Boolean(today && baseline);
const zOf = (comparison) =>
	isScorable(comparison) ? comparison.baseline.zOf(comparison.today.value) : 0;

/**
 * One day's score with everything that went into it. Today and its baseline are always in one
 * measure, and resting rates of one kind. `score` is null without a morning value or a baseline.
 * @param factsByDate a map that covers `date` and the seven days before it
 */
export function assessDay(date, factsByDate, followedOrigin) {
	const week = dayRange(shiftDay(date, -BASELINE_DAYS), date).map((day) => ({
		date: day,
		facts: factsByDate.get(day) ?? null,
	}));
	const { facts } = week.at(-1);
	const origin = originFor(
		week.map((day) => day.facts),
		followedOrigin
	);

	const [rmssd, sdnn] = MEASURES.map((measure) => ({
		measure,
		...compare(week, ({ mornings }) =>
			mornings.find(
				(value) => value.measure === measure && (value.origin === null || value.origin === origin)
			)
		),
	}));
	const both = [rmssd, sdnn];
	const hrv =
		both.find(isScorable) ??
		both.find(({ today }) => today) ??
		both.find(({ baseline }) => baseline) ??
		(sdnn.daysTowardTomorrow > rmssd.daysTowardTomorrow ? sdnn : rmssd);

	const source = facts?.resting.wearable ? 'wearable' : 'camera';
	const restingHr = { source, ...compare(week, ({ resting }) => resting[source]) };

	const sleepHours = facts?.typedSleepHours ?? facts?.syncedSleepHours ?? null;
	const sleep = { hours: sleepHours, source: facts?.typedSleepHours == null ? 'health' : 'manual' };

	const { score = null, points = null } = isScorable(hrv)
		? scoreOf({ zHrv: zOf(hrv), zRestingHr: zOf(restingHr), sleepHours })
		: {};
	const counted = both
		.filter(({ today }) => today || !hrv.today)
		.map((one) => one.daysTowardTomorrow);

	return {
		date,
		score,
		band: score === null ? null : bandOf(score),
		points,
		baselineDays: Math.min(MIN_BASELINE_DAYS, Math.max(...counted)),
		origin,
		hrv,
		rmssd,
		sdnn,
		restingHr,
		sleep,
	};
}

/** The stored summary of an assessed day. */
export function summaryOf(
	{ date, score, band, origin, hrv, rmssd, sdnn, restingHr, sleep },
	facts
) {
	return {
		date,
		hrvMeasure: hrv.today || hrv.baseline ? hrv.measure : null,
		hrvOrigin: origin,
		morningHrvMs: hrv.today?.value ?? null,
		morningRmssdMs: rmssd.today?.value ?? null,
		morningSdnnMs: sdnn.today?.value ?? null,
		baselineHrvMs: hrv.baseline?.usual ?? null,
		baselineLowMs: hrv.baseline?.low ?? null,
		baselineHighMs: hrv.baseline?.high ?? null,
		baselineRmssdMs: rmssd.baseline?.usual ?? null,
		restingHrBpm: restingHr.today?.value ?? null,
		restingHrSource: restingHr.today ? restingHr.source : null,
		baselineRestingHrBpm: restingHr.today ? (restingHr.baseline?.usual ?? null) : null,
		sleepHours: sleep.hours,
		sleepSource: sleep.hours === null ? null : sleep.source,
		syncedSleepHours: facts.syncedSleepHours,
		recoveryScore: score,
		band,
		analysisHrv: facts.analysisHrv,
	};
}
