import { factsByDate } from '@/db/summaries';
import { FIRST_DAY, LAST_DAY } from '@/lib/days';
import { assessDay } from '@/lib/recovery/assess';
import { describeDay } from '@/lib/recovery/words';
import { deleteReading } from '@/services/readings/stored-reading';
import { createTestApp, TODAY } from '@/test/app';
import { addEntries, addReading, addSamples, daysAgo, sampleAt, summaryOn } from '@/test/data';
import { chooseHrvSource } from '../refresh-days';

let app;
beforeEach(async () => (app = await createTestApp({ premium: true })));

const today = () => summaryOn(app, TODAY);
const sync = (type, days, value, { time = '06:00', ...more } = {}) =>
	addSamples(
		app,
		days.map((day) => sampleAt(app, type, daysAgo(day), time, value, more))
	);

async function measure(days, values) {
	for (const day of days) await addReading(app, { date: daysAgo(day), rmssdMs: 50, ...values });
}

async function wordsToday() {
	const facts = await app.db.read((sql) => factsByDate(sql, FIRST_DAY, LAST_DAY));
	return describeDay(assessDay(TODAY, facts, null));
}

test('acceptance 7: one SD above the baseline with 8 h of sleep scores 85', async () => {
	const logs = [4.1, 3.9, 4.1, 3.9, 4.1, 3.9, 4.1, 4];
	for (const [day, log] of logs.entries()) await measure([day], { rmssdMs: Math.exp(log) });
	await addEntries(app, [{ date: TODAY, sleepHours: 8 }]);
	expect(await today()).toMatchObject({ recoveryScore: 85, band: 'optimal' });
});

describe('the morning value', () => {
	test.each([
		['03:59:59', null],
		['04:00', 50],
		['11:00', 50],
		['11:00:01', null],
	])('of a reading that starts at %s is %s', async (time, expected) => {
		await measure([0], { time });
		expect((await today())?.morningHrvMs ?? null).toBe(expected);
	});

	test('is the first in the window, and the next one once that is deleted', async () => {
		await measure([0], { time: '09:00', rmssdMs: 70 });
		const id = await addReading(app, { time: '05:00', rmssdMs: 40 });
		expect((await today()).morningHrvMs).toBe(40);
		await deleteReading(app, id);
		expect((await today()).morningHrvMs).toBe(70);
	});

	test.each([
		[{ rmssdMs: 300.1, sdnnMs: 50 }, 45],
		[{ sdnnMs: 300.1 }, 45],
		[{ rmssdMs: 0 }, 45],
		[{ heartRateBpm: 19.9 }, 45],
		[{ heartRateBpm: 250.1 }, 45],
		[{ rmssdMs: 300, heartRateBpm: 250 }, 300],
		[{ heartRateBpm: 20 }, 50],
	])('with %j before a sound 45 ms is %i', async (values, expected) => {
		await measure([0], { time: '05:00', ...values });
		await measure([0], { rmssdMs: 45 });
		expect((await today()).morningHrvMs).toBe(expected);
	});
});

describe('the baseline', () => {
	test('holds the seven days before, without flagged readings', async () => {
		await measure([8], { rmssdMs: 200 });
		await measure([3], { rmssdMs: 400 });
		await measure([0, 1, 2]);
		expect((await today()).recoveryScore).toBeNull();
		await measure([7]);
		expect(await today()).toMatchObject({ recoveryScore: 60, baselineHrvMs: expect.closeTo(50) });
	});

	test.each([
		[[], 'Building your baseline (0/3 days)', /Each day/],
		[[0, 1], 'Building your baseline (2/3 days)', /Each day/],
		[[6, 7], 'Building your baseline (1/3 days)', /Each day/],
		[[0, 1, 6], 'Building your baseline (3/3 days)', /first score comes tomorrow/],
		[[1, 2, 7], 'No reading this morning', /04:00 and 11:00/],
	])('with mornings %j days ago reads "%s"', async (days, title, text) => {
		await measure(days);
		expect(await wordsToday()).toMatchObject({ title, text: expect.stringMatching(text) });
	});
});

