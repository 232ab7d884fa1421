// The main job, as checks that take the folder of a fresh copy.
import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { load } from '../../scripts/node/load.mjs';
import { openForTest } from '../support/browser.mjs';
import { run, startApp } from './copies.mjs';

const { simulatePulse } = await load('lib/pulse/simulate.js');
const { exportXml, simulateExport, zipLikeIos } = await load('test/health-export.js');

const HEART_RATE_BPM = 65;
const ZONE = 'Europe/Paris';
const pulse = (durationMs) => simulatePulse({ heartRateBpm: HEART_RATE_BPM, durationMs }).frames;

function assertHeartRate(bpm) {
	assert.ok(Math.abs(bpm - HEART_RATE_BPM) <= 2, `read ${bpm} bpm`);
}

async function replay(folder, name, content) {
	writeFileSync(path.join(folder, '..', name), content);
	const command = ['npm', 'run', '--silent', 'replay', '--', `../${name}`];
	return JSON.parse((await run(folder, command, { TZ: ZONE })).stdout);
}

export async function checkReplay(folder) {
	const reading = await replay(folder, 'recording.json', JSON.stringify({ frames: pulse(60_000) }));
	assertHeartRate(reading.heartRateBpm);
	assert.ok(reading.rmssdMs > 0);

	const { records, expected } = simulateExport({ dayCount: 10, zone: ZONE });
	const zip = zipLikeIos({ 'apple_health_export/export.xml': exportXml(...records()) });
	const days = await replay(folder, 'export.zip', zip);
	assert.deepEqual(
		days.map(({ recoveryScore, band, ...measured }) => measured),
		expected
	);
	assert.ok(Number.isInteger(days.at(-1).recoveryScore));
}

export async function checkStart(t, folder) {
	const url = await startApp(t, folder);
	const { page, press } = await openForTest(t, { url, cameraFrames: pulse(50_000) });
	// The first request waits for the whole app to be bundled.
	await page.goto(url, { timeout: 600_000 });
	await press('Measure');
	await press(/^Heart rate only/);
	await press('Save reading');
	await page.getByRole('button', { name: 'Delete reading' }).waitFor();

	await page.goto(`${url}/history`);
	const row = await page.getByRole('button', { name: /\d\sbpm.*Camera/ }).innerText();
	assertHeartRate(Number(row.match(/(\d+)\sbpm/)[1]));
}
