import { readdirSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { createLocalHealthSource } from '@/devices/health/local';
import { createScreenApp, goTo, press, show } from '@/test/screens';

const FRESH = { disclaimerAccepted: false, onboarded: false };

async function acceptDisclaimer() {
	for (let card = 0; card < 3; card += 1) await press('Next');
	expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
	await press('I understand');
}

test('acceptance 1: a fresh install that declines health access', async () => {
	const app = await createScreenApp({
		settings: FRESH,
		health: createLocalHealthSource({ grants: false }),
	});
	await show(app);
	expect(screen.queryByText(/No readings yet/)).toBeNull();

	await acceptDisclaimer();
	await press('Continue');

	expect(app.health.calls.requestPermission).toBe(1);
	expect(screen.getByText('No readings yet. Take your first measurement.')).toBeOnTheScreen();
	expect(screen.getByText('Health data is not connected')).toBeOnTheScreen();

	await press('Open Settings');
	expect(screen.getByText(/: not connected$/)).toBeOnTheScreen();
});

test('"Not now" reaches the Dashboard without asking for access', async () => {
	const app = await createScreenApp({ settings: FRESH });
	await show(app);
	await acceptDisclaimer();
	await press('Not now');

	expect(app.health.calls.requestPermission).toBe(0);
	expect(screen.getByText('Health data is not connected')).toBeOnTheScreen();
});

test('a health store that cannot be asked does not hold up onboarding', async () => {
	const app = await createScreenApp({ settings: FRESH });
	app.health.availability = () => Promise.reject(new Error('the service is restarting'));
	await show(app);
	await acceptDisclaimer();
	expect(screen.getByText(/the service is restarting/)).toBeOnTheScreen();

	await press('Not now');
	expect(screen.getByText(/No readings yet/)).toBeOnTheScreen();
});

const GUARDED_URLS = readdirSync('app', { recursive: true })
	.filter((file) => file.endsWith('.jsx') && !/_layout|onboarding|privacy|terms/.test(file))
	.map((file) => `/${file.replace(/\(\w+\)\/|index|\.jsx|[[\]+]/g, '')}`);

test.each(GUARDED_URLS)('a link to %s does not get round the disclaimer', async (url) => {
	const app = await createScreenApp({ settings: FRESH });
	const view = await show(app, url);
	expect(view.getPathname()).toBe('/onboarding');

	await goTo(url);
	expect(view.getPathname()).toBe('/onboarding');
	expect(app.camera.sessions.opened).toBe(0);
});
