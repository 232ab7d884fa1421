// The checks that every screen must pass: it loads, fits the phone and satisfies axe-core.
import axe from 'axe-core';

/** The narrow phone is tall so that its screenshot shows the whole of a scrolling screen. */
const VIEWPORTS = [
	{ width: 320, height: 2000 },
	{ width: 390, height: 844 },
];
const FAILURES = /This could not be loaded|This screen stopped working/;

/** A scroll view clips what sticks out of its side, so the page's own width would not show it. */
async function findOverflow() {
	for (let frame = 0; frame < 6; frame += 1) await new Promise(requestAnimationFrame);
	return [...document.querySelectorAll('#root *')]
		.filter((element) => {
			if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
				return false;
			if (element.closest('#root [aria-hidden=true]:has([role=heading])')) return false;
			const { left, right, width } = element.getBoundingClientRect();
			const isCutText =
				element.matches('[dir=auto]') &&
				element.clientWidth > 0 &&
				element.scrollWidth > element.clientWidth + 1 &&
				getComputedStyle(element).textOverflow !== 'ellipsis';
			return isCutText || (width > 0 && (left < -1 || right > innerWidth + 1));
		})
		.slice(0, 3)
		.map((element) => `<${element.localName}> ${element.textContent.slice(0, 60)}`);
}

async function findViolations() {
	const { violations } = await window.axe.run({ resultTypes: ['violations'] });
	return violations
		.filter(({ impact }) => ['serious', 'critical'].includes(impact))
		.map(({ id, nodes }) => `${id} in ${nodes[0].html.slice(0, 200)}: ${nodes[0].failureSummary}`);
}

/** Waits for the screen in view to load, saves its screenshots as `name` and lists its faults. */
export async function inspect({ page, screenshot }, name) {
	const spinners = page.getByRole('progressbar', { name: /^(Loading|Opening)/ });
	await spinners.first().waitFor({ state: 'hidden' });
	const faults = await page.getByText(FAILURES).allTextContents();
	for (const viewport of VIEWPORTS) {
		await page.setViewportSize(viewport);
		const overflow = await page.evaluate(findOverflow);
		faults.push(...overflow.map((element) => `overflows at ${viewport.width}: ${element}`));
		await screenshot(`walk/${viewport.width}-${name}`);
	}
	if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
	faults.push(...(await page.evaluate(findViolations)));
	return faults.map((fault) => `${name}: ${fault}`);
}
