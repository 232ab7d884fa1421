import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { createLocalBilling } from '@/devices/billing/local';
import { createScreenApp, press, settle, show } from '@/test/screens';

const UNAVAILABLE = 'Store unavailable, try again later.';
const BUY_YEARLY = 'Subscribe for $39.99 a year';
const offline = () => ({ isOnline: jest.fn(async () => false) });

async function openPaywall(options) {
	const app = await createScreenApp(options);
	await show(app, '/settings');
	await press('See Premium');
	return app;
}

it('lists the four plans, and words the charge for the chosen one', async () => {
	await openPaywall();
	expect(screen.getAllByRole('radio', { name: /\$/ })).toHaveLength(4);
	expect(screen.getByText(/Sandbox: nothing is charged/)).toBeOnTheScreen();
	await press(/^Weekly/, 'radio');
	expect(screen.getByText(/Renews automatically at \$2\.99 a week/)).toBeOnTheScreen();
	await press(/^Lifetime/, 'radio');
	expect(screen.getByText('Buy for $99.99')).toBeOnTheScreen();
	expect(screen.queryByText(/Renews automatically/)).toBeNull();
});

it('acceptance 9: after a purchase and a reinstall, Restore turns premium back on', async () => {
	const { billing } = await openPaywall();
	await press(/^Monthly/, 'radio');
	await press('Subscribe for $7.99 a month');
	expect(screen).toHavePathname('/settings');
	expect(screen.getByText('Premium, monthly')).toBeOnTheScreen();
	screen.unmount();

	// The store is away at launch, or the refresh there would restore before anyone could tap.
	billing.setAvailable(false);
	const reinstalled = await createScreenApp({ billing });
	await show(reinstalled, '/settings');
	expect(screen.getByText('Free plan')).toBeOnTheScreen();
	billing.setAvailable(true);
	await press('Restore purchases');
	expect(screen.getByText('Premium, monthly')).toBeOnTheScreen();
	expect(reinstalled.settings.get().isPremium).toBe(true);
});

it('acceptance 11: in airplane mode the store is unavailable and measuring works', async () => {
	await openPaywall({ network: offline() });
	expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
	expect(screen.queryByText(BUY_YEARLY)).toBeNull();

	act(() => router.replace('/measure'));
	await settle();
	await press('Heart rate only');
	await settle(41_000);
	await settle();
	expect(screen.getByText('Save reading')).toBeOnTheScreen();
});

it('shows the plans on a retry once the store is back', async () => {
	const { billing } = await openPaywall({ billing: createLocalBilling({ available: false }) });
	billing.setAvailable(true);
	await press('Try again');
	expect(screen.getByText(BUY_YEARLY)).toBeOnTheScreen();
});

it('shows the message for a refused purchase, and nothing for a cancelled one', async () => {
	const { billing } = await openPaywall({ billing: createLocalBilling({ outcome: 'refused' }) });
	await press(BUY_YEARLY);
	expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
	billing.setOutcome('cancelled');
	await press(BUY_YEARLY);
	expect(screen.queryByText(UNAVAILABLE)).toBeNull();
	expect(screen).toHavePathname('/paywall');
});

it('says that a purchase is pending, and closes when it is approved', async () => {
	const { billing } = await openPaywall({ billing: createLocalBilling({ outcome: 'pending' }) });
	await press(BUY_YEARLY);
	expect(screen.getByText('Your purchase is pending')).toBeOnTheScreen();
	await act(() => billing.approvePending());
	await settle();
	expect(screen).toHavePathname('/settings');
	expect(screen.getByText('Premium, yearly')).toBeOnTheScreen();
});

it('says so when there is nothing to restore', async () => {
	await openPaywall();
	await press('Restore purchases');
	expect(screen.getByText('No purchases to restore')).toBeOnTheScreen();
});

it('keeps cached premium offline, and drops a lapsed plan on returning online', async () => {
	AppState.addEventListener.mockClear();
	const app = await createScreenApp({ settings: { isPremium: true }, network: offline() });
	await show(app, '/settings');
	expect(screen.queryByText('Free plan')).toBeNull();
	app.network.isOnline.mockResolvedValue(true);
	act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
	await settle();
	expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

it('sells a subscriber nothing more, and leads to the store to manage the plan', async () => {
	const manageUrl = 'https://store.example/subscriptions';
	const billing = { ...createLocalBilling({ owned: ['monthly', 'lifetime'] }), manageUrl };
	const app = await createScreenApp({ billing, settings: { isPremium: true } });
	await show(app, '/paywall');
	expect(screen.queryByText(BUY_YEARLY)).toBeNull();
	expect(screen.getByText(/monthly subscription still renews/)).toBeOnTheScreen();
	await press('Manage subscription');
	expect(app.links.open).toHaveBeenCalledWith(manageUrl);
});
