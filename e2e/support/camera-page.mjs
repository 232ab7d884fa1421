// Opens the web build in a Chromium whose camera plays a recording.
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { ROOT } from '../../scripts/node/load.mjs';
import { fakeCameraArgs, writeVideo } from './video.mjs';

const TYPES = {
	'.css': 'text/css',
	'.html': 'text/html',
	'.js': 'text/javascript',
	'.wasm': 'application/wasm',
};

function serveBuild() {
	const server = createServer(async (request, response) => {
		const asked = path.join(ROOT, 'dist', new URL(request.url, 'http://localhost').pathname);
		const isFile = path.extname(asked) !== '' && existsSync(asked);
		const file = isFile ? asked : path.join(ROOT, 'dist/index.html');
		response.setHeader('content-type', TYPES[path.extname(file)] ?? 'application/octet-stream');
		response.end(await readFile(file));
	});
	return new Promise((resolve) => server.listen(0, '127.0.0.1', () => resolve(server)));
}

/** A phone-sized page on a fresh install, closed when the test `t` ends. */
export async function openWithCamera(t, frames) {
	const folder = await mkdtemp(path.join(tmpdir(), 'pulse-video-'));
	const video = path.join(folder, 'finger.y4m');
	await writeVideo(video, frames);
	const server = await serveBuild();
	t.after(() => server.close());
	const browser = await chromium.launch({
		executablePath: '/usr/bin/chromium',
		args: fakeCameraArgs(video),
	});
	t.after(() => browser.close().then(() => rm(folder, { recursive: true })));

	const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
	await page.goto(`http://127.0.0.1:${server.address().port}/`);
	return page;
}
