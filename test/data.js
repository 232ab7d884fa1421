// Puts data into a test app through the same storage code that the app uses.
import { upsertContextEntries } from '@/db/context-entries';
import { listReadings } from '@/db/measurements';
import { listSummaries } from '@/db/summaries';
import { FIRST_DAY, LAST_DAY, shiftDay } from '@/lib/days';
import { rebuildAllDays, refreshDays } from '@/services/days/refresh-days';
import { draftReading, saveReading } from '@/services/readings/take-reading';
import { storePage } from '@/services/sync/store-page';
import { TODAY } from './app';

export const daysAgo = (days) => shiftDay(TODAY, -days);

/** Saves a camera reading without using quota, and returns its id. With no `rmssdMs` it is heart rate only. */
export function addReading(
	app,
	{
		date = TODAY,
		time = '07:00',
		rmssdMs = null,
		sdnnMs = rmssdMs,
		heartRateBpm = 60,
		series,
		...labels
	}
) {
	const intervalMs = 60000 / heartRateBpm;
	const beats = Array.from({ length: 20 }, (_, index) => index);
	const result = {
		heartRateBpm,
		rmssdMs,
		sdnnMs,
		qualityScore: 0.95,
		rrIntervalsMs: beats.map((beat) => intervalMs + (beat % 2 ? 15 : -15)),
		rrTimesMs: beats.map((beat) => (beat + 1) * intervalMs),
	};
	const startedAt = app.clock.at(date, time);
	const draft = draftReading(app, rmssdMs === null ? 'hr_only' : 'hrv_hr', result, {
		startedAt,
		endedAt: startedAt + 30_000,
	});
	return saveReading(app, { draft, labels, series });
}

/** A health sample at a wall-clock time of the app's zone, lasting `hours`. */
export function sampleAt(
	app,
	type,
	date,
	time,
	value,
	{ hours = 0, origin = 'watch', ...rest } = {}
) {
	const start = app.clock.at(date, time);
	const externalId = `${origin} ${type} ${start}`;
	return {
		externalId,
		type,
		start,
		end: start + hours * 3_600_000,
		value,
		origin,
		originName: origin,
		offsetMinutes: null,
		...rest,
	};
}

/** Stores samples as a sync would. */
export function addSamples(app, samples, deletedIds = []) {
	return app.db.write(async (sql) => {
		const { changedDates } = await storePage(sql, app, { samples, deletedIds, snapshots: [] });
		await refreshDays(sql, changedDates);
	});
}

/** Stores context entries, each `{ date, tags?, ...fields }`. */
export function addEntries(app, entries) {
	const rows = entries.map(({ tags = [], ...fields }) => ({
		id: app.newId(),
		activities: tags.map((tag) => ({ tag, intensity: null })),
		nothingToReport: false,
		note: '',
		...fields,
	}));
	return app.db.write(async (sql) => {
		await upsertContextEntries(sql, rows);
		await refreshDays(
			sql,
			rows.map(({ date }) => date)
		);
	});
}

export const allReadings = (app) => app.db.read((sql) => listReadings(sql, FIRST_DAY, LAST_DAY));

export const allSummaries = (app) => app.db.read((sql) => listSummaries(sql, FIRST_DAY, LAST_DAY));

export async function summaryOn(app, date) {
	return (await app.db.read((sql) => listSummaries(sql, date, date)))[0] ?? null;
}

/** Fails unless the stored summaries are what a rebuild from nothing gives. */
export async function expectSummariesFresh(app) {
	const stored = await allSummaries(app);
	await app.db.write(async (sql) => {
		await sql.run('DELETE FROM daily_summaries');
		await rebuildAllDays(sql);
	});
	expect(stored).toEqual(await allSummaries(app));
}
