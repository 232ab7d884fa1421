import { SERIES } from '@/lib/series';
import { compareReading } from '@/services/readings/compare-reading';
import { createTestApp, TODAY } from '@/test/app';
import { addReading, allSummaries, daysAgo, expectSummariesFresh, summaryOn } from '@/test/data';
import { readSeriesTrend } from '../read-series-trend';
import { beginStep, readOpenSeries } from '../take-series';

/** Saves one series from `[time, bpm, date?]` steps; a null step is left out. */
async function addSeries(app, seriesKind, date, steps, labels) {
	const seriesId = app.newId();
	for (const [seriesStep, step] of steps.entries()) {
		if (step === null) continue;
		const [time, heartRateBpm, day = date] = step;
		const series = { seriesId, seriesKind, seriesStep };
		await addReading(app, { date: day, time, heartRateBpm, series, ...labels });
	}
	return seriesId;
}

const premiumApp = () => createTestApp({ premium: true });
const recovery = (...rates) => rates.map((bpm, minute) => [`07:0${minute}`, bpm]);
const trendOf = (app, kind, days = 30) => readSeriesTrend(app, { kind, days });

it.each([
	['beginStep', (app, kind) => beginStep(app, { kind, readings: [] })],
	['readOpenSeries', readOpenSeries],
	['readSeriesTrend', (app, kind) => trendOf(app, kind, 7)],
])('%s refuses a free user and an unknown kind', async (_, call) => {
	await expect(call(await createTestApp(), 'coffee')).rejects.toMatchObject({
		code: 'premium_required',
	});
	await expect(call(await premiumApp(), 'constructor')).rejects.toThrow('no such guided series');
});

it('numbers the steps of one series, and refuses one past the last', async () => {
	const app = await premiumApp();
	const first = await beginStep(app, { kind: 'coffee', readings: [] });
	const second = await beginStep(app, { kind: 'coffee', readings: [first] });
	expect(first).toMatchObject({ seriesKind: 'coffee', seriesStep: 0 });
	expect(second).toEqual({ ...first, seriesStep: 1 });
	await expect(beginStep(app, { kind: 'coffee', readings: [first, second] })).rejects.toThrow(
		'finished'
	);
});

it('gives each later step its median and a mean for each day', async () => {
	const app = await premiumApp();
	await addSeries(app, 'exercise', daysAgo(2), recovery(150, 130, 110));
	await addSeries(app, 'exercise', TODAY, recovery(160, 130, 115));
	await addSeries(app, 'exercise', TODAY, recovery(140, 100));
	await addSeries(app, 'breathing', TODAY, recovery(70, 60));

	const { runs, trends } = await trendOf(app, 'exercise');
	expect(runs.map(({ date }) => date)).toEqual([TODAY, TODAY, daysAgo(2)]);
	expect(trends).toMatchObject([
		{ label: '1 minute', count: 3, medianBpm: -30, points: [{ y: -20 }, { y: -35 }] },
		{ label: '2 minutes', count: 2, medianBpm: -42.5, points: [{ y: -40 }, { y: -45 }] },
	]);
});

it('lists a late step at its real time, and keeps it out of the trend', async () => {
	const app = await premiumApp();
	await addSeries(app, 'exercise', TODAY, [
		['07:00:00', 150],
		['07:01:07', 128],
		['07:06:00', 90],
	]);
	const { runs, trends } = await trendOf(app, 'exercise');
	expect(runs[0].steps.slice(1)).toMatchObject([
		{ elapsedMs: 67_000, changeBpm: -22, isOffSchedule: false },
		{ elapsedMs: 360_000, changeBpm: -60, isOffSchedule: true },
	]);
	expect(trends.map(({ count }) => count)).toEqual([1, 0]);
});

it('compares nothing when the first reading is gone', async () => {
	const app = await premiumApp();
	await addSeries(app, 'exercise', TODAY, [null, ['07:59', 130]]);
	const { runs, trends } = await trendOf(app, 'exercise');
	expect(runs[0].steps[1]).toMatchObject({ heartRateBpm: 130, changeBpm: null, elapsedMs: null });
	expect(trends[0]).toMatchObject({ count: 0, medianBpm: null });
	expect(await readOpenSeries(app, 'exercise')).toBeNull();
});

it('keeps a series that crosses midnight whole, on the day it began', async () => {
	const app = await premiumApp();
	await addSeries(app, 'coffee', daysAgo(7), [
		['23:45', 60],
		['00:16', 66, daysAgo(6)],
	]);
	expect((await trendOf(app, 'coffee', 7)).runs).toEqual([]);
	expect((await trendOf(app, 'coffee')).trends[0].points).toEqual([{ date: daysAgo(7), y: 6 }]);
});

it('offers an unfinished series only while its next step can be on time', async () => {
	const app = await premiumApp();
	const seriesId = await addSeries(app, 'coffee', TODAY, [['07:30', 60]]);
	expect(await readOpenSeries(app, 'coffee')).toMatchObject([{ seriesId, seriesStep: 0 }]);
	app.clock.set(`${TODAY}T08:16:00Z`);
	expect(await readOpenSeries(app, 'coffee')).toBeNull();
	expect((await trendOf(app, 'coffee')).runs).toHaveLength(1);
});

it('never feeds the score, the resting rate or the usual resting reading', async () => {
	const app = await premiumApp();
	for (let days = 12; days >= 0; days -= 1) {
		const morning = { time: '07:30', rmssdMs: 45 + (days % 4), heartRateBpm: 58 };
		await addReading(app, { date: daysAgo(days), ...morning, situation: 'resting' });
	}
	const usual = () =>
		compareReading(app, { heartRateBpm: 64, situation: 'resting', takenAt: app.clock.now() });
	const before = { summaries: await allSummaries(app), usual: await usual() };
	expect((await summaryOn(app, TODAY)).recoveryScore).toEqual(expect.any(Number));

	for (const [kind, { steps }] of Object.entries(SERIES)) {
		const rates = recovery(...steps.map((_, index) => 40 + 50 * index));
		for (const date of [TODAY, daysAgo(1), daysAgo(14)]) {
			await addSeries(app, kind, date, rates, { situation: 'resting' });
		}
	}
	await expectSummariesFresh(app);
	expect({ summaries: await allSummaries(app), usual: await usual() }).toEqual(before);
});
