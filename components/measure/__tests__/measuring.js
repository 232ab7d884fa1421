// Opens Measure among the app's real routes, with a local camera and fake timers.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createLocalCamera } from '@/devices/camera/local';
import { createScreenApp, goTo, show } from '@/test/screens';

export const HRV = 'HRV + heart rate';
export const HEART_RATE = 'Heart rate only';

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(text) {
	fireEvent.press(screen.getByText(text));
	await pass(20);
}

export async function openMeasure({ camera, isPremium = false } = {}) {
	const awake = new Set();
	const app = await createScreenApp({
		now: '2026-03-10T07:00Z',
		premium: isPremium,
		camera: createLocalCamera(camera),
		links: { canOpenAppSettings: true, openAppSettings: jest.fn() },
		awake,
		keepAwake() {
			const hold = {};
			awake.add(hold);
			return () => awake.delete(hold);
		},
	});
	await show(app);
	await goTo('/measure');
	return app;
}

export const AGAIN = 'Save and measure again';
/** Plays a whole reading within one frame's time. */
const FAST = { speed: 3000, pulse: { heartRateBpm: 62, rmssdMs: 20 } };

export async function finish() {
	await pass(50);
	await pass(20);
	await pass(20);
}

export async function takeReading(kind, options) {
	const app = await openMeasure({ camera: FAST, ...options });
	await press(kind);
	await finish();
	return app;
}

export async function saveAndRepeat(times) {
	for (let count = 0; count < times; count += 1) {
		await press(AGAIN);
		await finish();
	}
}
