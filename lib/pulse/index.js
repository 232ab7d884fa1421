import { CHANNELS, readBestChannel } from './channel';
import { steadyClock } from './clock';
import { MIN_INTERVALS, MIN_QUALITY } from './rules';

export { READING_MS } from './rules';

const discard = (reason, qualityScore = 0) => ({ valid: false, reason, qualityScore });

export function analyzePulse(frames, kind) {
	if (!(frames?.timeMs?.length > 100)) return discard('too_short');
	if (!['timeMs', ...CHANNELS].every((name) => frames[name].every(Number.isFinite))) {
		return discard('bad_frames');
	}
	const { hasPulse, channel, ...figures } = readBestChannel(steadyClock(frames.timeMs), frames);
	if (!hasPulse) return discard('no_pulse');
	if (figures.qualityScore < MIN_QUALITY) return discard('unsteady', figures.qualityScore);
	if (figures.rrIntervalsMs.length < MIN_INTERVALS[kind]) {
		return discard('too_few_beats', figures.qualityScore);
	}
	return { valid: true, ...figures, ...(kind === 'hr_only' && { rmssdMs: null, sdnnMs: null }) };
}
