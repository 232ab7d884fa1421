import { screen } from '@testing-library/react-native';
import { createScreenApp, show } from '../screens';

test.each([
	['/day', '/history'],
	['/impact', '/trends'],
	['/no/such/screen', '/'],
])('the link %s leads to %s', async (link, route) => {
	await show(await createScreenApp(), link);
	expect(screen).toHavePathnameWithParams(route);
});

test('a link to a reading that names none says so', async () => {
	await show(await createScreenApp(), '/reading');
	expect(await screen.findByText(/no longer exists/)).toBeTruthy();
});
