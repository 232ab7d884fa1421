import assert from 'node:assert/strict';
import test from 'node:test';
import { openForTest } from './support/browser.mjs';

/** The day headings in view, each with its distance from the top of the screen. */
const headingsInView = (list) =>
	list.getByRole('heading').evaluateAll((headings) =>
		headings
			.map((heading) => [heading.textContent, Math.round(heading.getBoundingClientRect().top)])
			.filter(([, top]) => top > 0 && top < window.innerHeight)
			.sort((a, b) => a[1] - b[1])
	);

/** Scrolls by `step` pixels at a time, waiting at each stop until the days there are drawn. */
const scroll = (list, step, times) =>
	list.evaluate(
		async (element, plan) => {
			const frame = () => new Promise(window.requestAnimationFrame);
			const isDrawn = () => !element.querySelector('[data-testid=unread-day]');
			for (let done = 0; done < plan.times; done += 1) {
				element.scrollTop += plan.step;
				do await frame().then(frame).then(frame);
				while (!isDrawn());
			}
		},
		{ step, times }
	);

test('History keeps its place, over days that it has forgotten and under another screen', async (t) => {
	const { page, goTo, press, see } = await openForTest(t, { premium: true, demoDays: 60 });
	await goTo('/settings');
	await see('Last sync: Today');
	await press('History', 'tab');
	const list = page.getByTestId('history-list');

	await scroll(list, 400, 20);
	const place = await headingsInView(list);
	assert.ok(place.length > 0);
	await scroll(list, 400, 30);
	await page.waitForTimeout(2500);
	await scroll(list, -400, 30);
	assert.deepEqual(await headingsInView(list), place);

	await press('Log context');
	await see('Sleep hours');
	await press('Close');
	await scroll(list, 0, 1);
	assert.deepEqual(await headingsInView(list), place);
});

test('the keyboard does not reach a tab that is out of view', async (t) => {
	const { page, goTo, press, see } = await openForTest(t);
	await goTo('/');
	await see('No readings yet');
	await press('History', 'tab');
	await see('Nothing here yet');
	for (let presses = 0; presses < 20; presses += 1) {
		await page.keyboard.press('Tab');
		assert.equal(await page.locator('[aria-hidden=true] :focus').count(), 0);
	}
});
