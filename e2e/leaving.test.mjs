import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openForTest } from './support/browser.mjs';

test("the browser's Back button and a reload ask before typed text is lost", async (t) => {
	const { page, goTo, press, see } = await openForTest(t);
	const note = page.getByRole('textbox', { name: 'Note' });
	// Playwright waits for a navigation, and a held one never ends.
	const attempt = (action) => page[action]({ timeout: 2000 }).catch(() => {});
	await goTo('/');
	await press('Log context');
	await note.fill('Slept badly');

	await attempt('goBack');
	await press('Keep');
	assert.equal(await note.inputValue(), 'Slept badly');

	const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
	await attempt('reload');
	await asked;
	assert.equal(await note.inputValue(), 'Slept badly');

	await press('Close');
	await press('Discard');
	await see('No readings yet');
});
