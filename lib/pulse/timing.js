import { mean } from 'simple-statistics';
import { meanFrameMs } from './clock';
import { SAMPLE_HZ, SAMPLE_MS } from './filter';
import { firstReaching, middleOf, spacingsOf } from './series';
import { usualMisfit } from './shape';

/** Wider than the band that finds beats, which keeps each beat's edge sharp. */
const TIMING_BAND = { lowHz: 0.5, highHz: 4 };
/** Without its second harmonic a beat is a plain wave, which its neighbours pull out of place. */
const HARMONICS = 2.5;
/** With fewer frames a cycle, a wave shows where the frames fell more than where the beat did. */
const MIN_FRAMES_PER_CYCLE = 3.5;
/** A correction for more would carry the times within a gap past each other. */
const MAX_CROWDING = 0.5;
/** A rise lasts about twice this long, and cannot be timed across a longer gap than the next. */
const HALF_RISE_MS = 60;
const MAX_GAP_MS = 90;
/** A beat is slightly misshapen above this misfit, or this multiple of a clean reading's usual one. */
const DOUBTFUL_MISFIT = 0.2;
const MISFIT_RATIO = 3;
/** A beat is far off the rhythm above this multiple of the usual offset. */
const OFF_RHYTHM_RATIO = 2;

/** Whether beats `intervalMs` apart get too few frames of `clockMs` to show their shape. */
export const hasFewFrames = (intervalMs, clockMs) =>
	intervalMs < HARMONICS * MIN_FRAMES_PER_CYCLE * meanFrameMs(clockMs);

/** The band that times the `found` beats (two or more): wider for a fast pulse, if frames allow. */
export function timingBand(found, clockMs) {
	const beatHz = SAMPLE_HZ / middleOf(spacingsOf(found));
	const fps = 1000 / meanFrameMs(clockMs);
	const wantedHz = Math.min(HARMONICS * beatHz, fps / MIN_FRAMES_PER_CYCLE);
	return { ...TIMING_BAND, highHz: Math.max(TIMING_BAND.highHz, wantedHz) };
}

/** The fractional sample of the peak of `slope` that is uphill from `start`: the steepest rise. */
export function steepestNear(slope, start) {
	let index = start;
	while (index < slope.length - 2 && slope[index + 1] > slope[index]) index++;
	while (index > 1 && slope[index - 1] > slope[index]) index--;
	const bend = slope[index - 1] - 2 * slope[index] + slope[index + 1];
	return bend < 0 ? index + (slope[index - 1] - slope[index + 1]) / (2 * bend) : index;
}

/** A slope's sample lies halfway between the two levels that it was taken from. */
export const timeOfSample = (position) => (position + 0.5) * SAMPLE_MS;

/**
 * `timesMs` (two or more) without the pull of slow frames. A rise about as brief as one frame is timed
 * too near the middle of the gap that it fell in. True beats fall anywhere in a gap, so how much the
 * times crowd the middle measures the pull, and the correction spreads them evenly again.
 */
export function undoFramePull(timesMs, clockMs) {
	if (!hasFewFrames(middleOf(spacingsOf(timesMs)), clockMs)) return timesMs;
	const frameMs = meanFrameMs(clockMs);
	const angles = timesMs.map((timeMs) => {
		const frame = Math.max(0, firstReaching(clockMs, timeMs) - 1);
		return (2 * Math.PI * (timeMs - clockMs[frame])) / frameMs;
	});
	const crowding = Math.max(0, Math.min(MAX_CROWDING, -mean(angles.map(Math.cos))));
	return timesMs.map(
		(timeMs, at) => timeMs - (crowding * frameMs * Math.sin(angles[at])) / Math.PI
	);
}

/** Whether one of `steps` (rising samples) falls within the rise of a beat at `position`. */
export function risesInStep(steps, position) {
	const reach = HALF_RISE_MS / SAMPLE_MS;
	return steps[firstReaching(steps, position - reach)] <= position + reach;
}

function risesInGap(clockMs, timeMs) {
	const first = Math.max(1, firstReaching(clockMs, timeMs - HALF_RISE_MS));
	for (let frame = first; clockMs[frame - 1] < timeMs + HALF_RISE_MS; frame++) {
		if (clockMs[frame] - clockMs[frame - 1] > MAX_GAP_MS) return true;
	}
	return false;
}

/**
 * `beats` with those that are too roughly timed for HRV marked unsound: ones that rose while frames
 * were missing, and ones that are both slightly misshapen and far off their neighbours' rhythm.
 * Neither of those two signs is enough alone, since a clean beat off the rhythm is real variability.
 */
export function maskMistimed(beats, clockMs) {
	const offsetsMs = beats.map(({ timeMs }, index) => {
		const [before, after] = [beats[index - 1], beats[index + 1]];
		return before && after ? Math.abs(timeMs - (before.timeMs + after.timeMs) / 2) : 0;
	});
	const maxMisfit = Math.min(DOUBTFUL_MISFIT, MISFIT_RATIO * usualMisfit(beats));
	const farMs = OFF_RHYTHM_RATIO * middleOf(offsetsMs);
	return beats.map(({ timeMs, misfit, isSound }, index) => {
		const isDisplaced = misfit > maxMisfit && offsetsMs[index] > farMs;
		return { timeMs, misfit, isSound: isSound && !isDisplaced && !risesInGap(clockMs, timeMs) };
	});
}
