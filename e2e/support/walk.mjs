import assert from 'node:assert/strict';
import { openForTest } from './browser.mjs';
import { inspect } from './inspect.mjs';
import { allowTextScaling } from './large-text.mjs';

const FAILURES = /This could not be loaded|This screen stopped working/;

/** Runs `steps` in a new browser, and fails on any fault of a screen, uncaught error or outside request. */
export async function walk(t, user, options, steps) {
	const browser = await openForTest(t, { reducedMotion: 'reduce', ...options });
	const { page } = browser;
	await allowTextScaling(page);
	const faults = [];

	/** Inspects the screen as it is now. */
	const look = async (name) => faults.push(...(await inspect(browser, `${user}-${name}`)));

	/** Inspects the screen once it shows `text` and has loaded, which it must do without a failure. */
	async function check(name, text) {
		await browser.see(text);
		const spinners = page.getByRole('progressbar', { name: /^(Loading|Opening)/ });
		await spinners.first().waitFor({ state: 'hidden' });
		const failures = await page.getByText(FAILURES).allTextContents();
		faults.push(...failures.map((failure) => `${user}-${name}: ${failure}`));
		await look(name);
	}

	await steps({
		...browser,
		look,
		check,
		openTab: (name) => browser.press(name, 'tab'),
		async visit(route, text) {
			await browser.goTo(route);
			await check(nameOf(route), text);
		},
	});
	assert.deepEqual(faults, []);
}

/** A route as part of a file name. */
export const nameOf = (route) => route.slice(1).replaceAll(/\W/g, '-') || 'dashboard';
