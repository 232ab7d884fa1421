// Heart rate is the mean of the accepted intervals, so it depends on which ones were left out. That
// matters most at a fast, very variable pulse: at 150 bpm, 5 ms on the mean interval is 2 bpm.
import { mean } from 'simple-statistics';
import { meanFrameMs } from './clock';
import { judgeIntervals, summarizeIntervals } from './rules';
import { hasFewFrames } from './timing';

const MAX_ERROR_BPM = 2;
/** How many standard errors to allow for. */
const CHANCE_MARGIN = 1.6;
/** About the timing error in the difference of two intervals, in frames. */
const SLACK_FRAMES = 0.1;
/** The intervals on each side of a gap that give its rhythm: about one breath. */
const NEARBY = 6;

const rateOf = (beats, slackMs) => summarizeIntervals(judgeIntervals(beats, slackMs)).heartRateBpm;

/** The rate if each stretch that was left out had kept the rhythm of the intervals around it. */
function rateWithGapsFilled({ rrIntervalsMs, rrTimesMs }, spanMs) {
	let count = rrIntervalsMs.length;
	for (let index = 0; index <= rrIntervalsMs.length; index++) {
		const nextMs = index < rrTimesMs.length ? rrTimesMs[index] - rrIntervalsMs[index] : spanMs;
		const gapMs = nextMs - (rrTimesMs[index - 1] ?? 0);
		if (gapMs < 1) continue;
		count += gapMs / mean(rrIntervalsMs.slice(Math.max(0, index - NEARBY), index + NEARBY));
	}
	return (60000 * count) / spanMs;
}

/** The standard error that comes of leaving beats out, had they been picked by chance. */
function chanceShiftBpm({ heartRateBpm, sdnnMs, rrIntervalsMs }, spanMs) {
	const meanMs = 60000 / heartRateBpm;
	// Counted from the time that passed, since one rejected interval can hide many missed beats.
	const leftOut = Math.max(0, spanMs / meanMs - rrIntervalsMs.length);
	return (heartRateBpm * (sdnnMs / meanMs) * Math.sqrt(leftOut)) / rrIntervalsMs.length;
}

/** With few frames a beat, a misshapen one may be two that ran together: half a beat of doubt each. */
function miscountShiftBpm({ heartRateBpm, rrIntervalsMs }, beats, clockMs) {
	if (!hasFewFrames(60000 / heartRateBpm, clockMs)) return 0;
	const unsound = beats.filter((beat) => !beat.isSound).length;
	return (heartRateBpm * Math.sqrt(unsound)) / (2 * rrIntervalsMs.length);
}

/**
 * Whether the rate in `figures` (of two or more intervals) hangs on which `beats` were left out: too
 * many of a variable pulse, a stretch of a changing rate, misshapen beats that were faster or slower
 * than the rest or were miscounted, and verdicts too close for the frames of `clockMs` to settle.
 * These errors come together, so they share one limit, added as independent errors are.
 */
export function isRateDoubtful(beats, figures, clockMs) {
	const spanMs = clockMs[clockMs.length - 1];
	const slackMs = SLACK_FRAMES * meanFrameMs(clockMs);
	const unmasked = beats.map(({ timeMs }) => ({ timeMs, isSound: true }));
	const shiftBpm = (otherBpm) => Math.abs(otherBpm - figures.heartRateBpm);
	const errorBpm = Math.hypot(
		CHANCE_MARGIN * chanceShiftBpm(figures, spanMs),
		shiftBpm(rateWithGapsFilled(figures, spanMs)),
		shiftBpm(rateOf(unmasked, 0)),
		miscountShiftBpm(figures, beats, clockMs),
		Math.max(shiftBpm(rateOf(beats, slackMs)), shiftBpm(rateOf(beats, -slackMs)))
	);
	return errorBpm > MAX_ERROR_BPM;
}
