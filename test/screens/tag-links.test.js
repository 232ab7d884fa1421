import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openTag } from '@/components/impact/open-tag';
import { addEntries, daysAgo } from '@/test/data';
import { createScreenApp, press, settle, show } from '@/test/screens';

const heading = (name) => screen.getByRole('heading', { name });

test.each(['%41 rye', 'R&D #2', 'C++ / 50%'])(
	'a double tap on the tag %s opens it, once',
	async (tag) => {
		const app = await createScreenApp({ premium: true });
		await addEntries(app, [{ date: daysAgo(1), tags: [tag] }]);
		await show(app, '/trends');

		const row = screen.getByText(tag);
		await act(() => [row, row].forEach((same) => fireEvent.press(same)));
		await settle();
		expect(heading(tag)).toBeOnTheScreen();
		await press('Back');
		expect(router.canDismiss()).toBe(false);
	}
);

test('Back leads from one tag to the tag that opened it', async () => {
	await show(await createScreenApp({ premium: true }), '/impact?tag=alcohol');
	act(() => openTag('travel', 90));
	await settle();
	expect(heading('Travel')).toBeOnTheScreen();
	await press('Back');
	expect(heading('Alcohol')).toBeOnTheScreen();
});
