import fc from 'fast-check';
import { analyzePulse, READING_MS } from '..';
import { REASON_HINTS } from '../hints';
import { judgeIntervals, MIN_INTERVALS, summarizeIntervals } from '../rules';
import { simulatePulse } from '../simulate';
import { DISTURBANCES, simulateNoPulse } from './no-pulse';

const KINDS = Object.keys(READING_MS);
const seed = fc.nat();
const between = (min, max) =>
	fc.integer({ min: 0, max: 100 }).map((at) => min + (at / 100) * (max - min));
const sometimes = (arbitrary, otherwise) => fc.oneof(fc.constant(otherwise), arbitrary);
const heart = {
	seed,
	kind: fc.constantFrom(...KINDS),
	heartRateBpm: between(42, 190),
	rmssdMs: between(10, 150),
	fps: fc.constantFrom(15, 24, 30, 60),
};

/** The analysis of a simulated recording, and the figures of its true beats under the same rules. */
function read({ kind = 'hrv_hr', ...options }) {
	// No heart varies by more than a fifth of its interval from beat to beat.
	const rmssdMs = Math.min(options.rmssdMs ?? 30, 12000 / options.heartRateBpm);
	const { frames, beatTimesMs } = simulatePulse({
		durationMs: READING_MS[kind],
		...options,
		rmssdMs,
	});
	const beats = beatTimesMs.map((timeMs) => ({ timeMs, isSound: true }));
	return { result: analyzePulse(frames, kind), truth: summarizeIntervals(judgeIntervals(beats)) };
}

function isClose({ result, truth }, fps = 30) {
	if (!result.valid || Math.abs(result.heartRateBpm - truth.heartRateBpm) > 2) return false;
	if (result.rmssdMs === null || fps < 30) return true;
	return Math.abs(result.rmssdMs - truth.rmssdMs) <= Math.max(5, 0.1 * truth.rmssdMs);
}

const expectClose = (reading, fps) => expect(isClose(reading, fps)).toBe(true);
const expectCloseOrDiscarded = (reading) => expect(isClose(reading)).toBe(reading.result.valid);

describe('a simulated pulse', () => {
	test('with faults is measured closely or discarded', () => {
		const faulty = fc.record({
			...heart,
			jitterMs: sometimes(between(0, 30), 0),
			droppedFrames: sometimes(between(0, 0.05), 0),
			secondHump: sometimes(between(0.2, 0.5), 0.15),
			clippedRed: fc.boolean(),
			exposureSteps: fc.nat(3),
			recovery: sometimes(between(0.65, 1), 1),
		});
		const results = fc
			.sample(faulty, 160)
			.map(({ recovery, ...options }) => {
				const endHeartRateBpm = Math.max(42, options.heartRateBpm * recovery);
				const recording = { ...options, endHeartRateBpm };
				return { ...read(recording), options: recording };
			})
			.filter(({ result }) => result.valid);
		expect(results.length).toBeGreaterThan(80);
		const misses = results.filter((each) => !isClose(each, each.options.fps));
		expect(misses.map(({ options }) => options)).toEqual([]);
	});

	test('that is fast and varies near the 20% rule is measured closely or discarded', () => {
		const variable = fc.record({
			...heart,
			kind: fc.constant('hr_only'),
			heartRateBpm: between(125, 180),
			rmssdMs: fc.constant(150),
			secondHump: between(0.15, 0.4),
		});
		const property = fc.property(variable, (options) => {
			expectCloseOrDiscarded(read(options));
		});
		fc.assert(property, { numRuns: 60 });
	});

	test('whose rate falls while red is briefly clipped is read from another channel', () => {
		const { frames } = simulatePulse({ heartRateBpm: 150, endHeartRateBpm: 100, rmssdMs: 12 });
		const red = frames.red.map((level, at) => (frames.timeMs[at] < 10000 ? 255 : level));
		const wholeBpm = analyzePulse(frames, 'hrv_hr').heartRateBpm;
		const { heartRateBpm } = analyzePulse({ ...frames, red }, 'hrv_hr');
		expect(Math.abs(heartRateBpm - wholeBpm)).toBeLessThan(2);
	});

	test('is never discarded when it is clean and passes the rules with room to spare', () => {
		const property = fc.property(fc.record(heart), (options) => {
			const reading = read(options);
			const { qualityScore, rrIntervalsMs } = reading.truth;
			fc.pre(qualityScore >= 0.85 && rrIntervalsMs.length >= MIN_INTERVALS[options.kind] + 4);
			expectClose(reading, options.fps);
		});
		fc.assert(property, { numRuns: 50 });
	});

	test.each([
		['jittered timestamps', { jitterMs: 30 }],
		['dropped frames', { droppedFrames: 0.05 }],
		['a strong second hump', { secondHump: 0.5 }],
		['clipped red', { clippedRed: true }],
		['exposure steps', { exposureSteps: 3 }],
		['a falling rate', { heartRateBpm: 150, endHeartRateBpm: 100, rmssdMs: 12 }],
		['five seconds of movement', { movingFinger: { fromMs: 20000, toMs: 25000 } }],
	])('still gives a result with %s', (_, fault) => {
		expectClose(read({ heartRateBpm: 68, ...fault }));
	});

	const steady = { heartRateBpm: 60, rmssdMs: 10 };
	const recovering = { kind: 'hr_only', heartRateBpm: 130, endHeartRateBpm: 90, rmssdMs: 70 };
	const stepped = { ...recovering, clippedRed: true, exposureSteps: 2 };
	const racing = { kind: 'hr_only', heartRateBpm: 186, fps: 15 };

	test.each([
		['a very late frame before a drop', { ...steady, jitterMs: 28, droppedFrames: 0.05 }, [9, 12]],
		['a small step that moves a beat', { ...steady, exposureSteps: 3 }, [31, 33]],
		['a false beat that halves an interval', stepped, [321, 420]],
		['under five frames a beat', { ...racing, heartRateBpm: 188, rmssdMs: 12 }, [1, 8, 9, 10]],
	])('is measured closely despite %s', (_, options, seeds) => {
		for (const drawn of seeds) expectClose(read({ ...options, seed: drawn }));
	});

	test.each([
		['a step that passes for a beat', stepped, [129, 380]],
		['several small doubts at once', stepped, [24, 25]],
		['beats that run together', { ...racing, rmssdMs: 20, secondHump: 0.36 }, [19, 143]],
		['every fourth beat standing out', { ...racing, rmssdMs: 64, secondHump: 0.36 }, [35, 148]],
	])('gives no wrong rate with %s', (_, options, seeds) => {
		for (const drawn of seeds) expectCloseOrDiscarded(read({ ...options, seed: drawn }));
	});

	test('says when each interval ended, and gives no HRV for heart rate only', () => {
		const { result, truth } = read({ kind: 'hr_only', heartRateBpm: 70 });
		expect(result).toMatchObject({ valid: true, rmssdMs: null, sdnnMs: null });
		expect(result.rrTimesMs).toHaveLength(result.rrIntervalsMs.length);
		for (const endMs of result.rrTimesMs) {
			expect(truth.rrTimesMs.some((trueMs) => Math.abs(trueMs - endMs) < 30)).toBe(true);
		}
	});
});

