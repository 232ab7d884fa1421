import fc from 'fast-check';
import { LAST_DAY } from '@/lib/days';
import { readHistoryPage } from '@/services/history/read-history';
import { createTestApp } from '@/test/app';
import { addEntries, addSamples, daysAgo, sampleAt } from '@/test/data';

const daysOf = (pages) =>
	pages.flatMap(({ rows }) => rows.filter(({ type }) => type === 'day').map(({ date }) => date));

async function walk(app, upTo) {
	const page = await readHistoryPage(app, { filter: 'all', upTo });
	return [page, ...(page.olderDate ? await walk(app, page.olderDate) : [])];
}

const someDays = fc.uniqueArray(fc.nat(90), { maxLength: 40, size: 'max' });

test('paging lists each day with data once, newest first', async () => {
	await fc.assert(
		fc.asyncProperty(someDays, someDays, async (measured, logged) => {
			const app = await createTestApp({ premium: true });
			await addSamples(
				app,
				measured.map((days) => sampleAt(app, 'hrv_sdnn', daysAgo(days), '05:00', 50))
			);
			await addEntries(
				app,
				logged.map((days) => ({ date: daysAgo(days), tags: ['workout'] }))
			);
			const expected = [...new Set([...measured, ...logged])].sort((a, b) => a - b).map(daysAgo);

			expect(daysOf(await walk(app, LAST_DAY))).toEqual(expected);
		}),
		{ numRuns: 15 }
	);
});

test('a free user cannot page past seven days, and sees a lock only when older days exist', async () => {
	const app = await createTestApp();
	const typesAt = async (upTo) =>
		(await readHistoryPage(app, { filter: 'all', upTo })).rows.map(({ type }) => type);
	await addEntries(app, [{ date: daysAgo(6), tags: ['travel'] }]);
	expect(await typesAt(LAST_DAY)).toEqual(['day', 'entry']);

	await addEntries(app, [{ date: daysAgo(7), tags: ['travel'] }]);
	expect(await typesAt(LAST_DAY)).toEqual(['day', 'entry', 'locked']);
	expect(await typesAt(daysAgo(7))).toEqual(['locked']);
});
