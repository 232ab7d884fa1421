import { fireEvent, screen } from '@testing-library/react-native';
import { addReading, daysAgo } from '@/test/data';
import { createScreenApp, settle, show } from '@/test/screens';

test.each([true, false])('Trends opens whole and up to date (premium: %s)', async (premium) => {
	const app = await createScreenApp({ premium });
	await addReading(app, { date: daysAgo(1), rmssdMs: 40 });
	await show(app);
	await Promise.all([addReading(app, { rmssdMs: 60 }), settle()]);

	fireEvent.press(screen.getByLabelText('Trends'));
	expect(screen.getByText(/from 40 to 60, on 2 days/)).toBeOnTheScreen();
	expect(screen.getByText('No habits logged in this period')).toBeOnTheScreen();
	await settle();
});
