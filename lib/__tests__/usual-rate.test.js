import { compareWithUsual } from '../usual-rate';

const resting = (heartRateBpm) => ({ heartRateBpm, situation: 'resting' });
const EARLIER = [58, 60, 61.6, 63, 140];

it.each([
	[68.2, '6 above your usual resting reading (62 bpm).'],
	[59, '3 below your usual resting reading (62 bpm).'],
	[62.4, 'The same as your usual resting reading (62 bpm).'],
])('sets %d beside the median, which one odd reading does not move', (bpm, sentence) => {
	expect(compareWithUsual(resting(bpm), EARLIER)).toBe(sentence);
});

it('shows progress until there are five earlier readings', () => {
	expect(
		compareWithUsual({ heartRateBpm: 120, situation: 'after_exercise' }, EARLIER.slice(1))
	).toBe('5 of the 5 readings needed to learn your usual after-exercise rate.');
});
