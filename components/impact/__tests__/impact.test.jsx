import { act, fireEvent, screen } from 'expo-router/testing-library';
import { removeContextEntry } from '@/db/context-entries';
import { fourBadDays, makeDays } from '@/lib/impact/__tests__/make-days';
import { simulateDays } from '@/lib/impact/simulate';
import { addActivities } from '@/services/context/add-activities';
import { deleteReading } from '@/services/readings/stored-reading';
import { storeLifestyle } from '@/test/lifestyle';
import { createScreenApp, settle, show } from '@/test/screens';

async function showTable(days, { premium = true } = {}) {
	const app = await createScreenApp({ premium });
	const dates = await storeLifestyle(app, days);
	await show(app, '/trends?range=90');
	await screen.findByText(/^(90|365) days$/);
	return { app, dates };
}

async function openTag(label, expected) {
	fireEvent.press(screen.getByText(label));
	await settle();
	expect(await screen.findByText(expected)).toBeTruthy();
}

const expectText = (...texts) =>
	texts.forEach((text) => expect(screen.getAllByText(text)[0]).toBeTruthy());
const expectNoText = (pattern) => expect(screen.queryAllByText(pattern)).toEqual([]);
const BROKEN = /NaN|Infinity|undefined|null/;

test('four alcohol days, each followed by HRV 20% lower, show that figure', async () => {
	await showTable(fourBadDays());
	expectText('−20%', '−10 ms', '4 days with, 23 without', 'Consistent pattern');
	await openTag('Alcohol', /Alcohol is associated with lower HRV/);
	expect(
		screen.getByLabelText(/Without: 50 ms .* 23 mornings.*With: 40 ms .* 4 mornings/)
	).toBeTruthy();
	expectText(/^Third morning/, /^Resting heart rate/, /Not medical advice/);
	expectNoText(BROKEN);
});

test('the table follows an edited entry, a deleted entry and a deleted reading', async () => {
	const { app, dates } = await showTable(fourBadDays());
	await act(() => addActivities(app, { date: dates[0], tags: ['alcohol'] }));
	expect(await screen.findByText('−16%')).toBeTruthy();
	await act(() => app.db.write((sql) => removeContextEntry(sql, dates[0])));
	expect(await screen.findByText('4 days with, 22 without')).toBeTruthy();
	await act(() => deleteReading(app, `reading-${dates[4]}`));
	expect(await screen.findByText(/Needs 1 more day|Take an HRV reading/)).toBeTruthy();
	expectNoText(/%/);
});

test('changing from camera to wearable halfway shows no effect', async () => {
	await showTable(
		makeDays(60, (i) => ({
			...(i < 30 ? { hrvMs: 70 } : { hrvMs: 35, source: 'wearable' }),
			tags: (i < 30 ? i % 7 === 0 : i % 4 !== 0) ? ['alcohol'] : [],
		}))
	);
	expectText('0%', 'No clear link', /wearable SDNN only/);
});

test('no tags lead to the log', async () => {
	await showTable(makeDays(20));
	expectText('No habits logged in this period', 'Log your day');
});

test('constant HRV shows no link', async () => {
	await showTable(makeDays(40, (i) => ({ tags: i % 3 ? [] : ['stress'] })));
	expectText('0%', '0% adjusted');
	await openTag('Stress', /probably smaller than 5%/);
	expectNoText(BROKEN);
});

test('two identical tags are said to be inseparable', async () => {
	await showTable(fourBadDays(['alcohol', 'late_meal']));
	expectText("Can't be told from Late meal", "Can't be told from Alcohol");
	await openTag('Alcohol', /Together with Late meal: −20%/);
});

test('30 tags with gaps give a row each', async () => {
	const extraTags = Array.from({ length: 30 }, (_, i) => `habit ${i}`);
	await showTable(simulateDays({ seed: 1, dayCount: 60, extraTags }));
	expect(screen.getAllByText(/^habit \d+$/)).toHaveLength(30);
	await openTag('habit 7', 'Each morning');
	expectNoText(BROKEN);
});

test.each(['__proto__', '50% / keto?'])('the own tag %s opens its screen', async (tag) => {
	await showTable(fourBadDays([tag]));
	await openTag(tag, `${tag} is associated with lower HRV, and this is unlikely to be chance.`);
});

test('a daily habit says that it cannot be judged', async () => {
	await showTable(makeDays(30, () => ({ tags: ['caffeine'] })));
	expectText(/A daily habit can't be judged. Log 4 more days without it/);
});

test('the table says when unlogged days count as without', async () => {
	await showTable(fourBadDays(['alcohol'], null));
	expectText('−20%', /unlogged days count as “without”/);
});

test('a free user sees progress and a lock, and the result once premium', async () => {
	const { app } = await showTable(fourBadDays(), { premium: false });
	expectText('4 days with, 23 without', 'Unlock results');
	await openTag('Alcohol', 'Result ready');
	expectNoText(/%/);
	await act(() => app.settings.update({ isPremium: true }));
	expect(await screen.findByText('Each morning')).toBeTruthy();
});
