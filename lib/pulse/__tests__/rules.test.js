import { judgeIntervals, summarizeIntervals } from '../rules';

function beatsFrom(intervalsMs, unsound = []) {
	const timesMs = intervalsMs.reduce((times, length) => [...times, times.at(-1) + length], [0]);
	return timesMs.map((timeMs, index) => ({ timeMs, isSound: !unsound.includes(index) }));
}
const verdicts = (...given) => judgeIntervals(beatsFrom(...given)).map((each) => each.isAccepted);
const summarize = (beats) => summarizeIntervals(judgeIntervals(beats));

test('accepts intervals from 300 to 2000 ms', () => {
	expect(verdicts([299, 300])).toEqual([false, true]);
	expect(verdicts([2000, 2001])).toEqual([true, false]);
});

test('compares each interval with the one before it, accepted or not', () => {
	expect(verdicts([1000, 1200, 959, 950])).toEqual([true, true, false, true]);
});

test('rejects both intervals that touch an unsound beat', () => {
	expect(verdicts([800, 800, 800, 800], [2])).toEqual([true, false, false, true]);
});

test('gives the figures of a worked example', () => {
	expect(summarize(beatsFrom([800, 830, 790, 1500]))).toEqual({
		heartRateBpm: expect.closeTo(74.38, 2),
		rmssdMs: expect.closeTo(35.36, 2),
		sdnnMs: expect.closeTo(20.82, 2),
		rrIntervalsMs: [800, 830, 790],
		rrTimesMs: [800, 1630, 2420],
		qualityScore: 0.75,
	});
});

test('a beat dropped from a slow ramp leaves RMSSD unchanged (ryanbr/noop#204)', () => {
	const beats = beatsFrom(Array.from({ length: 50 }, (_, index) => 700 + 5 * index));
	expect(summarize(beats.filter((_, index) => index !== 25)).rmssdMs).toBeCloseTo(5);
});
