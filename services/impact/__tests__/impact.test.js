import { todayOf } from '@/lib/clock';
import { fourBadDays, makeDays } from '@/lib/impact/__tests__/make-days';
import { createTestApp } from '@/test/app';
import { storeLifestyle } from '@/test/lifestyle';
import { impactInsights } from '../impact-insights';
import { readImpactDetail, readImpactTable } from '../read-impact';

async function appWith(days, options) {
	const app = await createTestApp({ premium: true, ...options });
	await storeLifestyle(app, days);
	return app;
}

test('stored readings and entries give the figure and an insight', async () => {
	const app = await appWith(fourBadDays());
	expect(await readImpactTable(app, { rangeDays: 30 })).toMatchObject({
		seriesKey: 'camera:rmssd',
		rows: [{ tag: 'alcohol', daysWith: 4, meanChange: expect.closeTo(-0.2, 9) }],
	});
	const insights = await app.db.read((sql) => impactInsights(sql, { today: todayOf(app.clock) }));
	expect(insights).toMatchObject([{ ruleId: 'lifestyle:alcohol', tag: 'alcohol' }]);
});

test.each([
	[7, 30],
	[30, 30],
	[90, 90],
])('a range of %i days counts %i mornings', async (rangeDays, mornings) => {
	const app = await appWith(makeDays(100, (i) => ({ tags: i % 2 ? ['stress'] : [] })));
	const { rows } = await readImpactTable(app, { rangeDays });
	expect(rows).toMatchObject([{ daysWith: mornings / 2, daysWithout: mornings / 2 }]);
});

test('the free plan gets progress over the year, and no result', async () => {
	const app = await appWith(fourBadDays(), { premium: false });
	const row = { tag: 'alcohol', daysWith: 4, daysWithout: 23, nextStep: null };
	expect((await readImpactTable(app, { rangeDays: 7 })).rows).toEqual([row]);
	expect(await readImpactDetail(app, { tag: 'alcohol', rangeDays: 365 })).toEqual({
		isLocked: true,
		rangeDays: 365,
		seriesKey: 'camera:rmssd',
		logsEventsOnly: false,
		row,
	});
});
