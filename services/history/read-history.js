import { listContextEntries } from '@/db/context-entries';
import { listHeartRateDays } from '@/db/heart-rate-samples';
import { listHistoryDates, listNewestReadings } from '@/db/history';
import { listReadings } from '@/db/measurements';
import { listSummaries } from '@/db/summaries';
import { groupBy } from '@/lib/group';
import { HISTORY_FILTERS } from '@/lib/history';
import { firstVisibleDay, requireVisibleDay } from '@/services/tier';

const DAYS_A_PAGE = 10;
/** A band that writes HRV every five minutes would otherwise bury each day. */
const READINGS_A_GROUP = 4;

async function rowsOf(sql, dates, types) {
	if (dates.length === 0) return [];
	const span = [dates.at(-1), dates[0]];
	const byDate = (rows) => groupBy(rows, ({ date }) => date);
	const readings = byDate(
		await listNewestReadings(sql, { dates, kinds: types, perGroup: READINGS_A_GROUP })
	);
	const summaries = byDate(await listSummaries(sql, ...span));
	const background = byDate(
		types.includes('background') ? await listHeartRateDays(sql, ...span) : []
	);
	const entries = byDate(types.includes('entry') ? await listContextEntries(sql, ...span) : []);

	return dates.flatMap((date) => {
		const shown = readings.get(date) ?? [];
		const groups = new Map(shown.map(({ kind, source, groupSize }) => [kind + source, groupSize]));
		const hiddenCount = [...groups.values()].reduce((sum, size) => sum + size, 0) - shown.length;
		const { recoveryScore = null, band = null } = summaries.get(date)?.[0] ?? {};
		const row = (type, fields) => ({ ...fields, type, date, key: `${type} ${date}` });
		return [
			row('day', { recoveryScore, band }),
			...shown.map((reading) => ({ type: 'reading', key: reading.id, reading })),
			...(hiddenCount > 0 ? [row('more', { hiddenCount })] : []),
			...(background.get(date) ?? []).map((day) => row('background', day)),
			...(entries.get(date) ?? []).map((entry) => row('entry', { entry })),
		];
	});
}

/**
 * The rows of the newest days up to `upTo`. `olderDate` starts the next page, or is null on the last
 * one that the tier may see, which ends in a locked row when older days exist.
 */
export function readHistoryPage(app, { filter, upTo }) {
	const { types } = HISTORY_FILTERS[filter];
	const visibleFrom = firstVisibleDay(app);
	return app.db.read(async (sql) => {
		const found = await listHistoryDates(sql, { types, upTo, count: DAYS_A_PAGE + 1 });
		const dates = found.slice(0, DAYS_A_PAGE).filter((date) => date >= visibleFrom);
		const rows = await rowsOf(sql, dates, types);
		const olderDate = found[dates.length] ?? null;
		if (olderDate === null || olderDate >= visibleFrom) return { rows, olderDate };
		return { rows: [...rows, { type: 'locked', key: 'locked' }], olderDate: null };
	});
}

/** Every reading of one day, newest first. */
export async function readDayReadings(app, date) {
	requireVisibleDay(app, date);
	return (await app.db.read((sql) => listReadings(sql, date, date))).reverse();
}