describe('faults that other projects reported', () => {
	test('a pulse that halves in size mid-reading (neuropsychology/NeuroKit#447)', () => {
		expectClose(read({ heartRateBpm: 70, lateAmplitude: 0.5 }));
	});

	test('15 fps, uneven frames and dark frames (react-native-vision-camera#2838)', () => {
		for (const camera of [{ fps: 15 }, { fps: 20, unevenFrames: 0.4 }]) {
			expect(read({ heartRateBpm: 60, ...camera }).result.heartRateBpm).toBeCloseTo(60, 0);
		}
		expect(read({ heartRateBpm: 60, brightness: 0.02 }).result.reason).toBe('too_dark');
	});

	test('rates over 100 are not read as lower ones (SamProell/yarppg#22)', () => {
		for (let heartRateBpm = 42; heartRateBpm <= 180; heartRateBpm += 6) {
			expectClose(read({ kind: 'hr_only', heartRateBpm, rmssdMs: 12 }));
		}
	});
});

describe.each(KINDS)('with no pulse, %s', (kind) => {
	const durationMs = READING_MS[kind];

	test.each(Object.keys(DISTURBANCES))('discards %s', (name) => {
		const property = fc.property(seed, (drawn) => {
			const frames = simulateNoPulse(name, { seed: drawn, durationMs });
			expect(analyzePulse(frames, kind).valid).toBe(false);
		});
		fc.assert(property, { numRuns: 6 });
	});

	test('discards a moving finger', () => {
		const property = fc.property(fc.record(heart), (options) => {
			expect(read({ ...options, kind, movingFinger: true }).result.valid).toBe(false);
		});
		fc.assert(property, { numRuns: 6 });
	});
});

describe('unusable frames', () => {
	const { frames } = simulatePulse({});
	const level = frames.red.map(() => 120);

	test.each([
		['nothing', undefined, 'bad_frames'],
		['empty columns', { timeMs: [], red: [], green: [], blue: [] }, 'too_short'],
		['constant levels', { ...frames, red: level, green: level, blue: level }, 'no_pulse'],
		['a NaN', { ...frames, red: [NaN, ...frames.red.slice(1)] }, 'bad_frames'],
		['a short column', { ...frames, blue: [1] }, 'bad_frames'],
		['time running backwards', { ...frames, timeMs: [...frames.timeMs].reverse() }, 'bad_frames'],
		['time standing still', { ...frames, timeMs: level }, 'too_short'],
		['nanoseconds', { ...frames, timeMs: frames.timeMs.map((at) => at * 1e6) }, 'low_frame_rate'],
	])('discards %s with a reason', (_, recording, reason) => {
		expect(REASON_HINTS).toHaveProperty(reason);
		expect(analyzePulse(recording, 'hrv_hr')).toEqual({ valid: false, reason, qualityScore: 0 });
	});

	test('a repeated timestamp costs only that frame', () => {
		const timeMs = frames.timeMs.map((atMs, at) => (at === 500 ? frames.timeMs[499] : atMs));
		expect(analyzePulse({ ...frames, timeMs }, 'hrv_hr').heartRateBpm).toBeCloseTo(65, 0);
	});
});