describe('the measure', () => {
	test('is SDNN until today and three prior mornings have RMSSD', async () => {
		await sync('hrv_sdnn', [1, 2, 3], 80);
		await measure([0, 1, 2], { rmssdMs: 30, sdnnMs: 80 });
		expect(await today()).toMatchObject({
			hrvMeasure: 'sdnn',
			morningHrvMs: 80,
			recoveryScore: 60,
		});
		await measure([3], { rmssdMs: 30, sdnnMs: 80 });
		expect(await today()).toMatchObject({ hrvMeasure: 'rmssd', morningHrvMs: 30 });
	});

	test('is never set against a baseline in the other', async () => {
		await sync('hrv_sdnn', [1, 2, 3], 80);
		await sync('hrv_rmssd', [0], 30);
		expect(await today()).toMatchObject({ recoveryScore: null, baselineHrvMs: null });
	});
});

describe('the resting heart rate', () => {
	test("is the store's that ends last, on the day of its midpoint", async () => {
		await measure([0], { heartRateBpm: 70 });
		expect(await today()).toMatchObject({ restingHrBpm: 70, restingHrSource: 'camera' });
		await sync('resting_hr', [1], 52, { time: '22:00', hours: 10 });
		await sync('resting_hr', [0], 58);
		expect(await today()).toMatchObject({ restingHrBpm: 52, restingHrSource: 'wearable' });
		expect(await summaryOn(app, daysAgo(1))).toBeNull();
	});

	test('is compared on the log scale, and only with three days of its own kind', async () => {
		await measure([1, 2, 3]);
		await measure([0], { heartRateBpm: 60 * Math.exp(0.1) });
		expect((await today()).recoveryScore).toBe(40);
		await sync('resting_hr', [1, 2], 50);
		await sync('resting_hr', [0], 50 * Math.exp(-0.05));
		expect((await today()).recoveryScore).toBe(60);
		await sync('resting_hr', [3], 50);
		expect((await today()).recoveryScore).toBe(70);
	});
});

test('two apps that record one night count it once, and typed hours win', async () => {
	await sync('sleep_asleep', [1], null, { time: '23:00', hours: 4 });
	await sync('sleep_asleep', [0], null, { time: '00:00', hours: 5, origin: 'ring' });
	expect(await today()).toMatchObject({ sleepHours: 6, sleepSource: 'health' });
	await addEntries(app, [{ date: TODAY, sleepHours: 0 }]);
	expect(await today()).toMatchObject({
		sleepHours: 0,
		sleepSource: 'manual',
		syncedSleepHours: 6,
	});
});

describe('the followed source', () => {
	beforeEach(async () => {
		await sync('hrv_rmssd', [0, 1, 2, 3], 90, { origin: 'ring', time: '05:00' });
		await sync('hrv_rmssd', [0, 1, 2, 3, 4], 40);
	});

	test('is the app with the most mornings, unless the user picks one', async () => {
		expect(await today()).toMatchObject({ hrvOrigin: 'watch', morningHrvMs: 40 });
		await chooseHrvSource(app, 'ring');
		expect(await today()).toMatchObject({ morningHrvMs: 90, baselineHrvMs: expect.closeTo(90) });
		await chooseHrvSource(app, null);
		expect((await today()).hrvOrigin).toBe('watch');
	});

	test('is judged on the last 14 days with data, and older days keep their scores', async () => {
		await sync('hrv_rmssd', [30, 31, 32, 33, 34, 35, 36, 37, 38], 40);
		await sync('hrv_rmssd', [40, 41, 42, 43, 44, 45, 46, 47, 48, 49, 50], 90, { origin: 'ring' });
		expect((await today()).hrvOrigin).toBe('watch');
		expect(await summaryOn(app, daysAgo(40))).toMatchObject({
			hrvOrigin: 'ring',
			recoveryScore: 60,
		});
	});

	test('leaves camera readings counting', async () => {
		await measure([0], { time: '04:30', rmssdMs: 44 });
		expect((await today()).morningHrvMs).toBe(44);
	});
});
