import { screen } from '@testing-library/react-native';
import { TODAY } from '@/test/app';
import { addEntries, addReading, addSamples, daysAgo, sampleAt } from '@/test/data';
import { createScreenApp, goTo, press, show, type } from '@/test/screens';

/** Morning readings, the first today and each next one a day earlier. Returns their ids. */
async function addMornings(app, values) {
	const ids = [];
	for (const [days, rmssdMs] of values.entries())
		ids.push(await addReading(app, { date: daysAgo(days), rmssdMs }));
	return ids;
}

async function deleteReading(id) {
	await goTo(`/reading?id=${id}`);
	await press('Delete reading');
	await press('Delete');
}

const ring = (name) => screen.getByRole('button', { name });

test('acceptance 6: two mornings are a baseline in the making, with no score', async () => {
	const app = await createScreenApp();
	await addMornings(app, [50, 55]);
	await show(app);

	expect(screen.getByText('Building your baseline (2/3 days)')).toBeOnTheScreen();
	expect(ring(/^No score/)).toBeOnTheScreen();
});

test('acceptance 7: one SD above baseline after 8 h of sleep scores 85, and the ring says why', async () => {
	const app = await createScreenApp();
	await addMornings(app, [4.1, 3.9, 3.9, 3.9, 4, 4.1, 4.1, 4.1].map(Math.exp));
	await addEntries(app, [{ date: TODAY, sleepHours: 8 }]);
	await show(app);

	await press(/^Recovery Score 85, Optimal/);
	for (const text of ['60', '+20', '0', '+5', 'Yesterday, 07:00'])
		expect(screen.getByText(text)).toBeOnTheScreen();
});

test('acceptance 8: a free user with 20 days sees 7, then a locked row', async () => {
	const app = await createScreenApp();
	const ids = await addMornings(
		app,
		Array.from({ length: 20 }, (_, days) => 40 + days)
	);
	await show(app, '/history');

	expect(screen.getAllByText(/ms RMSSD/)).toHaveLength(7);
	expect(screen.getByText(/^46 ms RMSSD/)).toBeOnTheScreen();
	expect(screen.getByText('Older history is locked')).toBeOnTheScreen();

	await goTo(`/reading?id=${ids[7]}`);
	expect(screen.getByText('Part of Premium')).toBeOnTheScreen();
});

test('acceptance 10: deleting a reading recomputes the score, then leaves none', async () => {
	const app = await createScreenApp();
	const ids = await addMornings(app, [50, 50, 50, 50, 25]);
	await show(app);
	expect(ring(/^Recovery Score 70,/)).toBeOnTheScreen();

	await deleteReading(ids[4]);
	expect(ring(/^Recovery Score 60,/)).toBeOnTheScreen();

	await deleteReading(ids[3]);
	expect(ring(/^No score/)).toBeOnTheScreen();
	expect(screen.getByText('Your first score comes tomorrow.')).toBeOnTheScreen();
});

test('an edit shows in History, and a failed one keeps what was typed', async () => {
	const app = await createScreenApp();
	await addMornings(app, [50]);
	await show(app, '/history');
	await press(/50 ms RMSSD/);
	await press('Edit tags and note');
	await press('Travel', 'checkbox');
	await type('Note', 'Night train');

	app.faults.failWrite();
	await press('Save');
	expect(screen.getByText(/disk I\/O error/)).toBeOnTheScreen();
	await press('Save');
	expect(screen.getByText('Night train')).toBeOnTheScreen();

	await press('Back');
	expect(screen.getByText('Travel')).toBeOnTheScreen();
});

test('History filters by type, marks odd values and folds a crowded day', async () => {
	const app = await createScreenApp();
	for (let minute = 10; minute < 22; minute += 1)
		await addReading(app, { time: `06:${minute}`, heartRateBpm: 70 });
	await addSamples(app, [sampleAt(app, 'hrv_sdnn', TODAY, '05:00', 340)]);
	await show(app, '/history');

	await press('HRV', 'radio');
	expect(screen.getByText('340 ms SDNN')).toBeOnTheScreen();
	expect(screen.getByText('Check reading')).toBeOnTheScreen();
	expect(screen.queryByText('70 bpm')).toBeNull();

	await press('Heart rate', 'radio');
	expect(screen.getAllByText('70 bpm')).toHaveLength(4);
	await press('8 more readings');
	expect(screen.getAllByText('70 bpm')).toHaveLength(12);
});
