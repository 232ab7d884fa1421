import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { createScreenApp, press, settle, show } from '@/test/screens';

const FIRST_RUN = { disclaimerAccepted: false, onboarded: false };

it("Health Connect's link launches into the policy, even before onboarding", async () => {
	const policyLink = {
		subscribe(listener) {
			listener();
			return () => {};
		},
	};
	await show(await createScreenApp({ settings: FIRST_RUN, policyLink }), '/');
	await settle();
	expect(screen).toHavePathname('/privacy');
	expect(screen.getByText('Health data that the app reads')).toBeOnTheScreen();

	act(() => router.back());
	await settle();
	expect(screen).toHavePathname('/onboarding');
});

it('the link opens the policy over a running app', async () => {
	const policyLink = { subscribe: jest.fn(() => () => {}) };
	await show(await createScreenApp({ policyLink }), '/');
	act(() => policyLink.subscribe.mock.lastCall[0]());
	await settle();
	expect(screen).toHavePathname('/privacy');
});

it.each([
	['Terms of use', 'Restoring and refunds'],
	['Privacy policy', 'What leaves the device'],
])('the paywall links to the %s', async (link, heading) => {
	await show(await createScreenApp(), '/paywall');
	await press(link);
	expect(screen.getByText(heading)).toBeOnTheScreen();
});
