import fc from 'fast-check';
import { readHistoryDates, readHistoryDays } from '@/services/history/read-history';
import { createTestApp } from '@/test/app';
import { addEntries, addSamples, daysAgo, sampleAt } from '@/test/data';

const someDays = fc.uniqueArray(fc.nat(90), { maxLength: 40, size: 'max' });
const logOn = (app, ...ages) =>
	addEntries(
		app,
		ages.map((days) => ({ date: daysAgo(days), tags: ['workout'] }))
	);

test('each day with data is listed once, newest first, with its own rows', async () => {
	await fc.assert(
		fc.asyncProperty(someDays, someDays, fc.nat(60), async (measured, logged, count) => {
			const app = await createTestApp({ premium: true });
			await addSamples(
				app,
				measured.map((days) => sampleAt(app, 'hrv_sdnn', daysAgo(days), '05:00', 20 + days))
			);
			await logOn(app, ...logged);
			const ages = [...new Set([...measured, ...logged])].sort((a, b) => a - b);
			const dates = ages.slice(0, count).map(daysAgo);

			expect(await readHistoryDates(app, { filter: 'all', count })).toEqual({
				dates,
				hasOlder: ages.length > count,
				hasLocked: false,
			});
			const days = await readHistoryDays(app, { filter: 'all', dates });
			for (const age of ages.slice(0, count)) {
				const { readings, entry } = days[daysAgo(age)];
				expect(readings.map(({ sdnnMs }) => sdnnMs)).toEqual(
					measured.includes(age) ? [20 + age] : []
				);
				expect(entry !== null).toBe(logged.includes(age));
			}
		}),
		{ numRuns: 15 }
	);
});

test('a free user cannot read past seven days, and sees a lock only when older days exist', async () => {
	const app = await createTestApp();
	const listed = () => readHistoryDates(app, { filter: 'all', count: 30 });
	const dates = [daysAgo(6)];
	await logOn(app, 6);
	expect(await listed()).toEqual({ dates, hasOlder: false, hasLocked: false });

	await logOn(app, 7);
	expect(await listed()).toEqual({ dates, hasOlder: false, hasLocked: true });
	const days = await readHistoryDays(app, { filter: 'all', dates: [6, 7].map(daysAgo) });
	expect(Object.keys(days)).toEqual(dates);
});
