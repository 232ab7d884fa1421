import { isLogged } from '@/lib/context-log';
import { dayRange } from '@/lib/days';
import { SHORT_SLEEP } from './factors';

/** The key with the highest weight. A tie goes to the one seen last, and no keys give null. */
function heaviest(weightedKeys) {
	const totals = new Map();
	let best = null;
	for (const [key, weight] of weightedKeys) {
		totals.set(key, (totals.get(key) ?? 0) + weight);
		if (best === null || totals.get(key) >= totals.get(best)) best = key;
	}
	return best;
}

/** An entry's tags, or null when it does not make the day a logged one. */
function readActivities(entry) {
	if (!entry || !isLogged(entry)) return { tags: null, intensities: null };
	// Someone's own tag must not pass for the factor that is worked out from sleep hours.
	const intensities = new Map(
		entry.activities.map(({ tag, intensity }) => [
			tag === SHORT_SLEEP ? 'short sleep' : tag,
			intensity ?? null,
		])
	);
	return { tags: [...intensities.keys()], intensities };
}

/**
 * Joins summaries and context entries into one row for each day from `from` to `to`.
 * Sources and measures differ in level, so only one HRV series is kept: the one with the most
 * mornings after a logged day. The same goes for resting heart rate.
 * @returns {{ days: object[], seriesKey: ?string }} `seriesKey` is null when there is no HRV
 */
export function buildAnalysisDays({ summaries, entries, from, to }) {
	const summaryOn = new Map(summaries.map((summary) => [summary.date, summary]));
	const entryOn = new Map(entries.map((entry) => [entry.date, entry]));
	const rows = dayRange(from, to).map((date) => ({
		date,
		summary: summaryOn.get(date),
		activities: readActivities(entryOn.get(date)),
	}));

	// A morning after a logged day outweighs any number of others, which only break ties.
	const mornings = rows.slice(1).map(({ summary }, i) => ({
		summary,
		weight: rows[i].activities.tags ? rows.length : 1,
	}));
	const choose = (keysOf) =>
		heaviest(
			mornings.flatMap(({ summary, weight }) =>
				summary ? keysOf(summary).map((key) => [key, weight]) : []
			)
		);
	// Sorted, `wearable:` comes after `camera:` and so wins a tie: its overnight mean is steadier.
	const seriesKey = choose(({ analysisHrv }) => Object.keys(analysisHrv ?? {}).sort());
	const restingHrSource = choose((day) => (day.restingHrBpm == null ? [] : [day.restingHrSource]));

	const days = rows.map(({ date, summary, activities }) => ({
		date,
		hrvMs: summary?.analysisHrv?.[seriesKey] ?? null,
		restingHrBpm: summary?.restingHrSource === restingHrSource ? summary.restingHrBpm : null,
		sleepHours: summary?.sleepHours ?? entryOn.get(date)?.sleepHours ?? null,
		recoveryScore: summary?.recoveryScore ?? null,
		...activities,
	}));
	return { days, seriesKey };
}
