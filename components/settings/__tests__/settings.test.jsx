import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { createLocalBilling } from '@/devices/billing/local';
import { reminders as browserReminders } from '@/devices/reminders/index.js';
import { createLocalReminders } from '@/devices/reminders/local';
import { makeDays } from '@/lib/impact/__tests__/make-days';
import { storeLifestyle } from '@/test/lifestyle';
import { createScreenApp, press, settle, show, type } from '@/test/screens';

const CHOOSER = 'HRV + heart rate';

async function perform(action) {
	await act(async () => void (await action()));
	await settle();
}

async function saveReminder(time) {
	await type('Every day at', time);
	await press('Save');
}

test('acceptance 9: the monthly plan unlocks 90-day trends and CSV export', async () => {
	const app = await createScreenApp();
	await show(app, '/trends');
	await perform(() => storeLifestyle(app, makeDays(100)));
	expect(screen.getByText('Average 50 ms on 7 days')).toBeOnTheScreen();
	expect(screen.queryByText('Recovery Score')).toBeNull();

	await press(/^90 d/, 'radio');
	await press(/^Monthly/, 'radio');
	await press('Subscribe for $7.99 a month');
	await settle();
	expect(screen.getByText('Average 50 ms on 90 days')).toBeOnTheScreen();
	expect(screen.getByText('Recovery Score')).toBeOnTheScreen();

	await press('Settings');
	await press('Export');
	await press('Readings CSV', 'radio');
	await press('Attach to an e-mail');
	expect(app.sharing.sent).toMatchObject([{ via: 'mail', format: 'csv' }]);
	expect(app.sharing.sent[0].content.split('\r\n')).toHaveLength(101);
});

test('a link to Export gives a free user the paywall and no file', async () => {
	const app = await createScreenApp();
	await show(app, '/export');
	await press('Share');
	expect(screen).toHavePathname('/paywall');
	expect(app.sharing.sent).toEqual([]);
});

test('acceptance 12: a reminder set to 07:30 appears then, and a tap opens Measure', async () => {
	const app = await createScreenApp();
	const { reminders } = app;
	await show(app, '/settings');
	await press('Morning reminder');
	await saveReminder('7.30');
	expect(screen.getByText('07:30')).toBeOnTheScreen();
	expect([reminders.reach('07:29'), reminders.reach('07:30')]).toEqual([false, true]);

	for (let day = 1; day <= 2; day += 1) {
		await perform(reminders.tap);
		expect(screen.getByText(CHOOSER)).toBeOnTheScreen();
		await perform(router.back);
	}

	await press('12-hour', 'radio');
	await press('7:30 AM');
	await press('Turn reminder off');
	expect(reminders.reach('07:30')).toBe(false);
});

test('a tap that starts the app opens Measure, but only past the disclaimer', async () => {
	const reminders = createLocalReminders();
	reminders.tap();
	await show(await createScreenApp({ reminders, settings: { disclaimerAccepted: false } }), '/');
	expect(screen).toHavePathname('/onboarding');
	screen.unmount();

	await show(await createScreenApp({ reminders }), '/');
	expect(screen.getByText(CHOOSER)).toBeOnTheScreen();
});

test('a bad time and a refused permission are explained, and nothing is scheduled', async () => {
	const reminders = createLocalReminders({ isAllowed: false });
	await show(await createScreenApp({ reminders }), '/reminder');
	await saveReminder('25:00');
	expect(screen.getByText('Enter a time such as 7:30.')).toBeOnTheScreen();
	await saveReminder('7:30');
	expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();
	expect(reminders.scheduledTime).toBeNull();
});

test('offers Android’s alarm setting while the reminder may be late', async () => {
	const reminders = createLocalReminders({ isExact: false });
	await show(
		await createScreenApp({ reminders, settings: { reminderTime: '07:30' } }),
		'/settings'
	);
	await press('Allow alarms');
	expect(reminders.calls).toContainEqual(['openAlarmSettings']);
});

test('a browser says what needs a phone, beside the connection and the disclaimer', async () => {
	await show(await createScreenApp({ reminders: browserReminders }), '/settings');
	for (const text of ['Reminders need the phone app.', /not connected/, /In an emergency/]) {
		expect(screen.getByText(text)).toBeOnTheScreen();
	}
});

test('Delete all data needs the typed word, empties Trends and keeps premium', async () => {
	const app = await createScreenApp({ billing: createLocalBilling({ owned: ['lifetime'] }) });
	await show(app, '/trends');
	await perform(() => storeLifestyle(app, makeDays(10)));
	expect(screen.getByText('Average 50 ms on 10 days')).toBeOnTheScreen();

	await press('Settings');
	await press('Delete all data');
	await press('Delete everything');
	expect(screen.getByText('Nothing is deleted until you type DELETE.')).toBeOnTheScreen();
	await type('Type DELETE to confirm', 'delete ');
	await press('Delete everything');
	expect(screen).toHavePathname('/settings');

	await press('Trends');
	expect(screen.getByText('No mornings in this period')).toBeOnTheScreen();
	expect(app.settings.get().isPremium).toBe(true);
});
