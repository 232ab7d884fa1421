import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { simulatePulse } from '@/lib/pulse/simulate';
import { readAllowances } from '@/services/tier';
import { allReadings } from '@/test/data';
import { HEART_RATE, HRV, openMeasure, pass, press } from './measuring';

const HINT = 'Keep finger still and cover the lens.';

function expectReleased(app) {
	expect(app.camera.sessions.open).toBe(0);
	expect(app.awake.size).toBe(0);
}

it('shows placement help, then the countdown with the live rate, and locks the camera', async () => {
	const app = await openMeasure({ camera: { pulse: { heartRateBpm: 72, rmssdMs: 5 } } });
	await press(HEART_RATE);
	expect(screen.getByText('Cover the lens beside the torch')).toBeOnTheScreen();
	expect(app.camera.sessions).toEqual({ opened: 1, open: 1, isLocked: false });

	await pass(12_000);
	expect(screen.getByText(/^2\d s left$/)).toBeOnTheScreen();
	expect(screen.getByText('72')).toBeOnTheScreen();
	expect(screen.getByText('Signal: Good')).toBeOnTheScreen();
	expect(app.camera.sessions).toEqual({ opened: 1, open: 1, isLocked: true });
	expect(app.awake.size).toBe(1);

	await pass(28_000);
	await pass(20);
	expect(screen.getByText('Result')).toBeOnTheScreen();
	expect(app.haptics.success).toHaveBeenCalledTimes(1);
	expectReleased(app);
});

it('acceptance 3: a moving finger is discarded with the hint and uses no quota', async () => {
	const app = await openMeasure({ camera: { pulse: { movingFinger: true } } });
	await press(HRV);
	await pass(58_000);
	expect(screen.getByText(/s left$/)).toBeOnTheScreen();
	await pass(13_000);
	await pass(20);

	expect(screen.getByText(HINT)).toBeOnTheScreen();
	expect((await readAllowances(app)).hrv_hr).toBe(3);
	expect(await allReadings(app)).toEqual([]);
	expectReleased(app);
});

it('names the problem, and offers to start again once the reading cannot pass', async () => {
	const app = await openMeasure({ camera: { pulse: { brightness: 0.02 } } });
	await press(HRV);
	await pass(65_000);
	expect(screen.getByText(/^Too dark/)).toBeOnTheScreen();
	expect(screen.getByText('This reading can no longer pass')).toBeOnTheScreen();

	app.camera.set({ pulse: {} });
	await press('Start again');
	expect(app.camera.sessions).toEqual({ opened: 2, open: 1, isLocked: false });
	await pass(71_000);
	await pass(20);
	expect(screen.getByText('Result')).toBeOnTheScreen();
});

it('explains a denied camera, links to Settings and goes on once allowed', async () => {
	const app = await openMeasure({ camera: { denied: true } });
	await press(HRV);
	expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
	await press('Open Settings');
	expect(app.links.openAppSettings).toHaveBeenCalledTimes(1);
	expect(app.camera.sessions.opened).toBe(0);

	app.camera.set({ denied: false });
	await press('Try again');
	expect(app.camera.sessions.open).toBe(1);
});

it.each([
	['camera_missing', /^No camera was found/],
	['camera_no_torch', /^This device has no torch/],
])('says so on %s', async (failure, message) => {
	await openMeasure({ camera: { failure } });
	await press(HRV);
	expect(screen.getByText(message)).toBeOnTheScreen();
});

it.each([
	['never sends a frame', { timeMs: [] }, 10_000],
	['falls silent', simulatePulse({ durationMs: 15_000 }).frames, 19_000],
])('gives up on a camera that %s', async (_, frames, waitMs) => {
	const app = await openMeasure({ camera: { frames } });
	await press(HRV);
	await pass(waitMs + 100);
	expect(screen.getByText(/stopped sending pictures/)).toBeOnTheScreen();
	expectReleased(app);
});

function changeAppState(state) {
	AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}

it.each([
	['Cancel', () => fireEvent.press(screen.getByText('Cancel'))],
	['Close', () => fireEvent.press(screen.getByLabelText('Close'))],
	['a camera error', (app) => app.camera.fail('camera_in_use')],
	['a call', () => changeAppState('inactive')],
	['the background', () => changeAppState('background')],
	['another screen', () => router.push('/paywall')],
])('releases the camera and uses no quota on %s', async (_, leave) => {
	const app = await openMeasure();
	await press(HEART_RATE);
	await pass(8000);
	expect(app.camera.sessions.open).toBe(1);

	await act(async () => leave(app));
	await pass(20);
	expectReleased(app);
	await pass(40_000);
	expect(app.camera.sessions.opened).toBe(1);
	expect((await readAllowances(app)).hr_only).toBe(3);
});
