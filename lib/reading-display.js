import { MIN_QUALITY } from './pulse/rules';

/** How much of the pulse the live waveform shows. */
export const WAVE_MS = 5000;
const GOOD_QUALITY = 0.85;
/** Stored times are rounded, so neighbouring intervals can lie this far apart. */
const ROUNDING_SECONDS = 0.01;

/** 'poor' is a quality that would be discarded; 'unknown' is none yet. */
export function signalLevel(quality) {
	if (quality === null) return 'unknown';
	if (quality < MIN_QUALITY) return 'poor';
	return quality < GOOD_QUALITY ? 'fair' : 'good';
}

export const SIGNAL_LABELS = { unknown: 'Waiting', poor: 'Poor', fair: 'Fair', good: 'Good' };

/** Each accepted beat as `{ second, intervalMs, heartRateBpm }`; rejected ones leave a gap in time. */
export const beatsOf = ({ rrIntervalsMs, rrTimesMs }) =>
	rrIntervalsMs.map((intervalMs, index) => ({
		second: rrTimesMs[index] / 1000,
		intervalMs,
		heartRateBpm: 60_000 / intervalMs,
	}));

/** "61–74": the slowest and the fastest accepted beat, in bpm. */
export function formatRateRange(reading) {
	const rates = beatsOf(reading).map(({ heartRateBpm }) => Math.round(heartRateBpm));
	return `${Math.min(...rates)}–${Math.max(...rates)}`;
}

/** A chart's points for `valueOf(beat)`, broken by a null wherever a beat was rejected. */
export function tracePoints(beats, valueOf) {
	return beats.flatMap((beat, index) => {
		const point = { x: beat.second, y: valueOf(beat) };
		const startSecond = beat.second - beat.intervalMs / 1000;
		const followsOn = index === 0 || startSecond - beats[index - 1].second < ROUNDING_SECONDS;
		return followsOn ? [point] : [{ x: startSecond, y: null }, point];
	});
}
