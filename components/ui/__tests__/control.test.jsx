import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import Control from '../control';

const isSpinning = () => screen.UNSAFE_queryByType(ActivityIndicator) !== null;
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => jest.useFakeTimers());

test('a busy control takes no press from the first moment', () => {
	const onPress = jest.fn();
	render(<Control label="Save" busy onPress={onPress} />);
	fireEvent.press(screen.getByRole('button', { busy: true }));
	expect(onPress).not.toHaveBeenCalled();
});

test('only work that lasts gets a spinner, each time anew', () => {
	render(<Control label="Save" />);
	for (let round = 0; round < 2; round += 1) {
		screen.rerender(<Control label="Save" busy />);
		wait(100);
		expect(isSpinning()).toBe(false);
		wait(200);
		expect(isSpinning()).toBe(true);
		screen.rerender(<Control label="Save" />);
		expect(isSpinning()).toBe(false);
	}
});
