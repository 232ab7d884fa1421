// The checks that every screen must pass: it fits the phone and satisfies axe-core.
import axe from 'axe-core';
import { scaleText } from './large-text.mjs';
import { findLayoutFaults } from './layout-faults.mjs';

/**
 * The narrow phones are tall so that their screenshots show much of a scrolling screen. At 1.3 times
 * on the wider phone, rows are as tight as they get before they stack.
 */
const PHONES = [
	{ width: 320, height: 2000, fontScale: 2 },
	{ width: 320, height: 2000, fontScale: 1 },
	{ width: 390, height: 844, fontScale: 1.3 },
	{ width: 390, height: 844, fontScale: 1 },
];

async function findViolations() {
	const { violations } = await window.axe.run({ resultTypes: ['violations'] });
	return violations
		.filter(({ impact }) => ['serious', 'critical'].includes(impact))
		.map(({ id, nodes }) => `${id} in ${nodes[0].html.slice(0, 200)}: ${nodes[0].failureSummary}`);
}

/** Saves screenshots of the screen in view as `name` in e2e/output/walk, and lists its faults. */
export async function inspect({ page, screenshot }, name) {
	const faults = [];
	for (const { fontScale, ...viewport } of PHONES) {
		const phone = `${viewport.width}x${fontScale}`;
		await page.setViewportSize(viewport);
		await scaleText(page, fontScale);
		const misfits = await page.evaluate(findLayoutFaults);
		faults.push(...misfits.map((misfit) => `at ${phone}, ${misfit}`));
		await screenshot(`walk/${phone}-${name}`);
	}
	if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
	faults.push(...(await page.evaluate(findViolations)));
	return faults.map((fault) => `${name}: ${fault}`);
}
