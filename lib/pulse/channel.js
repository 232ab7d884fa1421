import { findBeats } from './beats';
import { darkeningSlope } from './clean';
import { judgeIntervals, summarizeIntervals } from './rules';
import { inspectBeats } from './shape';

export const CHANNELS = ['red', 'green', 'blue'];
const MIN_ASYMMETRY = 0.3;
const NO_PULSE = { ...summarizeIntervals([]), hasPulse: false };

export function readChannel(clockMs, values) {
	const slope = darkeningSlope(clockMs, values);
	const found = findBeats(slope);
	if (found.length < 3) return NO_PULSE;
	const { beats, asymmetry } = inspectBeats(slope, found);
	if (!(asymmetry >= MIN_ASYMMETRY)) return NO_PULSE;
	return { ...summarizeIntervals(judgeIntervals(beats)), hasPulse: true };
}

export function readBestChannel(clockMs, frames) {
	let best = NO_PULSE;
	for (const channel of CHANNELS) {
		const reading = readChannel(clockMs, frames[channel]);
		if (reading.qualityScore > best.qualityScore) best = { ...reading, channel };
		if (best.qualityScore >= 0.9) break;
	}
	return best;
}
