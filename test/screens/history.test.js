import { act, screen } from '@testing-library/react-native';
import { deleteReading } from '@/services/readings/stored-reading';
import { addReading, daysAgo } from '@/test/data';
import { createScreenApp, goTo, press, settle, show } from '@/test/screens';

test('a tab out of view waits through a write, and catches up when it comes back', async () => {
	const app = await createScreenApp();
	const id = await addReading(app, { date: daysAgo(0), rmssdMs: 40 });
	await addReading(app, { date: daysAgo(1), rmssdMs: 60 });
	await show(app, '/trends');
	const average = (ms) => screen.queryByText(new RegExp(`^Average ${ms} ms`), { hidden: true });
	expect(average(50)).not.toBeNull();

	await goTo('/settings');
	await act(() => deleteReading(app, id));
	await settle();
	expect(average(50)).not.toBeNull();

	await goTo('/trends');
	expect(average(60)).toBeOnTheScreen();
});

test('History shows a new day, and loses a day whose last reading is deleted', async () => {
	const app = await createScreenApp();
	const id = await addReading(app, { date: daysAgo(1), rmssdMs: 60 });
	await show(app, '/history');

	await act(() => addReading(app, { date: daysAgo(0), rmssdMs: 40 }));
	await settle();
	expect(screen.getByText(/^40 ms RMSSD/)).toBeOnTheScreen();
	expect(screen.getByText(/^60 ms RMSSD/)).toBeOnTheScreen();

	await act(() => deleteReading(app, id));
	await settle();
	expect(screen.queryByText('Yesterday')).toBeNull();
});

test('a day shows its newest four readings of a kind, and opens the rest', async () => {
	const app = await createScreenApp({ premium: true });
	for (let hour = 1; hour <= 6; hour += 1)
		await addReading(app, { date: daysAgo(1), time: `0${hour}:00`, rmssdMs: 40 + hour });
	await show(app, '/history');
	const shown = () => screen.getAllByText(/ms RMSSD/).map(({ children }) => parseInt(children[0]));
	expect(shown()).toEqual([46, 45, 44, 43]);

	await press('2 more readings');
	expect(shown()).toEqual([46, 45, 44, 43, 42, 41]);
});
