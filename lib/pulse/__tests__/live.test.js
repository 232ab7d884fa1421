import fc from 'fast-check';
import { mean } from 'simple-statistics';
import { analyzePulse, READING_MS } from '..';
import { spanMs } from '../frames';
import { createLiveReading } from '../live';
import { frameList, simulatePulse } from '../simulate';

const finger = (options) => frameList(simulatePulse({ durationMs: 41000, ...options }).frames);
const inRoom = (frame) => ({ ...frame, red: 125, green: 118, blue: 105 });

/** Feeds `frames` to a new reading, and keeps what it showed after each. */
function play(frames, kind = 'hr_only') {
	const reading = createLiveReading(kind);
	const shown = frames.map((frame) => {
		const point = reading.push(frame);
		return { timeMs: frame.timeMs, point, ...reading.status() };
	});
	return {
		shown,
		counted: reading.frames(),
		at: (timeMs) => shown.find((status) => status.timeMs >= timeMs),
		first: (isMatch) => shown.find(isMatch),
		result: analyzePulse(reading.frames(), kind),
	};
}
const isMeasuring = (status) => status.phase === 'measuring';

test.each([42, 70, 180])('finds a pulse of %d bpm and counts down in full', (heartRateBpm) => {
	const { shown, counted, first, result } = play(finger({ heartRateBpm, rmssdMs: 12 }));
	const start = first(isMeasuring);
	expect(start.timeMs).toBeLessThan(8000);
	expect(first((status) => status.fingerSettled).timeMs).toBeLessThan(start.timeMs);
	expect(counted.timeMs[0]).toBe(start.timeMs);
	expect(spanMs(counted) - READING_MS.hr_only).toBeGreaterThanOrEqual(0);
	expect(shown.at(-1)).toMatchObject({ phase: 'finished', remainingMs: 0, hopeless: false });
	expect(shown.filter((status) => status.hint !== null)).toEqual([]);
	for (const status of shown.filter(isMeasuring)) {
		expect(Math.abs(status.heartRateBpm - heartRateBpm)).toBeLessThan(4);
	}
	expect(result.valid).toBe(true);
});

test('finds the pulse in another channel when red is clipped', () => {
	expect(play(finger({ clippedRed: true })).at(9000).heartRateBpm).toBeCloseTo(65, -1);
});

test.each([
	['no_finger', finger().map(inRoom)],
	['too_dark', finger({ brightness: 0.02 })],
	['pressing', finger({ amplitude: 0 })],
	['moving', finger({ movingFinger: true })],
])('names %s, starts after 10 s, gives up early and still runs to the end', (hint, frames) => {
	const { shown, at, first, result } = play(frames);
	expect(at(9000)).toMatchObject({ phase: 'searching', hint, heartRateBpm: null });
	expect(first(isMeasuring).timeMs).toBeCloseTo(10000, -2);
	expect(first((status) => status.hopeless).phase).toBe('measuring');
	expect(shown.at(-1).phase).toBe('finished');
	expect(result.valid).toBe(false);
});

test('notices a lifted finger within a second, and recovers when it is back', () => {
	const isLifted = ({ timeMs }) => timeMs > 15000 && timeMs < 18000;
	const { at } = play(finger().map((frame) => (isLifted(frame) ? inRoom(frame) : frame)));
	expect(at(16000)).toMatchObject({ hint: 'no_finger', heartRateBpm: null });
	expect(at(28000)).toMatchObject({ hint: null, heartRateBpm: expect.closeTo(65, -1) });
});

test('a hopeless reading never passes', () => {
	const spell = fc.tuple(fc.nat(), fc.integer({ min: 5000, max: 25000 }), fc.nat(25000));
	const property = fc.property(spell, ([seed, fromMs, lengthMs]) => {
		const movingFinger = { fromMs, toMs: fromMs + lengthMs };
		const { first, result } = play(finger({ seed, movingFinger }));
		expect(result.valid && first((status) => status.hopeless) !== undefined).toBe(false);
	});
	fc.assert(property, { numRuns: 15 });
});

test('draws beats upward, within -1 to 1', () => {
	const { frames, beatTimesMs } = simulatePulse({ durationMs: 20000, exposureSteps: 1 });
	const { shown, at } = play(frameList(frames));
	const around = (offsetMs) => mean(beatTimesMs.slice(3, -1).map((ms) => at(ms + offsetMs).point));
	expect(around(80)).toBeGreaterThan(0.4);
	expect(around(-120)).toBeLessThan(-0.2);
	expect(shown.every(({ point }) => Math.abs(point) <= 1)).toBe(true);
});

test('survives broken frames, repeated frames and a clock that restarts', () => {
	const frames = finger().flatMap((frame, index) => {
		const shifted = { ...frame, timeMs: frame.timeMs + (index < 400 ? 5e6 : 0) };
		return index % 50 === 0 ? [shifted, shifted, { ...shifted, red: NaN }] : [shifted];
	});
	const { shown, result } = play(frames);
	expect(shown.at(-1).phase).toBe('finished');
	expect(result.heartRateBpm).toBeCloseTo(65, -0.5);
});
