// Heart rate is the mean of the accepted intervals, so it depends on which ones were left out. That
// matters most at a fast, very variable pulse: at 150 bpm, 5 ms on the mean interval is 2 bpm.
import { mean } from 'simple-statistics';
import { judgeIntervals, summarizeIntervals } from './rules';

/** How far each way of leaving beats out may move the rate. */
const MAX_SHIFT_BPM = { chance: 1.3, trend: 1.2, shape: 1.5, timing: 2 };
/** About the timing error in the difference of two intervals, in frames. */
const SLACK_FRAMES = 0.2;
/** The intervals on each side of a gap that give its rhythm: about one breath. */
const NEARBY = 6;

/** The rate if the rejection rules alone chose the intervals, their limits moved by `slackMs`. */
function rateByRules(beats, slackMs) {
	const unmasked = beats.map(({ timeMs }) => ({ timeMs, isSound: true }));
	return summarizeIntervals(judgeIntervals(unmasked, slackMs)).heartRateBpm;
}

/** The rate if each stretch that was left out had kept the rhythm of the intervals around it. */
function rateWithGapsFilled({ rrIntervalsMs, rrTimesMs }, startMs, endMs) {
	let count = rrIntervalsMs.length;
	for (let index = 0; index <= rrIntervalsMs.length; index++) {
		const nextMs = index < rrTimesMs.length ? rrTimesMs[index] - rrIntervalsMs[index] : endMs;
		const gapMs = nextMs - (rrTimesMs[index - 1] ?? startMs);
		if (gapMs < 1) continue;
		count += gapMs / mean(rrIntervalsMs.slice(Math.max(0, index - NEARBY), index + NEARBY));
	}
	return (60000 * count) / (endMs - startMs);
}

/** The standard error that comes of leaving beats out, had they been picked by chance. */
function chanceShiftBpm({ heartRateBpm, sdnnMs, rrIntervalsMs }, spanMs) {
	const meanMs = 60000 / heartRateBpm;
	// Counted from the time that passed, since one rejected interval can hide many missed beats.
	const leftOut = Math.max(0, spanMs / meanMs - rrIntervalsMs.length);
	return (heartRateBpm * (sdnnMs / meanMs) * Math.sqrt(leftOut)) / rrIntervalsMs.length;
}

/**
 * Whether the rate in `figures` (of two or more intervals) hangs on which `beats` were left out: too
 * many of a variable pulse, a stretch of a changing rate, misshapen beats that were faster or slower
 * than the rest, or verdicts so close that frames `frameMs` apart cannot settle them.
 */
export function isRateDoubtful(beats, figures, frameMs) {
	const [startMs, endMs] = [beats[0].timeMs, beats[beats.length - 1].timeMs];
	const slackMs = SLACK_FRAMES * frameMs;
	const shiftBpm = (otherBpm) => Math.abs(otherBpm - figures.heartRateBpm);
	return (
		chanceShiftBpm(figures, endMs - startMs) > MAX_SHIFT_BPM.chance ||
		shiftBpm(rateWithGapsFilled(figures, startMs, endMs)) > MAX_SHIFT_BPM.trend ||
		shiftBpm(rateByRules(beats, 0)) > MAX_SHIFT_BPM.shape ||
		shiftBpm(rateByRules(beats, slackMs)) > MAX_SHIFT_BPM.timing ||
		shiftBpm(rateByRules(beats, -slackMs)) > MAX_SHIFT_BPM.timing
	);
}
