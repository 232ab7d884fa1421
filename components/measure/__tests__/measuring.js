// Opens Measure among the app's real routes, with a local camera and fake timers.
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { listReadings } from '@/db/measurements';
import { openDatabase } from '@/db/open';
import { createLocalCamera } from '@/devices/camera/local';
import { FIRST_DAY, LAST_DAY } from '@/lib/days';
import { createApp } from '@/services/create-app';
import { openSettings } from '@/stores/settings';

let mockApp;
jest.mock('@/hooks/open-app', () => ({ openApp: async () => mockApp }));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

export const HRV = 'HRV + heart rate';
export const HEART_RATE = 'Heart rate only';

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(text) {
	fireEvent.press(screen.getByText(text));
	await pass(20);
}

export async function openMeasure({ camera, isPremium = false } = {}) {
	const settings = await openSettings({ getItem: async () => null, setItem: async () => {} });
	await settings.update({ disclaimerAccepted: true, onboarded: true, isPremium });
	let ids = 0;
	const awake = new Set();
	mockApp = createApp({
		db: await openDatabase('test'),
		settings,
		clock: { now: () => Date.now(), offsetMinutesAt: () => 0 },
		newId: () => `id-${(ids += 1)}`,
		camera: createLocalCamera(camera),
		haptics: { success: jest.fn(), warning: jest.fn() },
		links: { canOpenAppSettings: true, openAppSettings: jest.fn() },
		health: require('@/devices/health/index.js').health,
		awake,
		keepAwake() {
			const hold = {};
			awake.add(hold);
			return () => awake.delete(hold);
		},
	});
	renderRouter('./app');
	jest.setSystemTime(Date.parse('2026-03-10T07:00Z'));
	await pass(20);
	act(() => router.push('/measure'));
	await pass(20);
	return mockApp;
}

export const savedReadings = (app) => app.db.read((sql) => listReadings(sql, FIRST_DAY, LAST_DAY));

export const AGAIN = 'Save and measure again';
/** Plays a whole reading within one frame's time. */
export const FAST = { speed: 3000, pulse: { heartRateBpm: 62, rmssdMs: 20 } };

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
