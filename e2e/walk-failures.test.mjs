// Walks the screens while they wait for their data, and when reading, saving or starting fails.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { load } from '../scripts/node/load.mjs';
import { pick } from './support/import.mjs';
import {
	allowStorageFaults,
	FAILING_READS,
	FULL_DISK,
	SLOW_READS,
} from './support/storage-faults.mjs';
import { nameOf, walk } from './support/walk.mjs';

const { exportXml, simulateExport } = await load('test/health-export.js');

/** Each screen that reads the database, and what it shows of an empty one. */
const READING_SCREENS = {
	'/': 'No readings yet',
	'/history': 'Nothing here yet',
	'/trends': 'No habits logged',
	'/insights': 'Take a quiet minute',
	'/settings': 'not connected',
	'/measure': 'Unlimited',
	'/heart-rate': 'No readings in this period',
	'/score': 'How it adds up',
	'/sync': 'Choose export file',
	'/impact?tag=alcohol': 'Not logged',
	'/day?date=2026-06-17': 'No readings on this day',
	'/reading?id=missing': 'no longer exists',
	'/edit-reading?id=missing': 'no longer exists',
	'/series?kind=coffee': 'Step 1',
	'/series-trend?kind=coffee': 'No series in the last',
	'/check-in': "Last night's sleep",
	'/log': 'Activities',
};
const OUT_OF_STORAGE = 'This device is out of storage';

describe('a walk through what can go wrong', { concurrency: 2 }, () => {
	test('each screen shows that it is loading, says why that failed, and loads on a retry', (t) =>
		walk(t, 'read', { premium: true }, async (user) => {
			const { page, goTo, press, see, look } = user;
			const setFault = await allowStorageFaults(user);
			for (const [route, loaded] of Object.entries(READING_SCREENS)) {
				await setFault(SLOW_READS);
				await goTo(route);
				await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
				await look(`loading-${nameOf(route)}`);

				await setFault(FAILING_READS);
				await see('disk I/O error');
				await look(`failed-${nameOf(route)}`);

				await setFault(null);
				await press('Try again');
				await see(loaded);
				assert.equal(await page.getByRole('button', { name: 'Try again' }).count(), 0, route);
			}
		}));

	test('on a full disk each change says so, and goes through once there is room', (t) =>
		walk(t, 'full', { premium: true, demoDays: 14 }, async (user) => {
			const { page, goTo, press, see, check } = user;
			const setFault = await allowStorageFaults(user);
			const note = page.getByRole('textbox', { name: 'Note' });
			await goTo('/settings');
			await see('Last sync: Today');

			async function failThenRetry(name, buttons, done) {
				await setFault(FULL_DISK);
				for (const button of buttons) await press(button);
				await check(name, OUT_OF_STORAGE);
				await setFault(null);
				for (const button of buttons) await press(button);
				await see(done);
			}

			await goTo('/sync');
			await failThenRetry('sync', ['Sync now'], /Already up to date|Synced \d/);

			await goTo('/history');
			await press('Log context');
			await note.fill('A late dinner');
			await failThenRetry('log', ['Save entry'], 'Entry saved');
			await see('A late dinner');

			await press(/RMSSD/);
			await press('Edit tags and note');
			await note.fill('Cold hands');
			await failThenRetry('edit-reading', ['Save'], 'Reading updated');
			await see('Cold hands');
			await failThenRetry('delete-reading', ['Delete reading', 'Delete'], 'Reading deleted');
		}));

	test('importing, exporting, deleting and starting each name what stopped them', (t) =>
		walk(t, 'stopped', { premium: true }, async (user) => {
			const { page, goTo, press, see, check } = user;
			const setFault = await allowStorageFaults(user);
			const xml = exportXml(...simulateExport({ dayCount: 10 }).records());
			await goTo('/export');
			await press('Print or save as PDF');
			await check('export', 'nothing of this kind to export');

			await goTo('/sync');
			await pick(page, 'export.xml', xml.slice(0, -100));
			await check('import', 'This file is cut off');
			await setFault({ on: 'INSERT' });
			await pick(page, 'export.xml', xml);
			await check('importing', 'Step 2 of 2');
			await setFault(null);
			await check('imported', /Added 30\sHRV readings/);

			await goTo('/delete-data');
			await page.getByLabel('Type DELETE to confirm').fill('DELETE');
			await setFault(FULL_DISK);
			await press('Delete everything');
			await check('delete-data', `Nothing was deleted. ${OUT_OF_STORAGE}`);

			await setFault({ ...FULL_DISK, on: 'PRAGMA' });
			await goTo('/sync');
			await check('start', OUT_OF_STORAGE);
			await setFault(null);
			await press('Try again');
			await see(/Added 30\sHRV readings/);
		}));

	test('offline, the paywall says that the store is unavailable until it is back', (t) =>
		walk(t, 'offline', {}, async ({ context, goTo, press, see, check }) => {
			await goTo('/settings');
			await see('Free plan');
			await context.setOffline(true);
			await press('Restore purchases');
			await check('settings', 'Store unavailable, try again later.');
			await press('See Premium');
			await check('paywall', 'everything else in your plan still work');
			await context.setOffline(false);
			await press('Try again');
			await see('Subscribe for');
		}));

	test('damaged settings are reset only when asked, and the log is kept', (t) =>
		walk(t, 'damaged', {}, async ({ page, goTo, press, see, check, openTab }) => {
			await goTo('/log');
			await press('Travel', 'checkbox');
			await press('Save entry');
			await see('Entry saved');
			await page.evaluate(() => localStorage.setItem('settings', '{"onboarded":tr'));
			await goTo('/');
			await check('settings', 'Settings need resetting');
			for (const step of ['Reset settings', 'Next', 'Next', 'Next', 'I understand', 'Not now'])
				await press(step);
			await openTab('History');
			await see('Travel');
		}));

	test('a second tab says why it cannot open, and opens once the first is closed', (t) =>
		walk(t, 'second', {}, async ({ context, url, goTo, press, see, check }) => {
			const first = await context.newPage();
			await first.goto(url);
			await first.getByText('No readings yet').waitFor();

			await goTo('/');
			await check('tab', 'open in another tab');
			await first.close();
			await press('Try again');
			await see('No readings yet');
		}));
});
