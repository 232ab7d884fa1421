import { palette } from '@/constants/palette';

/** Red or green only for a consistent pattern, so that chance never looks like a verdict. */
export function toneOf({ evidence, effect }, higherIsBetter = true) {
	if (evidence === 'early') return palette.foreground;
	if (evidence !== 'consistent') return palette.muted;
	return effect > 0 === higherIsBetter ? palette.good : palette.low;
}
