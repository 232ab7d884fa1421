import { hasLostTooMuch } from './blocks';
import { clippedShare, readChannel } from './channel';
import { frameClock } from './clock';
import { isRateDoubtful } from './doubt';
import { CHANNELS, isDark, isTooSlow, spanMs, tidyFrames } from './frames';
import { MIN_INTERVALS, MIN_QUALITY, READING_MS } from './rules';
import { usualMisfit } from './shape';

export { READING_MS };

/** A channel clipped for longer misses a run of beats, which skews a rate that is changing. */
const BRIEF_CLIPPING_SHARE = 0.03;

const discard = (reason, qualityScore = 0) => ({ valid: false, reason, qualityScore });

function isMostlyDark({ red, green, blue }) {
	const dark = red.filter((level, index) => isDark(level, green[index], blue[index]));
	return dark.length > red.length / 2;
}

function channelsToTry(frames) {
	const whole = CHANNELS.filter((name) => clippedShare(frames[name]) <= BRIEF_CLIPPING_SHARE);
	return [...whole, ...CHANNELS.filter((name) => !whole.includes(name))];
}

function judge(reading, kind, clockMs) {
	const { beats, ...figures } = reading;
	const { qualityScore, rrIntervalsMs } = figures;
	if (qualityScore < MIN_QUALITY) return discard('unsteady', qualityScore);
	if (rrIntervalsMs.length < MIN_INTERVALS[kind]) return discard('too_few_beats', qualityScore);
	if (isRateDoubtful(beats, figures, clockMs)) return discard('unsteady', qualityScore);
	return { valid: true, ...figures, ...(kind === 'hr_only' && { rmssdMs: null, sdnnMs: null }) };
}

/**
 * Heart rate and HRV from a fingertip recording: the equal-length arrays `timeMs`, `red`, `green` and
 * `blue` (mean levels, 0 to 255). `kind` is 'hrv_hr' or 'hr_only', whose rmssdMs and sdnnMs are null.
 *
 * Returns `{ valid: true, heartRateBpm, rmssdMs, sdnnMs, rrIntervalsMs, rrTimesMs, qualityScore }`,
 * where `rrTimesMs` says when each accepted interval ended, from the first frame. Unusable frames
 * never throw: they give `{ valid: false, reason, qualityScore }`, with a key of REASON_HINTS.
 */
export function analyzePulse(recording, kind) {
	if (!READING_MS[kind]) throw new Error(`Unknown kind of reading: ${kind}`);
	const frames = tidyFrames(recording);
	if (!frames) return discard('bad_frames');
	if (spanMs(frames) < READING_MS[kind] / 2) return discard('too_short');
	if (isTooSlow(frames)) return discard('low_frame_rate');
	if (isMostlyDark(frames)) return discard('too_dark');

	const clockMs = frameClock(frames.timeMs);
	let closest = discard('no_pulse');
	let leastMisfit = Infinity;
	for (const channel of channelsToTry(frames)) {
		const reading = readChannel(clockMs, frames[channel], kind);
		// Noise inflates RMSSD, so a channel cannot stand in for a cleaner one that failed.
		if (!reading || (kind === 'hrv_hr' && usualMisfit(reading.beats) > leastMisfit)) continue;
		leastMisfit = usualMisfit(reading.beats);
		const result = judge(reading, kind, clockMs);
		if (result.valid) {
			const likeliestFirst = [channel, ...CHANNELS.filter((other) => other !== channel)];
			return hasLostTooMuch(frames, kind, likeliestFirst) ? discard('pulse_lost') : result;
		}
		if (result.qualityScore > closest.qualityScore) closest = result;
	}
	return closest;
}
