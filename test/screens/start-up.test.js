import { screen } from '@testing-library/react-native';
import { createDatabase } from '@/db/connection';
import { claimStorage } from '@/devices/storage-lock.js';
import { openApp, repairSettings } from '@/hooks/open-app';
import { memoryStorage } from '@/scripts/node/app';
import { openMemoryDatabase } from '@/scripts/node/sqlite';
import { spendAllowance } from '@/services/tier';
import { openSettings, resetSettings } from '@/stores/settings';
import { TODAY } from '@/test/app';
import { addReading } from '@/test/data';
import { createScreenApp, press, settle, show } from '@/test/screens';

const expectShown = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

/** Shows an app with one reading, whose first opening runs `open` and fails as that does. */
async function showAfter(open) {
	const app = await createScreenApp();
	await addReading(app, { rmssdMs: 47 });
	openApp.mockImplementationOnce(open);
	await show(app);
	expect(screen.queryByRole('button', { name: 'Measure' })).toBeNull();
}

const expectReadingShown = () => expect(screen.getAllByText(/^47/)).not.toHaveLength(0);

const onDatabaseWith = (statement) => async () => {
	const connection = await openMemoryDatabase();
	await connection.execAsync(statement);
	return createDatabase(connection);
};

async function inSecondTab() {
	const globals = {
		isSecureContext: true,
		navigator: { locks: { request: () => Promise.reject(new Error('timed out')) } },
		AbortSignal: { timeout: () => null },
	};
	const before = Object.fromEntries(Object.keys(globals).map((name) => [name, global[name]]));
	Object.assign(global, globals);
	const claim = claimStorage();
	Object.assign(global, before);
	return claim;
}

test.each([
	['a full disk', onDatabaseWith('PRAGMA max_page_count = 2'), /out of storage. Free some space/],
	[
		'a failed migration',
		onDatabaseWith('CREATE TABLE insights (id)'),
		/could not be updated for this version \(table insights already exists\)/,
	],
	[
		'a newer database',
		onDatabaseWith('PRAGMA user_version = 999'),
		/newer version.*Update the app/,
	],
	['a second tab', inSecondTab, /open in another tab. Close that one/],
])('%s is explained, and trying again opens the data', async (_, open, message) => {
	await showAfter(open);
	expectShown('Your data could not be opened');
	expectShown(message);
	expectShown(/Nothing has been deleted/);

	await press('Try again');
	expectReadingShown();
});

test.each(['{"onboarded":tr', '{"clockFormat":"13h"}'])(
	'damaged settings (%s) are kept until the user resets them',
	async (text) => {
		const storage = memoryStorage(new Map([['settings', text]]));
		await showAfter(() => openSettings(storage));
		expectShown('Settings need resetting');
		expect(await storage.getItem('settings')).toBe(text);

		repairSettings.mockImplementationOnce(() => resetSettings(storage));
		await press('Reset settings');
		expect((await openSettings(storage)).get()).toMatchObject({ disclaimerAccepted: false });
		expectReadingShown();
	}
);

test('a reset that fails says why', async () => {
	await showAfter(() => openSettings(memoryStorage(new Map([['settings', '{']]))));
	repairSettings.mockRejectedValueOnce(new Error('read-only storage'));
	await press('Reset settings');
	expectShown(/read-only storage/);
});

test.each([
	['at midnight', (clock) => clock.set(`${TODAY}T23:59:59Z`)],
	['on flying into the next day', (clock) => clock.setZone('Asia/Tokyo')],
])('the quota comes back %s while the app is open', async (_, move) => {
	const app = await createScreenApp({ now: `${TODAY}T22:00:00Z` });
	for (let count = 0; count < 3; count += 1) {
		await app.db.write((sql) => spendAllowance(sql, app, 'hrv_hr'));
	}
	await show(app, '/measure');
	await settle(3000);
	expectShown('None left today');

	move(app.clock);
	await settle(3000);
	expect(screen.getAllByText('3 of 3 left today')).toHaveLength(2);
});
