import { MEASURE_LABELS, SOURCE_LABELS } from '@/lib/readings';

const HRV_FIELDS = { rmssd: 'morningRmssdMs', sdnn: 'morningSdnnMs' };
const SCORE_TICKS = [0, 20, 40, 60, 80, 100];
/** With more days than this, a full line fills the chart and hides the baseline. */
const MAX_BOLD_POINTS = 120;

/** Of `kinds`, those that some summary has; the first alone when none does. */
function kindsInUse(kinds, summaries, kindOf) {
	const used = kinds.filter((kind) => summaries.some((summary) => kindOf(summary) === kind));
	return used.length > 0 ? used : kinds.slice(0, 1);
}

const lineOf = (summaries, field) => summaries.map((day) => ({ date: day.date, y: day[field] }));

function seriesOf({ points, baseline, ...names }, advanced) {
	const line = {
		type: 'line',
		points,
		...(points.length > MAX_BOLD_POINTS && { thickness: 0.75 }),
	};
	const hasBaseline = advanced && baseline?.points.some(({ y, low }) => (y ?? low) != null);
	return { ...names, points, layers: hasBaseline ? [baseline, line] : [line] };
}

function hrvSeries(summaries) {
	const scoredIn = (day) => day.morningHrvMs !== null && day.hrvMeasure;
	return kindsInUse(Object.keys(HRV_FIELDS), summaries, scoredIn).map((measure) => ({
		metric: 'hrv',
		title: `Morning HRV (${MEASURE_LABELS[measure]})`,
		unit: 'ms',
		points: lineOf(summaries, HRV_FIELDS[measure]),
		baseline: {
			type: 'band',
			label: 'Usual range',
			points: summaries
				.filter((day) => day.hrvMeasure === measure)
				.map((day) => ({ date: day.date, low: day.baselineLowMs, high: day.baselineHighMs })),
		},
	}));
}

function restingSeries(summaries) {
	const sources = kindsInUse(['wearable', 'camera'], summaries, (day) => day.restingHrSource);
	return sources.map((source) => {
		const days = summaries.filter((day) => day.restingHrSource === source);
		const suffix = sources.length > 1 ? ` (${SOURCE_LABELS[source].toLowerCase()})` : '';
		return {
			metric: 'rhr',
			title: `Resting heart rate${suffix}`,
			unit: 'bpm',
			points: lineOf(days, 'restingHrBpm'),
			baseline: {
				type: 'line',
				label: 'Baseline',
				dashed: true,
				opacity: 0.55,
				radius: 1,
				points: lineOf(days, 'baselineRestingHrBpm'),
			},
		};
	});
}

const scoreSeries = (summaries) => ({
	metric: 'score',
	title: 'Recovery Score',
	yTicks: SCORE_TICKS,
	points: lineOf(summaries, 'recoveryScore'),
});

/**
 * The charts for daily summaries. RMSSD and SDNN each get their own, and so do resting rates from a
 * wearable and from the camera, since they differ in level. `advanced` adds the baselines and the
 * Recovery Score. `points` are the values, and `layers` all that is drawn.
 * @returns {{ metric: 'hrv' | 'rhr' | 'score', title: string, unit?: string, yTicks?: number[],
 *   points: { date: string, y: ?number }[], layers: object[] }[]}
 */
export function trendSeries(summaries, { advanced }) {
	return [
		...hrvSeries(summaries),
		...restingSeries(summaries),
		...(advanced ? [scoreSeries(summaries)] : []),
	].map((series) => seriesOf(series, advanced));
}
