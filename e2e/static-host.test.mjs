// The exported web build on a server that only hands out files.
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../scripts/node/load.mjs';
import { listRoutes } from '../scripts/node/route-pages.mjs';
import { openForTest } from './support/browser.mjs';
import { serve } from './support/serve.mjs';

test('every route has a page, and the server makes up no other', async (t) => {
	const { url, close } = await serve(path.join(ROOT, 'dist'));
	t.after(close);
	const read = async (route) => (await fetch(url + route)).text();
	const home = await read('/');
	assert.match(home, /<div id="root">/);
	for (const route of new Set([...listRoutes(), '/history', '/measure', '/404.html'])) {
		assert.equal(await read(route), home, `${route} has no page`);
	}
	assert.equal((await fetch(`${url}/no-such-screen`)).status, 404);
});

test('a link or a reload opens the same screen, with its parameters', async (t) => {
	const { page, goTo, press, see } = await openForTest(t, { premium: true, demoDays: 14 });
	await goTo('/history');
	await press(/RMSSD.*Camera/);
	await see('Delete reading');
	await page.reload();
	await press('Edit tags and note');
	await page.getByRole('textbox', { name: 'Note' }).fill('Cold hands');
	await press('Save');
	await see('Reading updated');
	await page.reload();
	await see('Cold hands');

	const tag = 'tea & 50% cocoa/milk';
	await goTo(`/impact?${new URLSearchParams({ tag })}`);
	await see(tag);
	await press('Back');
	await see('Recovery Score');
});
