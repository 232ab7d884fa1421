import { AppState } from 'react-native';
import { simulatePulse } from '@/lib/pulse/simulate';
import { FAST, HEART_RATE, press, saveAndRepeat, savedReadings, takeReading } from './measuring';

jest.setTimeout(600_000);

it('saves 200 heart-rate readings for premium, leaving no session or listener open', async () => {
	const { frames } = simulatePulse({ durationMs: 41_000, fps: 15 });
	const app = await takeReading(HEART_RATE, { isPremium: true, camera: { ...FAST, frames } });
	const openListeners = () =>
		AppState.addEventListener.mock.results.filter(({ value }) => !value.remove.mock.calls.length);
	const listenersAtFirst = openListeners().length;

	await saveAndRepeat(199);
	expect(openListeners()).toHaveLength(listenersAtFirst);
	await press('Save reading');

	expect(await savedReadings(app)).toHaveLength(200);
	expect(app.camera.sessions).toMatchObject({ opened: 200, open: 0 });
	expect(app.awake.size).toBe(0);
});
