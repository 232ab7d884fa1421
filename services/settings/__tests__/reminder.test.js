import { restoreReminder, setReminder } from '../reminder';
import { openStockedApp } from './open-stocked-app';

const timesOf = (app) => [app.settings.get().reminderTime, app.reminders.scheduledTime];

test('a refusal schedules and stores nothing', async () => {
	const app = await openStockedApp([]);
	app.reminders.isAllowed = false;
	await expect(setReminder(app, '07:30')).rejects.toMatchObject({ code: 'notifications_refused' });
	expect(timesOf(app)).toEqual([null, null]);
});

test.each(['07:30', null])('when %s cannot be stored, the old reminder stands', async (time) => {
	const app = await openStockedApp([]);
	await setReminder(app, '06:00');
	app.storage.setItem = () => Promise.reject(new Error('disk full'));
	await expect(setReminder(app, time)).rejects.toThrow('disk full');
	expect(timesOf(app)).toEqual(['06:00', '06:00']);
});

test('a return to the app in the middle of a change does not undo it', async () => {
	const app = await openStockedApp([]);
	await Promise.all([restoreReminder(app), setReminder(app, '07:30'), restoreReminder(app)]);
	expect(timesOf(app)).toEqual(['07:30', '07:30']);
});

test('follows a permission changed outside the app, without prompting', async () => {
	const app = await openStockedApp([], { reminderTime: '07:30' });
	app.reminders.isAllowed = false;
	await restoreReminder(app);
	app.reminders.isAllowed = true;
	await restoreReminder(app);
	expect(app.reminders.calls).toEqual([['cancel'], ['schedule', '07:30']]);
});
