import { screen } from 'expo-router/testing-library';
import { STORE_UNAVAILABLE } from '@/constants/plans';
import { createLocalBilling } from '@/devices/billing/local';
import { createScreenApp, press, show } from '@/test/screens';

it('drops the failure of an earlier restore once a plan is bought', async () => {
	const billing = createLocalBilling({ available: false });
	await show(await createScreenApp({ billing }), '/settings');
	await press('Restore purchases');
	expect(screen.getByText(STORE_UNAVAILABLE)).toBeOnTheScreen();

	billing.setAvailable(true);
	await press('See Premium');
	await press(/^Subscribe/);
	expect(screen.getByText('Premium, yearly')).toBeOnTheScreen();
	expect(screen.queryByText(STORE_UNAVAILABLE)).toBeNull();
});
