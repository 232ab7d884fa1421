import { act, fireEvent, screen } from 'expo-router/testing-library';
import { install, pass, press } from '@/components/paywall/__tests__/billing-screens';
import { SHORT_DISCLAIMER } from '@/constants/disclaimer';
import { createLocalBilling } from '@/devices/billing/local';
import { fourBadDays } from '@/lib/impact/__tests__/make-days';
import { storeLifestyle } from '@/test/lifestyle';

async function showInsights(owned) {
	const app = await install('/insights', { billing: createLocalBilling({ owned }) });
	await act(() => storeLifestyle(app, fourBadDays()));
	await pass();
	expect(screen.getByText(SHORT_DISCLAIMER)).toBeOnTheScreen();
}

test('a free user sees one insight and can dismiss it', async () => {
	await showInsights([]);
	fireEvent.press(screen.getByLabelText(/^Dismiss/));
	await pass();
	await pass();
	expect(screen.getByText('All caught up')).toBeOnTheScreen();
	expect(screen.getByText('More with Premium')).toBeOnTheScreen();
});

test('premium sees them all, and a lifestyle one opens its habit', async () => {
	await showInsights(['yearly']);
	expect(screen.getAllByLabelText(/^Dismiss/)).toHaveLength(3);
	await press('See the evidence');
	expect(screen).toHavePathname('/impact/alcohol');
});
