import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { load, ROOT } from '../scripts/node/load.mjs';
import { openForTest } from './support/browser.mjs';

const RECORDINGS = path.join(ROOT, '../shared/data/pulse');
const WHOLE_READING = { timeout: 120_000 };
const { simulatePulse } = await load('lib/pulse/simulate.js');

/** The first good 60 s phone recording, or a simulated pulse where there are none. */
function goodRecording() {
	if (!existsSync(RECORDINGS)) {
		const reference = { heartRateBpm: 65 };
		return { frames: simulatePulse({ ...reference, durationMs: 80_000 }).frames, reference };
	}
	return readdirSync(RECORDINGS)
		.sort()
		.map((name) => JSON.parse(readFileSync(path.join(RECORDINGS, name))))
		.find(({ set, expect }) => set === 'camera-60s' && expect === 'valid');
}

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const button = (page, name) => page.getByRole('button', { name }).first();
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function openWithCamera(t, cameraFrames) {
	const { page, goTo } = await openForTest(t, { onboarded: false, cameraFrames });
	await goTo('/');
	return page;
}

async function passOnboarding(page) {
	const step = button(page, /^(Next|Continue|Get started|I understand|Not now|Measure)$/);
	while ((await step.textContent()) !== 'Measure') await step.click();
}

async function startHrvReading(page) {
	await passOnboarding(page);
	await button(page, /^Measure$/).click();
	await button(page, /^HRV \+ heart rate/).click();
}

/** The whole number shown under `label` on the result. */
async function figure(page, label) {
	const text = await page.getByText(label, { exact: true }).last().locator('..').innerText();
	return Number(text.match(/\d+/)[0]);
}

test('a recording becomes a saved reading that survives a reload', async (t) => {
	const { frames, reference } = goodRecording();
	const page = await openWithCamera(t, frames);
	await startHrvReading(page);
	await button(page, 'Save reading').waitFor(WHOLE_READING);

	const heartRateBpm = await figure(page, 'Heart rate');
	const rmssdMs = await figure(page, 'HRV (RMSSD)');
	t.diagnostic(`${heartRateBpm} bpm against ${reference.heartRateBpm}, RMSSD ${rmssdMs} ms`);
	assert.ok(Math.abs(heartRateBpm - reference.heartRateBpm) <= 2, `read ${heartRateBpm} bpm`);

	await page.getByRole('checkbox', { name: 'Caffeine' }).click();
	await button(page, 'Save reading').click();
	await button(page, 'Add to log').waitFor();
	await page.goBack();

	async function expectReadingEverywhere() {
		await openTab(page, 'History');
		await button(page, new RegExp(`${rmssdMs}\\sms.*${heartRateBpm}\\sbpm.*Caffeine`)).click();
		await button(page, 'Delete reading').waitFor();
		assert.equal(await figure(page, 'HRV (RMSSD)'), rmssdMs);
		assert.equal(await figure(page, 'Heart rate'), heartRateBpm);
		await page.goBack();
		await openTab(page, 'Dashboard');
		await shown(page, `${rmssdMs} ms`).waitFor();
	}
	await expectReadingEverywhere();
	await page.reload();
	await expectReadingEverywhere();
});

test('acceptance 3: a moving finger is discarded and uses no quota', async (t) => {
	const { frames } = simulatePulse({ movingFinger: true, durationMs: 80_000 });
	const page = await openWithCamera(t, frames);
	await startHrvReading(page);
	await shown(page, 'Keep finger still and cover the lens.').waitFor(WHOLE_READING);

	await button(page, 'Cancel').click();
	assert.match(await button(page, /^HRV \+ heart rate/).innerText(), /3 of 3 left today/);
});
