import { stretchPeaks } from './clean';
import { bandPass, SAMPLE_HZ } from './filter';
import { runningMiddle, spacingsOf } from './series';

const FINDING_BAND = { lowHz: 0.7, highHz: 3.5 };
/** Shares of the usual beat's steepness: a rise that sets the rhythm, and one that may be a beat. */
const CLEAR_RISE = 0.7;
const FAINT_RISE = 0.3;
/** Of two rises closer than this share of the rhythm, a clearly weaker one is no beat. */
const REFRACTORY = 0.6;
/** The same for rises of like size, which deep breathing can bring much closer than usual. */
const EQUALS_REFRACTORY = 0.4;
/** Filters have not settled this close to either end. */
const EDGE = 0.25 * SAMPLE_HZ;

/** Every peak of `slope`, with its height as a share of the usual beat's at that time. */
function findRises(slope) {
	const usual = runningMiddle(stretchPeaks(slope), 2);
	const rises = [];
	for (let index = 1, end = slope.length - 1; index < end; index++) {
		const height = slope[index];
		if (height > slope[index - 1] && height >= slope[index + 1]) {
			const share = height / usual[Math.floor((index / slope.length) * usual.length)];
			if (share >= FAINT_RISE) rises.push({ index, height, share });
		}
	}
	return rises;
}

function areTwoBeats(first, second, rhythm) {
	const areEquals =
		Math.min(first.height / second.height, second.height / first.height) >= CLEAR_RISE;
	return second.index - first.index >= (areEquals ? EQUALS_REFRACTORY : REFRACTORY) * rhythm;
}

/**
 * The sample at which each beat rises. The clear rises give the rhythm, which then tells a weak beat
 * (kept) from the second hump that follows a beat closely (dropped).
 */
export function findBeats(slope) {
	const rises = findRises(bandPass(slope, FINDING_BAND));
	const clear = rises.filter((rise) => rise.share >= CLEAR_RISE);
	if (clear.length < 2) return [];
	const rhythm = runningMiddle(spacingsOf(clear.map((rise) => rise.index)), 7);

	const beats = [];
	let place = 0;
	for (const rise of rises) {
		while (place < rhythm.length - 1 && clear[place + 1].index < rise.index) place++;
		const prior = beats[beats.length - 1];
		if (!prior || areTwoBeats(prior, rise, rhythm[place])) beats.push(rise);
		else if (rise.height > prior.height) beats[beats.length - 1] = rise;
	}
	return beats.map((beat) => beat.index).filter((at) => at >= EDGE && at < slope.length - EDGE);
}
