import { todayOf } from '@/lib/clock';
import {
	FULL_RANGE_DAYS,
	IMPACT_RANGES,
	impactDetail,
	impactOverview,
	progressOverview,
} from '@/lib/impact';
import { isPremium } from '@/services/tier';
import { loadAnalysisDays } from './load-days';

/** A range too short to analyse is widened. Progress, all that is free, counts the whole year. */
async function readDays(app, askedDays) {
	const isLocked = !isPremium(app);
	const rangeDays =
		(!isLocked && IMPACT_RANGES.find((days) => days >= askedDays)) || FULL_RANGE_DAYS;
	const loaded = await app.db.read((sql) => loadAnalysisDays(sql, todayOf(app.clock), rangeDays));
	return { ...loaded, isLocked, rangeDays };
}

/** The lifestyle table. When `isLocked`, its rows hold progress and no result. */
export async function readImpactTable(app, { rangeDays }) {
	const { days, ...scope } = await readDays(app, rangeDays);
	return { ...scope, ...(scope.isLocked ? progressOverview(days) : impactOverview(days)) };
}

/** One tag's screen. When `isLocked` only its progress; `row` is null when the range lacks it. */
export async function readImpactDetail(app, { tag, rangeDays }) {
	const { days, ...scope } = await readDays(app, rangeDays);
	if (!scope.isLocked) return { ...scope, ...(impactDetail(days, tag) ?? { row: null }) };
	const { rows, logsEventsOnly } = progressOverview(days);
	return { ...scope, logsEventsOnly, row: rows.find((row) => row.tag === tag) ?? null };
}
