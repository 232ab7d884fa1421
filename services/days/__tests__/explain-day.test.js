import { createTestApp } from '@/test/app';
import { addReading, daysAgo } from '@/test/data';
import { explainToday } from '../explain-day';

test("the baseline's oldest morning counts on the free plan, and only premium sees it", async () => {
	const app = await createTestApp();
	for (const day of [7, 6, 1, 0]) await addReading(app, { date: daysAgo(day), rmssdMs: 50 });
	const shown = async () => {
		const { score, hrv, lockedMornings } = await explainToday(app);
		return { score, dates: hrv.prior.map(({ date }) => date), lockedMornings };
	};

	expect(await shown()).toEqual({ score: 60, dates: [6, 1].map(daysAgo), lockedMornings: 1 });
	await app.settings.update({ isPremium: true });
	expect(await shown()).toEqual({ score: 60, dates: [7, 6, 1].map(daysAgo), lockedMornings: 0 });
});
