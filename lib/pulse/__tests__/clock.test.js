import { sampleStandardDeviation } from 'simple-statistics';
import { frameClock } from '../clock';
import { simulatePulse } from '../simulate';

const stamps = (options) => simulatePulse({ durationMs: 20000, ...options }).frames.timeMs;

test('puts callback timestamps back on the sensor clock, across dropped frames', () => {
	const trueMs = stamps({ droppedFrames: 0.02 });
	const clockMs = frameClock(stamps({ droppedFrames: 0.02, jitterMs: 25 }));
	expect(sampleStandardDeviation(trueMs.map((atMs, at) => clockMs[at] - atMs))).toBeLessThan(3.5);
});

test('leaves the timestamps of truly uneven frames alone', () => {
	const timeMs = stamps({ unevenFrames: 0.3, droppedFrames: 0.05 });
	expect([...frameClock(timeMs)]).toEqual(timeMs);
});
