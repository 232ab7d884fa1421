import { mean, median } from 'simple-statistics';
import { groupBy } from '@/lib/group';
import { SERIES, summariseSteps } from '@/lib/series';
import { requireRange } from '@/services/tier';
import { listSeriesSince, requireSeries } from './access';

/** The on-time changes at one step: their count and median, and a mean for each day. */
function trendOfStep(runs, index) {
	const changes = runs
		.map(({ date, steps }) => ({ date, ...steps[index] }))
		.filter(({ changeBpm, isOffSchedule }) => changeBpm !== null && !isOffSchedule);
	const bpmOf = (some) => some.map(({ changeBpm }) => changeBpm);
	return {
		count: changes.length,
		medianBpm: changes.length > 0 ? median(bpmOf(changes)) : null,
		points: [...groupBy(changes, ({ date }) => date)]
			.map(([date, sameDay]) => ({ date, y: mean(bpmOf(sameDay)) }))
			.sort((a, b) => a.date.localeCompare(b.date)),
	};
}

/** Every series of `kind` in the last `days`, newest first, and a trend for each step after the first. */
export async function readSeriesTrend(app, { kind, days }) {
	requireSeries(app, kind);
	const { from, to } = requireRange(app, days);
	const runs = (await listSeriesSince(app, kind, from))
		.filter(([first]) => first.date <= to)
		.map((readings) => {
			const [{ seriesId, date, timeOfDayMs }] = readings;
			return { seriesId, date, timeOfDayMs, steps: summariseSteps(kind, readings) };
		})
		.reverse();
	const trends = SERIES[kind].steps.flatMap(({ label, wait }, index) =>
		wait ? [{ label, ...trendOfStep(runs, index) }] : []
	);
	return { from, to, runs, trends };
}
