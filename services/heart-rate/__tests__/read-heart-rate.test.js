import fc from 'fast-check';
import { mean } from 'simple-statistics';
import { createTestApp, TODAY } from '@/test/app';
import { addReading, addSamples, daysAgo, sampleAt } from '@/test/data';
import { readHeartRateDay, readSituationTrends } from '../read-heart-rate';

const STEP = { seriesId: 'one', seriesKind: 'recovery', seriesStep: 0 };
const LOCKED = { code: 'premium_required' };

describe('a day', () => {
	test.each(['UTC', 'Asia/Kathmandu', 'America/Los_Angeles'])(
		'follows the wall clock in %s',
		async (zone) => {
			const app = await createTestApp({ zone });
			const date = daysAgo(1);
			await addSamples(app, [
				sampleAt(app, 'hr', daysAgo(2), '23:59:59', 140),
				sampleAt(app, 'hr', date, '00:00', 50),
				sampleAt(app, 'hr', date, '00:59:59', 60),
				sampleAt(app, 'hr', date, '23:59:59', 70),
				sampleAt(app, 'hr', TODAY, '00:00', 150),
			]);
			expect((await readHeartRateDay(app, date)).hours).toEqual([
				{ hour: 0, count: 2, minBpm: 50, meanBpm: 55, maxBpm: 60 },
				{ hour: 23, count: 1, minBpm: 70, meanBpm: 70, maxBpm: 70 },
			]);
		}
	);

	test('has the minimum, mean and maximum of all its values', async () => {
		const values = fc.array(
			fc.record({ bpm: fc.integer({ min: 20, max: 250 }), isCamera: fc.boolean() }),
			{ minLength: 1, maxLength: 12 }
		);
		const holds = fc.asyncProperty(values, async (taken) => {
			const app = await createTestApp();
			for (const [index, { bpm, isCamera }] of taken.entries()) {
				const time = `0${index % 3}:${10 + index}`;
				if (isCamera) await addReading(app, { time, heartRateBpm: bpm });
				else await addSamples(app, [sampleAt(app, 'hr', TODAY, time, bpm)]);
			}
			const rates = taken.map(({ bpm }) => bpm);
			expect((await readHeartRateDay(app, TODAY)).figures).toEqual({
				count: rates.length,
				minBpm: Math.min(...rates),
				meanBpm: expect.closeTo(mean(rates)),
				maxBpm: Math.max(...rates),
			});
		});
		await fc.assert(holds, { numRuns: 15 });
	});

	test('lists readings that need a check, but counts neither them nor the resting rate', async () => {
		const app = await createTestApp();
		await addReading(app, { time: '05:00', heartRateBpm: 260 });
		await addReading(app, { time: '06:00', heartRateBpm: 99, rmssdMs: 400 });
		await addReading(app, { time: '07:00', heartRateBpm: 120, series: STEP });
		await addSamples(app, [
			sampleAt(app, 'hr', TODAY, '02:00', 300),
			sampleAt(app, 'resting_hr', TODAY, '06:00', 52),
		]);
		const day = await readHeartRateDay(app, TODAY);
		expect(day.readings.map(({ heartRateBpm }) => heartRateBpm)).toEqual([260, 99, 120]);
		expect(day).toMatchObject({ hours: [], restingBpm: 52, figures: { count: 1, meanBpm: 120 } });
	});

	test('is refused past the free 7 days, and when it is no date', async () => {
		const app = await createTestApp();
		expect(await readHeartRateDay(app, daysAgo(6))).toMatchObject({
			figures: null,
			restingBpm: null,
		});
		await expect(readHeartRateDay(app, daysAgo(7))).rejects.toMatchObject(LOCKED);
		await expect(readHeartRateDay(app, '2026-06-31')).rejects.toThrow('not a date');
		await app.settings.update({ isPremium: true });
		expect((await readHeartRateDay(app, daysAgo(400))).readings).toEqual([]);
	});
});

describe('trends', () => {
	test('keep situations apart, without series steps or readings that need a check', async () => {
		const app = await createTestApp();
		const add = (date, heartRateBpm, situation, series) =>
			addReading(app, { date, heartRateBpm, situation, series });
		await add(daysAgo(7), 40, 'resting');
		await add(daysAgo(6), 56, 'resting');
		await add(TODAY, 60, 'resting');
		await add(TODAY, 64, 'resting');
		await add(TODAY, 255, 'resting');
		await add(TODAY, 100, 'resting', STEP);
		await add(TODAY, 110, null);
		await add(TODAY, 80, 'standing');

		const [resting, standing, ...others] = (await readSituationTrends(app, 7)).trends;
		expect(resting.days).toMatchObject([
			{ date: daysAgo(6), count: 1, meanBpm: 56 },
			{ date: TODAY, count: 2, minBpm: 60, meanBpm: 62, maxBpm: 64 },
		]);
		expect(resting.figures).toEqual({ count: 3, minBpm: 56, meanBpm: 60, maxBpm: 64 });
		expect(standing.figures.meanBpm).toBe(80);
		expect(others.map(({ figures }) => figures)).toEqual([null, null]);
	});

	test.each([30, 90, 365])('of %i days need premium', async (days) => {
		const app = await createTestApp();
		await addReading(app, { date: daysAgo(days - 1), situation: 'resting' });
		await addReading(app, { date: daysAgo(days), situation: 'resting' });
		await expect(readSituationTrends(app, days)).rejects.toMatchObject(LOCKED);
		await app.settings.update({ isPremium: true });
		expect((await readSituationTrends(app, days)).trends[0].figures.count).toBe(1);
	});

	test('refuse a range that is not on offer', async () => {
		await expect(readSituationTrends(await createTestApp(), -1)).rejects.toThrow('Choose one of');
	});
});
