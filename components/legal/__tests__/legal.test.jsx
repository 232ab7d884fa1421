import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { install, pass, press } from '@/components/paywall/__tests__/billing-screens';

const FIRST_RUN = { disclaimerAccepted: false, onboarded: false };

it("Health Connect's link launches into the policy, even before onboarding", async () => {
	const policyLink = {
		subscribe(listener) {
			listener();
			return () => {};
		},
	};
	await install('/', { settings: FIRST_RUN, policyLink });
	await pass();
	expect(screen).toHavePathname('/privacy');
	expect(screen.getByText('Health data that the app reads')).toBeOnTheScreen();

	act(() => router.back());
	await pass();
	expect(screen).toHavePathname('/onboarding');
});

it('the link opens the policy over a running app', async () => {
	const policyLink = { subscribe: jest.fn(() => () => {}) };
	await install('/', { policyLink });
	act(() => policyLink.subscribe.mock.lastCall[0]());
	await pass();
	expect(screen).toHavePathname('/privacy');
});

it.each([
	['Terms of use', 'Restoring and refunds'],
	['Privacy policy', 'What leaves the device'],
])('the paywall links to the %s', async (link, heading) => {
	await install('/paywall');
	await press(link);
	expect(screen.getByText(heading)).toBeOnTheScreen();
});
