import { listContextEntries } from '@/db/context-entries';
import { listHeartRateDays } from '@/db/heart-rate-samples';
import { listHistoryDates, listNewestReadings } from '@/db/history';
import { listReadings } from '@/db/measurements';
import { listSummaries } from '@/db/summaries';
import { groupBy } from '@/lib/group';
import { HISTORY_FILTERS } from '@/lib/history';
import { firstVisibleDay, requireVisibleDay } from '@/services/tier';

/** A band that writes HRV every five minutes would otherwise bury each day. */
const READINGS_A_GROUP = 4;

async function daysOf(sql, dates, types) {
	const span = [dates.at(-1), dates[0]];
	const byDate = (rows) => groupBy(rows, ({ date }) => date);
	const tables = await Promise.all([
		listNewestReadings(sql, { dates, kinds: types, perGroup: READINGS_A_GROUP }),
		listSummaries(sql, ...span),
		types.includes('background') ? listHeartRateDays(sql, ...span) : [],
		types.includes('entry') ? listContextEntries(sql, ...span) : [],
	]);
	const [readings, summaries, background, entries] = tables.map(byDate);

	function dayOf(date) {
		const shown = readings.get(date) ?? [];
		const groups = new Map(shown.map(({ kind, source, groupSize }) => [kind + source, groupSize]));
		const { recoveryScore = null, band = null } = summaries.get(date)?.[0] ?? {};
		return {
			recoveryScore,
			band,
			readings: shown,
			hiddenCount: [...groups.values()].reduce((sum, size) => sum + size, 0) - shown.length,
			background: background.get(date)?.[0] ?? null,
			entry: entries.get(date)?.[0] ?? null,
		};
	}
	return Object.fromEntries(dates.map((date) => [date, dayOf(date)]));
}

/**
 * The newest `count` dates that History lists, newest first. Beyond them it `hasOlder` ones that
 * the tier may see, or `hasLocked` ones, or neither.
 */
export async function readHistoryDates(app, { filter, count }) {
	const { types } = HISTORY_FILTERS[filter];
	const visibleFrom = firstVisibleDay(app);
	const found = await app.db.read((sql) => listHistoryDates(sql, { types, count: count + 1 }));
	const dates = found.slice(0, count).filter((date) => date >= visibleFrom);
	const hasMore = found.length > dates.length;
	const hasOlder = hasMore && found[dates.length] >= visibleFrom;
	return { dates, hasOlder, hasLocked: hasMore && !hasOlder };
}

/** What History shows under each of `dates` (newest first) that the tier may see, keyed by date. */
export async function readHistoryDays(app, { filter, dates }) {
	const visibleFrom = firstVisibleDay(app);
	const visible = dates.filter((date) => date >= visibleFrom);
	if (visible.length === 0) return {};
	return app.db.read((sql) => daysOf(sql, visible, HISTORY_FILTERS[filter].types));
}

/** Every reading of one day, newest first. */
export async function readDayReadings(app, date) {
	requireVisibleDay(app, date);
	return (await app.db.read((sql) => listReadings(sql, date, date))).reverse();
}
