import { MIN_QUALITY } from './pulse/rules';

/** How much of the pulse the live waveform shows. */
export const WAVE_MS = 5000;
const GOOD_QUALITY = 0.85;

/** 'poor' is a quality that would be discarded; 'unknown' is none yet. */
export function signalLevel(quality) {
	if (quality === null) return 'unknown';
	if (quality < MIN_QUALITY) return 'poor';
	return quality < GOOD_QUALITY ? 'fair' : 'good';
}

export const SIGNAL_LABELS = { unknown: 'Waiting', poor: 'Poor', fair: 'Fair', good: 'Good' };
