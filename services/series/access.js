import { listSeriesReadings } from '@/db/series';
import { shiftDay } from '@/lib/days';
import { AppError } from '@/lib/errors';
import { groupBy } from '@/lib/group';
import { isSeriesKind, SERIES_LOCKED } from '@/lib/series';
import { requirePremium } from '@/services/tier';

export function requireSeries(app, kind) {
	if (!isSeriesKind(kind)) throw new AppError('not_found', 'There is no such guided series.');
	requirePremium(app, SERIES_LOCKED);
}

/** The readings of each series begun on the day `from` or later, oldest first. Midnight splits none. */
export async function listSeriesSince(app, kind, from) {
	const readings = await app.db.read((sql) => listSeriesReadings(sql, kind, shiftDay(from, -1)));
	const bySeries = groupBy(readings, ({ seriesId }) => seriesId);
	return [...bySeries.values()].filter(([first]) => first.date >= from);
}
