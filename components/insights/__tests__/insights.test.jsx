import { act, screen } from 'expo-router/testing-library';
import { SHORT_DISCLAIMER } from '@/constants/disclaimer';
import { createLocalBilling } from '@/devices/billing/local';
import { fourBadDays } from '@/lib/impact/__tests__/make-days';
import { storeLifestyle } from '@/test/lifestyle';
import { createScreenApp, press, settle, show } from '@/test/screens';

async function showInsights(owned) {
	const app = await createScreenApp({ billing: createLocalBilling({ owned }) });
	await show(app, '/insights');
	await act(() => storeLifestyle(app, fourBadDays()));
	await settle();
	expect(screen.getByText(SHORT_DISCLAIMER)).toBeOnTheScreen();
}

test('a free user sees one insight and can dismiss it', async () => {
	await showInsights([]);
	await press(/^Dismiss/);
	expect(screen.getByText('All caught up')).toBeOnTheScreen();
	expect(screen.getByText('More with Premium')).toBeOnTheScreen();
});

test('premium sees them all, and a lifestyle one opens its habit', async () => {
	await showInsights(['yearly']);
	expect(screen.getAllByLabelText(/^Dismiss/)).toHaveLength(3);
	await press('See the evidence');
	expect(screen).toHavePathnameWithParams('/impact?tag=alcohol');
});
