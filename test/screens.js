import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { act, cleanup, fireEvent, screen } from '@testing-library/react-native';
import { createLocalCamera } from '@/devices/camera/local';
import { openApp } from '@/hooks/open-app';
import { useToast } from '@/stores/toast';
import { createTestApp } from './app';

afterEach(async () => {
	cleanup();
	useToast.setState({ toast: null });
	jest.useRealTimers();
});

/** A test app with a local camera, for seeding before `show`. */
export const createScreenApp = (options) =>
	createTestApp({ camera: createLocalCamera(), ...options });

/** Lets `ms` of fake time pass, with all the reads and renders that it sets off. */
export async function settle(ms = 50) {
	for (let step = 0; step < 5; step += 1) await act(() => jest.advanceTimersByTimeAsync(ms / 5));
}

/** Starts the real routes on `app` at `url`, under fake timers. Returns expo-router's render result. */
export async function show(app, url = '/') {
	// The database stays open after the screens have gone, for the test to look into.
	openApp.mockResolvedValue({ ...app, db: { ...app.db, close: async () => {} } });
	const view = renderRouter('./app', { initialUrl: url });
	await settle();
	return view;
}

/** Presses the control with this accessible name (a string or a pattern). */
export async function press(name, role = 'button') {
	fireEvent.press(await screen.findByRole(role, { name }));
	await settle();
}

export async function type(label, text) {
	fireEvent.changeText(await screen.findByLabelText(label), text);
	await settle();
}

export async function goTo(url) {
	act(() => router.navigate(url));
	await settle();
}
