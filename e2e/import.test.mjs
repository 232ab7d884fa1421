import assert from 'node:assert/strict';
import { test } from 'node:test';
import { load } from '../scripts/node/load.mjs';
import { openForTest } from './support/browser.mjs';
import { importButton, pick } from './support/import.mjs';
import { storedFiles, storedRows } from './support/stored-rows.mjs';

const { exportXml, simulateExport, zipLikeIos } = await load('test/health-export.js');

const DAYS =
	'SELECT date, morningHrvMs, restingHrBpm, sleepHours FROM daily_summaries ORDER BY date';
const { records, expected } = simulateExport({ dayCount: 30 });
const XML = exportXml(...records());
const zipped = (xml) => zipLikeIos({ 'apple_health_export/export.xml': xml }, { level: 1 });

async function openSyncPage(t, options) {
	const { page, goTo } = await openForTest(t, { timezoneId: 'Europe/Paris', ...options });
	await goTo('/sync');
	return page;
}

test('a picked export gives exactly its daily values, and picking it again adds nothing', async (t) => {
	const page = await openSyncPage(t, { premium: true });
	await pick(page, 'export.zip', zipped(XML));
	await page.getByText('Imported 570 new samples').waitFor();
	await page.getByText(/Added 90\sHRV readings/).waitFor();
	assert.deepEqual(await storedRows(page, DAYS), expected);

	await pick(page, 'export.xml', XML);
	await page.getByText('Nothing new in this export').waitFor();
	assert.deepEqual(await storedRows(page, DAYS), expected);
});

test("bad files are explained and cost nothing; a good one spends the day's free sync", async (t) => {
	const page = await openSyncPage(t);
	for (const [content, cause] of [
		['', 'This file is empty'],
		['date,hrv', 'not an Apple Health export'],
		[XML.slice(0, -100), 'This file is cut off'],
	]) {
		await pick(page, 'export.xml', content);
		await page.getByRole('alert').getByText(cause).waitFor();
	}
	assert.deepEqual(await storedRows(page, DAYS), []);

	await pick(page, 'export.xml', XML);
	await page.getByText('Imported 570 new samples').waitFor();
	await importButton(page).click();
	await page.waitForURL(/paywall/);
});

test('cancelling while a large export is being saved leaves nothing behind', async (t) => {
	const page = await openSyncPage(t);
	const large = simulateExport({ dayCount: 365, heartRatesPerDay: 400 });
	await pick(page, 'export.zip', zipped(exportXml(...large.records())));
	await page.getByText('Step 2 of 2').waitFor();
	await page.getByText(/^[1-9]\d?%$/).waitFor();
	await page.getByRole('button', { name: 'Cancel import' }).click();
	await page.getByText('Import cancelled').waitFor();
	assert.deepEqual(await storedRows(page, 'SELECT * FROM heart_rate_samples LIMIT 1'), []);
});

test('an import survives a reload, and deleting all data leaves no trace in the files', async (t) => {
	const { page, goTo, press, see } = await openForTest(t, { timezoneId: 'Europe/Paris' });
	await goTo('/sync');
	await pick(page, 'export.xml', XML);
	await see('Imported 570 new samples');
	await page.reload();
	await see(/Added 90\sHRV readings/);
	assert.deepEqual(await storedRows(page, DAYS), expected);
	assert.ok((await storedFiles(page)).log.includes(expected[0].date));

	await goTo('/delete-data');
	await page.getByLabel('Type DELETE to confirm').fill('DELETE');
	await press('Delete everything');
	await see('All data deleted');
	const { main, log } = await storedFiles(page);
	assert.deepEqual(
		[main.includes(expected[0].date), log.includes(expected[0].date)],
		[false, false]
	);
	assert.deepEqual(await storedRows(page, DAYS), []);
});
