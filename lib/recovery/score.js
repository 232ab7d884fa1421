import { mean, sampleStandardDeviation } from 'simple-statistics';

export const BASELINE_DAYS = 7;
export const MIN_BASELINE_DAYS = 3;
export const BASE_POINTS = 60;
const MIN_SD = 0.05;

/** Highest first, each with the lowest score that it covers. */
const BANDS = Object.entries({ optimal: 80, good: 60, moderate: 40, low: 0 });

export const BAND_LABELS = { low: 'Low', moderate: 'Moderate', good: 'Good', optimal: 'Optimal' };

export const bandOf = (score) => BANDS.find(([, lowest]) => score >= lowest)[0];

/**
 * The usual level of `values` on the log scale: their geometric mean, one SD either side of it, and
 * `zOf(value)`. Null with fewer than three values.
 */
export function baselineOf(values) {
	if (values.length < MIN_BASELINE_DAYS) return null;
	const logs = values.map(Math.log);
	const centre = mean(logs);
	const sd = Math.max(sampleStandardDeviation(logs), MIN_SD);
	return {
		usual: Math.exp(centre),
		low: Math.exp(centre - sd),
		high: Math.exp(centre + sd),
		zOf: (value) => (Math.log(value) - centre) / sd,
	};
}

function sleepPoints(sleepHours) {
	if (sleepHours === null) return 0;
	if (sleepHours >= 7) return 5;
	return sleepHours < 5 ? -10 : 0;
}

/** The Recovery Score, 0 to 100, and the unrounded points that each input added to the base. */
export function scoreOf({ zHrv, zRestingHr, sleepHours }) {
	const points = { hrv: 20 * zHrv, restingHr: -10 * zRestingHr, sleep: sleepPoints(sleepHours) };
	const total = Math.round(BASE_POINTS + points.hrv + points.restingHr + points.sleep);
	return { score: Math.min(100, Math.max(0, total)), points };
}
