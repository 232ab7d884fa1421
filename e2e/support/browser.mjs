import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { ROOT } from '../../scripts/node/load.mjs';
import { serve } from './serve.mjs';
import { fakeCameraArgs, writeVideo } from './video.mjs';

const QUIET = ['--disable-quic', '--disable-background-networking', '--disable-component-update'];
/** Longer than the search for a pulse and the longest reading together. */
const WHOLE_READING_MS = 72_000;

function findChromium() {
	const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
		['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name))
	);
	const found = process.env.CHROMIUM ?? onPath.find(existsSync);
	if (!found) throw new Error('Install Chromium, or set CHROMIUM to its path.');
	return found;
}

/** A zone in which it is now about `hour` o'clock, so that a test can take a morning reading. */
function zoneAtHour(hour) {
	const east = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
	return `Etc/GMT${east > 0 ? '-' : '+'}${Math.abs(east)}`;
}

function storeFirstSettings({ settings, premium }) {
	if (!location.protocol.startsWith('http') || localStorage.getItem('settings')) return;
	localStorage.setItem('settings', JSON.stringify({ ...settings, isPremium: premium }));
	if (premium)
		localStorage.setItem(
			'sandbox-store-purchases',
			JSON.stringify([
				{ productId: 'premium_yearly', token: 'test', state: 'purchased', needsFinish: false },
			])
		);
}

function moveClockInPage(aheadMs) {
	const { now } = Date;
	Date.now = () => now() + aheadMs;
}

/**
 * Opens the web build (dist/, or the app at `url`) in a phone-sized Chromium with a new profile.
 * `errors` collects uncaught errors and `foreignRequests` every request to another origin.
 * @param {object} options `demoDays` opens the demo; `onboarded: false` gives a fresh install;
 *   `cameraFrames` is a recording for the camera to play.
 */
export async function openBrowser({
	url = process.env.APP_URL,
	onboarded = true,
	premium = false,
	demoDays = null,
	width = 390,
	height = 844,
	timezoneId = zoneAtHour(8),
	cameraFrames = null,
	args = [],
	...contextOptions
} = {}) {
	const server = url ? { url, close() {} } : await serve(path.join(ROOT, 'dist'));
	const profile = mkdtempSync(path.join(tmpdir(), 'hrv-profile-'));
	const video = path.join(profile, 'finger.y4m');
	if (cameraFrames) await writeVideo(video, cameraFrames);
	const context = await chromium.launchPersistentContext(profile, {
		executablePath: findChromium(),
		args: [...QUIET, ...(cameraFrames ? fakeCameraArgs(video) : []), ...args],
		viewport: { width, height },
		timezoneId,
		...contextOptions,
	});
	context.setDefaultTimeout(60_000);
	await context.addInitScript(storeFirstSettings, {
		settings: { disclaimerAccepted: onboarded, onboarded, demoDays },
		premium,
	});

	const [page] = context.pages();
	const errors = [];
	const foreignRequests = [];
	page.on('pageerror', (error) => errors.push(error.message));
	context.on('request', (request) => {
		const { origin, protocol } = new URL(request.url());
		if (protocol !== 'data:' && origin !== server.url) foreignRequests.push(request.url());
	});

	return {
		page,
		context,
		errors,
		foreignRequests,
		url: server.url,
		goTo: (route) => page.goto(server.url + route),
		/** Presses the visible control with this exact name, or one that matches a pattern. */
		press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).first().click(),
		/** Waits for visible text. */
		see: (text, options) => page.getByText(text).filter({ visible: true }).first().waitFor(options),
		/** Moves the page's clock ahead, until the next page load. */
		moveClock: (aheadMs) => page.evaluate(moveClockInPage, aheadMs),
		/** Waits for a reading's countdown, then makes the demo's camera send all its frames at once. */
		async skipReading() {
			await page.getByRole('timer').filter({ hasText: 's left' }).waitFor();
			await page.evaluate(moveClockInPage, WHOLE_READING_MS);
		},
		screenshot: (name) => page.screenshot({ path: path.join(ROOT, 'e2e/output', `${name}.png`) }),
		async close() {
			await context.close();
			server.close();
			rmSync(profile, { recursive: true, force: true });
		},
	};
}

/** `openBrowser` until the test `t` ends, which an uncaught error or a foreign request then fails. */
export async function openForTest(t, options) {
	const browser = await openBrowser(options);
	t.after(async () => {
		await browser.close();
		const { errors, foreignRequests } = browser;
		assert.deepEqual({ errors, foreignRequests }, { errors: [], foreignRequests: [] });
	});
	return browser;
}
