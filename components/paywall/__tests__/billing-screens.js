// Starts the app's real routes over the sandbox store, with fake timers.
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { openDatabase } from '@/db/open';
import { createLocalBilling } from '@/devices/billing/local';
import { createLocalCamera } from '@/devices/camera/local';
import { createLocalHealthSource } from '@/devices/health/local';
import { createLocalReminders } from '@/devices/reminders/local';
import { createLocalSharing } from '@/devices/sharing/local';
import { createApp } from '@/services/create-app';
import { openSettings } from '@/stores/settings';

let mockApp;
jest.mock('@/hooks/open-app', () => ({ openApp: async () => mockApp }));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

export const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(text) {
	fireEvent.press(screen.getByText(text));
	await pass();
	await pass();
}

/** A fresh install at `url`. Pass the `billing` of an earlier one to keep its store account. */
export async function install(url, { settings: changes, isOnline = true, ...devices } = {}) {
	const settings = await openSettings({ getItem: async () => null, setItem: async () => {} });
	await settings.update({ disclaimerAccepted: true, onboarded: true, ...changes });
	let ids = 0;
	mockApp = createApp({
		db: await openDatabase(':memory:'),
		settings,
		clock: { now: () => Date.now(), offsetMinutesAt: () => 0 },
		newId: () => `id-${(ids += 1)}`,
		billing: createLocalBilling(),
		camera: createLocalCamera(),
		health: createLocalHealthSource(),
		reminders: createLocalReminders(),
		sharing: createLocalSharing(),
		haptics: { success() {}, warning() {} },
		keepAwake: () => () => {},
		links: { open: jest.fn(async () => {}) },
		network: { isOnline: jest.fn(async () => isOnline) },
		policyLink: { subscribe: () => () => {} },
		...devices,
	});
	renderRouter('./app', { initialUrl: url });
	await pass();
	await pass();
	return mockApp;
}
