import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { ROOT } from '../../scripts/node/load.mjs';

const DIST = path.join(ROOT, 'dist');
const TYPES = {
	'.css': 'text/css',
	'.html': 'text/html',
	'.js': 'text/javascript',
	'.wasm': 'application/wasm',
};

function serveBuild(request, response) {
	const wanted = path.join(DIST, new URL(request.url, 'http://localhost').pathname);
	const file = path.extname(wanted) && existsSync(wanted) ? wanted : path.join(DIST, 'index.html');
	response.setHeader('content-type', TYPES[path.extname(file)] ?? 'application/octet-stream');
	response.end(readFileSync(file));
}

/** The sync screen of the web build (`npm run build:web`), in Paris, until test `t` ends. */
export async function openSyncPage(t, settings) {
	const server = createServer(serveBuild).listen(0, '127.0.0.1');
	t.after(() => server.close());
	await once(server, 'listening');
	const browser = await chromium.launch({
		executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
	});
	t.after(() => browser.close());
	const page = await browser.newPage({
		viewport: { width: 390, height: 844 },
		timezoneId: 'Europe/Paris',
	});
	const stored = JSON.stringify({ disclaimerAccepted: true, onboarded: true, ...settings });
	await page.addInitScript((text) => (localStorage.settings ??= text), stored);
	await page.goto(`http://127.0.0.1:${server.address().port}/sync`);
	return page;
}
