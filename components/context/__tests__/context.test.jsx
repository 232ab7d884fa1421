import { screen } from '@testing-library/react-native';
import { listContextEntries } from '@/db/context-entries';
import { TODAY } from '@/test/app';
import { addEntries, addSamples, daysAgo, sampleAt } from '@/test/data';
import { createScreenApp, goTo, press, settle, show, type } from '@/test/screens';

const stored = (app) => app.db.read((sql) => listContextEntries(sql, daysAgo(6), TODAY));

async function open(url, entries = []) {
	const app = await createScreenApp();
	await addEntries(app, entries);
	await show(app);
	await goTo(url);
	return app;
}

async function pickDay(name) {
	await press(/^Date:/);
	await press(name);
}

test('an entry is saved after a bad value and a failed write, then reopened and deleted', async () => {
	const app = await open('/log');
	await type('Sleep hours', '17');
	await press('4, Good', 'radio');
	await press('Alcohol', 'checkbox');
	await press('Heavy', 'radio');
	await press('Add your own tag');
	await type('Your own tag', 'Sauna');
	await press('Add tag');
	await press('Save');
	expect(screen.getByText('Sleep must be between 0 and 16 hours.')).toBeOnTheScreen();

	await type('Sleep hours', '7,5');
	app.faults.failWrite();
	await press('Save');
	expect(screen.getByText(/disk I\/O error/)).toBeOnTheScreen();
	await press('Save');
	expect(await stored(app)).toMatchObject([
		{
			date: TODAY,
			sleepHours: 7.5,
			sleepQuality: 4,
			activities: [
				{ tag: 'alcohol', intensity: 3 },
				{ tag: 'Sauna', intensity: null },
			],
		},
	]);

	await goTo('/log');
	expect(screen.getByLabelText('Sleep hours')).toHaveDisplayValue('7.5');
	expect(screen.getByRole('checkbox', { name: 'Sauna' })).toBeChecked();
	await press('Delete entry');
	expect(await stored(app)).toHaveLength(1);
	await press('Delete');
	expect(await stored(app)).toEqual([]);
});

test('typed text follows to an empty day, and never replaces an entry unseen', async () => {
	const app = await open('/log', [{ date: daysAgo(2), note: 'Old' }]);
	await type('Note', 'New');
	await pickDay(/June 15, has an entry/);
	await press('Keep editing');
	await pickDay(/June 16/);
	expect(screen.getByRole('button', { name: 'Date: Yesterday' })).toBeOnTheScreen();
	expect(screen.getByLabelText('Note')).toHaveDisplayValue('New');

	await pickDay(/June 15/);
	await press('Discard and open');
	expect(screen.getByLabelText('Note')).toHaveDisplayValue('Old');
	expect(await stored(app)).toMatchObject([{ date: daysAgo(2), note: 'Old' }]);
});

test('the calendar offers only the days that the plan shows', async () => {
	await open('/log');
	await press('Date: Today');
	expect(screen.getByRole('button', { name: /June 18/ })).toBeDisabled();
	expect(screen.getByRole('button', { name: /June 11/ })).toBeEnabled();
	expect(screen.getByRole('button', { name: /June 10/ })).toBeDisabled();
});

test('closing asks before it drops typed text', async () => {
	await open('/log');
	await type('Note', 'Unsaved');
	await press('Close');
	await press('Keep');
	expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
});

test('the check-in shows sleep that syncs while it is open, and saves each answer to its date', async () => {
	const app = await open('/check-in');
	await addSamples(app, [sampleAt(app, 'sleep_asleep', daysAgo(1), '23:00', null, { hours: 8 })]);
	await settle();
	expect(screen.getByText(/8 h from your health data/)).toBeOnTheScreen();
	await press('3, Fair', 'radio');
	await press('Workout', 'checkbox');
	await press('Nothing to report', 'checkbox');
	await press('Save check-in');
	expect(await stored(app)).toMatchObject([
		{ date: daysAgo(1), activities: [], nothingToReport: true, sleepQuality: null },
		{ date: TODAY, sleepHours: 8, sleepSource: 'health', sleepQuality: 3, nothingToReport: false },
	]);
});
