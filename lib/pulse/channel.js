import { findBeats } from './beats';
import { darkeningSlope } from './clean';
import { bandPass } from './filter';
import { judgeIntervals, summarizeIntervals } from './rules';
import { compareShapes, hasPulseShape } from './shape';
import {
	maskMistimed,
	risesInStep,
	steepestNear,
	timeOfSample,
	timingBand,
	undoFramePull,
} from './timing';

const MIN_BEATS = 3;
/** A channel this bright has most of its pixels at their limit, which flattens the beats. */
const CLIPPED_LEVEL = 254;
const MAX_CLIPPED_SHARE = 0.25;

/** The share of `levels` that are too bright to show a beat. */
export function clippedShare(levels) {
	let clipped = 0;
	for (let index = 0, count = levels.length; index < count; index++) {
		if (levels[index] >= CLIPPED_LEVEL) clipped++;
	}
	return clipped / levels.length;
}

/**
 * Runs every stage on one colour channel, and returns the figures of `summarizeIntervals` with the
 * `beats`; null when the channel is clipped or carries no pulse. Only 'hrv_hr' needs every beat
 * timed finely.
 */
export function readChannel(clockMs, levels, kind) {
	if (clippedShare(levels) > MAX_CLIPPED_SHARE) return null;
	const { slope, steps } = darkeningSlope(clockMs, levels);
	const found = findBeats(slope);
	if (found.length < MIN_BEATS || !hasPulseShape(slope, found)) return null;

	const smooth = bandPass(slope, timingBand(found, clockMs));
	const positions = found.map((index) => steepestNear(smooth, index));
	const timesMs = undoFramePull(positions.map(timeOfSample), clockMs);
	const beats = compareShapes(smooth, positions).map(({ misfit, isSound }, index) => ({
		timeMs: timesMs[index],
		misfit,
		isSound: isSound && !risesInStep(steps, positions[index]),
	}));
	const masked = kind === 'hrv_hr' ? maskMistimed(beats, clockMs) : beats;
	return { ...summarizeIntervals(judgeIntervals(masked)), beats };
}
