import { DAY_MS } from '@/lib/days';
import { fourBadDays, makeDays } from '@/lib/impact/__tests__/make-days';
import { rebuildAllDays } from '@/services/days/refresh-days';
import { openStockedApp } from '@/services/settings/__tests__/open-stocked-app';
import { dismissInsight, readInsights } from '../insights';

const hardWeek = makeDays(10, (i) =>
	i < 7 ? {} : { hrvMs: 40, heartRateBpm: 70, sleepHours: 5.5, tags: ['stress'] }
);
const ruleIds = async (app) => (await readInsights(app)).map(({ ruleId }) => ruleId);

test('premium sees every rule that holds, in the user’s units', async () => {
	const app = await openStockedApp(hardWeek, { sleepFormat: 'hours_minutes' });
	expect(await ruleIds(app)).toEqual([
		'daily_stress',
		'low_hrv_streak',
		'raised_resting_rate',
		'short_sleep',
		'effort_for_today',
		'stressful_week',
	]);
	expect((await readInsights(app))[3].body).toContain('5 h 30 min last night');
});

test('a free user sees the basic one, and dismissing it brings no other', async () => {
	const app = await openStockedApp(hardWeek, { isPremium: false });
	expect(await ruleIds(app)).toEqual(['daily_stress']);
	await dismissInsight(app, (await readInsights(app))[0]);
	expect(await ruleIds(app)).toEqual([]);
});

test('a dismissal outlives a rebuild; daily advice is back tomorrow and a finding is not', async () => {
	const app = await openStockedApp(fourBadDays());
	const insights = await readInsights(app);
	expect(insights.at(-1).tag).toBe('alcohol');
	for (const insight of [...insights, ...insights]) await dismissInsight(app, insight);
	await app.db.write(rebuildAllDays);
	expect(await ruleIds(app)).toEqual([]);

	const tomorrow = app.clock.now() + DAY_MS;
	app.clock.now = () => tomorrow;
	expect(await ruleIds(app)).toEqual(['daily_stress']);
});
