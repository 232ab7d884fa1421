// Walks the steps of a camera reading and of a guided series.
import { describe, test } from 'node:test';
import { load } from '../scripts/node/load.mjs';
import { allowStorageFaults, FULL_DISK } from './support/storage-faults.mjs';
import { walk } from './support/walk.mjs';

const { simulatePulse } = await load('lib/pulse/simulate.js');

const MINUTE_MS = 60_000;

describe('a walk through measuring', { concurrency: 2 }, () => {
	test('a reading runs, waits out a full disk and is saved', (t) =>
		walk(t, 'reading', { demoDays: 14 }, async (user) => {
			const { goTo, press, see, check, skipReading } = user;
			const setFault = await allowStorageFaults(user);
			await goTo('/measure?kind=hrv_hr');
			await check('live', /\d s left/);
			await skipReading();
			await check('result', 'Save reading');
			await setFault(FULL_DISK);
			await press('Save reading');
			await check('unsaved', 'out of storage');
			await press('Close');
			await check('discard', 'Discard this reading?');
			await press('Keep');
			await setFault(null);
			await press('Save reading');
			await see('Delete reading');

			await goTo('/measure?kind=hr_only');
			await skipReading();
			await press('Resting', 'radio');
			await check('heart-rate', 'your usual');
		}));

	test('a guided series runs on two days, and shows its trend', (t) =>
		walk(t, 'series', { premium: true, demoDays: 14 }, async (user) => {
			const { goTo, press, see, check, moveClock, skipReading } = user;

			async function takeSeries(atStep) {
				await press('Start');
				await skipReading();
				await atStep('wait', 'Measure early');
				await moveClock(30 * MINUTE_MS);
				await press('Start reading');
				await skipReading();
				await atStep('summary', 'Saved readings');
				await press('See your trend');
			}

			await goTo('/series?kind=coffee');
			await takeSeries(check);
			await moveClock(24 * 60 * MINUTE_MS);
			await press('Start a series');
			await takeSeries((_name, text) => see(text));
			await check('trend', 'Median of 2 series');
		}));

	test('a moving finger gets help, a warning and the hint', (t) => {
		const cameraFrames = simulatePulse({ movingFinger: true, durationMs: 50_000 }).frames;
		return walk(t, 'moving', { cameraFrames }, async ({ goTo, check }) => {
			await goTo('/measure?kind=hr_only');
			await check('searching', 'This camera has no torch');
			await check('hopeless', 'This reading can no longer pass');
			await check('discarded', 'Keep finger still and cover the lens.');
		});
	});

	test('a refused camera is explained', (t) => {
		const args = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream=deny'];
		return walk(t, 'refused', { args }, ({ visit }) =>
			visit('/measure?kind=hrv_hr', 'Camera access is off')
		);
	});
});
