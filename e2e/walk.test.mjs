// Walks every screen of the web build as a free and as a premium user.
import assert from 'node:assert/strict';
import { text as readText } from 'node:stream/consumers';
import { describe, test } from 'node:test';
import { storedRows } from './support/stored-rows.mjs';
import { walk } from './support/walk.mjs';

async function download({ page, press }, file) {
	await press(file, 'radio');
	const [saved] = await Promise.all([page.waitForEvent('download'), press('Download')]);
	return readText(await saved.createReadStream());
}

describe('a walk through the app', { concurrency: 2 }, () => {
	test('a new free user is onboarded, logs a day, buys Premium, exports and deletes it all', (t) =>
		walk(t, 'free', { onboarded: false }, async (user) => {
			const { page, goTo, press, see, check, openTab, visit } = user;
			await goTo('/history');
			for (const [index, title] of ['Listen to', 'Know how', 'Yours alone'].entries()) {
				await check(`onboarding-${index + 1}`, title);
				// The second tap of a double tap must not accept the disclaimer.
				await page.getByRole('button', { name: 'Next' }).click({ clickCount: index === 2 ? 2 : 1 });
			}
			await check('onboarding-4', 'Not medical advice');
			await press('I understand');
			await check('onboarding-5', 'Bring in your wearable');
			await press('Not now');

			await check('dashboard', 'No readings yet');
			await openTab('History');
			await check('history', 'Nothing here yet');
			await openTab('Trends');
			await check('trends', 'No mornings in this period');
			await openTab('Insights');
			await check('insights', 'More with Premium');
			await openTab('Settings');
			await check('settings', 'Your data');
			await visit('/measure', 'left today');
			await visit('/heart-rate', 'Nothing to chart');
			await visit('/score', 'Your score');
			await visit('/sync', 'Wearable sync');
			await visit('/reminder', 'Every day at');
			await visit('/impact?tag=alcohol', 'Alcohol');
			await visit('/reading?id=missing', 'no longer exists');
			await visit('/privacy', 'Privacy policy');
			await visit('/terms', 'Terms of use');
			await visit('/series?kind=coffee', 'Premium');
			await visit('/check-in', "Last night's sleep");

			await goTo('/history');
			await press('Log context');
			await page.getByRole('textbox', { name: 'Sleep hours' }).fill('7,5');
			await press('Alcohol', 'checkbox');
			await page.getByRole('textbox', { name: 'Note' }).fill('A late dinner');
			await press(/^Date:/);
			await check('log', 'Activities');
			await press('Save entry');
			await check('history-logged', 'Slept 7.5 h');

			await goTo('/settings');
			await press(/^Export/);
			await check('paywall', 'Subscribe for');
			await press(/^Subscribe for/);
			await check('export', 'PDF summary');
			assert.match(await download(user, 'Context CSV'), /7\.5.*A late dinner/);
			await press('Close');

			const storedLogs = () => storedRows(page, 'SELECT * FROM context_entries');
			assert.equal((await storedLogs()).length, 1);
			await press('Delete all data');
			await press('Delete everything');
			await check('delete-data', 'Type DELETE to confirm');
			await page.getByLabel('Type DELETE to confirm').fill('DELETE');
			await press('Delete everything');
			await see('All data deleted');
			await goTo('/history');
			await see('Nothing here yet');
			assert.deepEqual(await storedLogs(), []);
		}));

	test('a premium user in the demo sees every screen with data, and deletes a reading', (t) =>
		walk(t, 'premium', { premium: true, demoDays: 120 }, async (user) => {
			const { page, goTo, press, see, check, openTab, visit } = user;
			await goTo('/settings');
			await see('Last sync: Today');
			await openTab('Dashboard');
			await press('Sync now');
			await check('dashboard', /Already up to date|Synced \d/);
			await press(/Show how it is worked out/);
			await check('score', 'How it adds up');
			await press('Close');
			await openTab('Trends');
			await check('trends', 'Lifestyle impact');
			await press(/^Alcohol/);
			await check('impact', 'Alcohol');
			await press('Back');
			await openTab('Insights');
			await check('insights', 'Insights');
			await openTab('Settings');
			await check('settings', 'Leave the demo');
			await openTab('History');
			await check('history', 'RMSSD');

			await press('HRV', 'radio');
			await press(/RMSSD.*Camera/);
			await check('reading', 'Edit tags and note');
			const id = new URL(page.url()).searchParams.get('id');
			await press('Edit tags and note');
			await check('edit-reading', 'Tags and note');
			await page.getByRole('textbox', { name: 'Note' }).fill('Cold hands');
			await press('Save');
			await see('Reading updated');
			await goTo('/export');
			assert.match(await download(user, 'Readings CSV'), /Cold hands/);
			await press('PDF summary', 'radio');
			await press('Print or save as PDF');
			await page.frameLocator('iframe').locator('table').first().waitFor({ state: 'attached' });

			await goTo(`/reading?id=${id}`);
			await press('Delete reading');
			await check('confirm', 'Delete this reading?');
			await press('Delete');
			await see('Reading deleted');
			await goTo('/export');
			assert.doesNotMatch(await download(user, 'Readings CSV'), /Cold hands/);

			const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
			await goTo(`/day?date=${today}`);
			await check('day', 'RMSSD');
			await visit('/measure', 'Unlimited');
			await visit('/heart-rate', 'Guided series');
			await visit('/sync', 'Last sync');
			await visit('/paywall', 'You have Premium');
			await visit('/series?kind=stand_up', 'Step 1');
			await visit('/series-trend?kind=stand_up', 'Stand-up test');
			await visit('/log', 'Activities');
		}));

	test('a free user with months of data sees a week, and where the rest is', (t) =>
		walk(t, 'limited', { demoDays: 60 }, async (user) => {
			const { goTo, press, see, check, openTab, visit } = user;
			await goTo('/settings');
			await see('Last sync: Today');
			await openTab('Dashboard');
			await press('Sync now');
			await check('dashboard', /Already up to date|Synced \d/);
			await press('Sync now');
			await check('paywall', "You have used today's free sync.");
			await visit('/trends', 'Lifestyle impact');
			await visit('/impact?tag=alcohol', /Result ready|Still collecting/);
			await visit('/score', '1 earlier morning');
			await visit('/day?date=2020-01-01', 'Older days are kept');
			await visit('/log?date=2020-01-01', 'Older days are kept');
			await visit('/heart-rate?date=2020-01-01', 'Older days are kept');
			await visit('/history?filter=resting', 'Older history is locked');
		}));
});
