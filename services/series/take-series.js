import { todayOf } from '@/lib/clock';
import { shiftDay } from '@/lib/days';
import { AppError } from '@/lib/errors';
import { canContinue, SERIES } from '@/lib/series';
import { listSeriesSince, requireSeries } from './access';

/** The saved readings of the latest series of `kind` while it can be continued, or else null. */
export async function readOpenSeries(app, kind) {
	requireSeries(app, kind);
	const latest = (await listSeriesSince(app, kind, shiftDay(todayOf(app.clock), -1))).at(-1);
	return latest && canContinue(kind, latest, app.clock.now()) ? latest : null;
}

/**
 * Opens the step that follows `readings`, and returns the `series` for `saveReading`. Premium is
 * checked here and not on saving, so that a lapse never costs a step under way.
 */
export async function beginStep(app, { kind, readings }) {
	requireSeries(app, kind);
	if (readings.length >= SERIES[kind].steps.length) {
		throw new AppError('series_finished', 'This series is finished.');
	}
	return {
		seriesId: readings[0]?.seriesId ?? app.newId(),
		seriesKind: kind,
		seriesStep: readings.length,
	};
}
