import { middleOf } from './series';

/** A late callback has caught up within this many frames; a dropped frame never does. */
const CATCH_UP_FRAMES = 5;
/** How far the estimate of a tick's earliest stamp can be off. */
const EARLY_FRAMES = 0.2;
const SMOOTHING_FRAMES = 10;
const MIN_GAP_MS = 1;
/** Pure callback jitter gives -0.5, and frames that are truly uneven give 0 or more. */
const JITTER_CORRELATION = -0.2;

/** The mean time from one frame to the next, on a clock that starts at 0. */
export const meanFrameMs = (clockMs) => clockMs[clockMs.length - 1] / (clockMs.length - 1);

/** Whether long gaps tend to be followed by short ones, which only late timestamps explain. */
function isJittery(gapsMs, periodMs) {
	// Capped, so that a few dropped frames do not outweigh everything else.
	const capMs = periodMs / 4;
	let power = 0;
	let shared = 0;
	let prior = 0;
	for (let index = 0; index < gapsMs.length; index++) {
		const excess = Math.max(-capMs, Math.min(capMs, gapsMs[index] - periodMs));
		power += excess * excess;
		shared += excess * prior;
		prior = excess;
	}
	return shared < JITTER_CORRELATION * power;
}

/** Which tick of the sensor's steady clock exposed each frame, skipping those of dropped frames. */
function sensorTicks(stampsMs, periodMs) {
	const count = stampsMs.length;
	const ticks = new Float64Array(count);
	let nearest = 0;
	let earliestMs = 0;
	for (let index = 0; index < count; index++) {
		// Stamps are late but never early, so the next few frames bound when this one was exposed.
		let boundMs = stampsMs[index];
		for (let ahead = 1; ahead <= CATCH_UP_FRAMES && index + ahead < count; ahead++) {
			const impliedMs = stampsMs[index + ahead] - ahead * periodMs;
			if (impliedMs < boundMs) boundMs = impliedMs;
		}
		if (index === 0) {
			earliestMs = boundMs;
			continue;
		}
		const step = Math.max(1, Math.round((boundMs - earliestMs) / periodMs));
		nearest += step;
		earliestMs += step * periodMs;
		// A very late frame just before a dropped one lies nearest to that one's tick, but too early.
		const isTooEarly = stampsMs[index] < earliestMs - EARLY_FRAMES * periodMs;
		ticks[index] = Math.max(ticks[index - 1] + 1, isTooEarly ? nearest - 1 : nearest);
		earliestMs += (boundMs - earliestMs) / CATCH_UP_FRAMES;
	}
	return ticks;
}

/**
 * When each frame was exposed, in ms from the first, rising strictly. Sensor timestamps are kept as
 * they are; ones that jitter, because they were taken in a callback, are put back on a steady clock.
 */
export function frameClock(timeMs) {
	const count = timeMs.length;
	const stampsMs = new Float64Array(count);
	const gapsMs = new Float64Array(count - 1);
	const pairsMs = new Array(count >> 1).fill(0);
	for (let index = 1; index < count; index++) {
		stampsMs[index] = timeMs[index] - timeMs[0];
		gapsMs[index - 1] = timeMs[index] - timeMs[index - 1];
		pairsMs[(index - 1) >> 1] += gapsMs[index - 1];
	}
	// Late frames often come in pairs, a long gap and a short one, so single gaps have no clear middle.
	const periodMs = middleOf(pairsMs) / 2;
	if (!isJittery(gapsMs, periodMs)) return stampsMs;

	// Dropped frames stretch that middle, so the ticks that it counts give a truer period.
	const tickMs = stampsMs[count - 1] / sensorTicks(stampsMs, periodMs)[count - 1];
	const ticks = sensorTicks(stampsMs, tickMs);
	const totalDelayMs = new Float64Array(count + 1);
	for (let index = 0; index < count; index++) {
		totalDelayMs[index + 1] = totalDelayMs[index] + stampsMs[index] - ticks[index] * tickMs;
	}
	const clockMs = new Float64Array(count);
	for (let index = 1; index < count; index++) {
		const from = Math.max(0, index - SMOOTHING_FRAMES);
		const to = Math.min(count, index + SMOOTHING_FRAMES + 1);
		const atMs = ticks[index] * tickMs + (totalDelayMs[to] - totalDelayMs[from]) / (to - from);
		clockMs[index] = Math.max(atMs, clockMs[index - 1] + MIN_GAP_MS);
	}
	return clockMs;
}
