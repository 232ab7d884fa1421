import { bandPass, SAMPLE_MS } from './filter';
import { middleOf, peakBetween, runningMiddle, sampleAt, spacingsOf } from './series';

/** A beat's outline is its slope at this many points, across its rise and the turn on each side. */
const OUTLINE_POINTS = 12;
const OUTLINE_MS = 400;
const MAX_MISFIT = 0.6;
const MAX_SIZE_RATIO = 2.5;
/** An interval nearer to two usual ones than to one hides a missed beat. */
const MAX_SPACING_RATIO = 1.5;
/** A false beat that halves an interval makes two alike, and the second would pass the 20% rule. */
const MIN_SPACING_RATIO = 0.6;
/** Keeps the second harmonic at 190 bpm, and drops most sensor noise. */
const SHAPE_BAND = { lowHz: 0.3, highHz: 8 };
const MIN_SKEWNESS = 0.45;
/** As a share of the beat's steepness. A strong second hump reaches about a half. */
const MAX_SECOND_RISE = 0.6;
/** Among fewer beats, as in a live window, a moment's movement would pass for a second rise. */
const MIN_BEATS_FOR_SECOND_RISE = 15;

function outlineAt(slope, position, width) {
	const outline = [];
	for (let point = 0; point < OUTLINE_POINTS; point++) {
		outline.push(sampleAt(slope, position + (point / (OUTLINE_POINTS - 1) - 0.5) * width));
	}
	return outline;
}

/** What is left of `outline` beside the best-fitting multiple of `typical`, as a share of that. */
function misfitOf(outline, typical) {
	let shared = 0;
	let ownPower = 0;
	let typicalPower = 0;
	for (let point = 0; point < OUTLINE_POINTS; point++) {
		shared += outline[point] * typical[point];
		ownPower += outline[point] * outline[point];
		typicalPower += typical[point] * typical[point];
	}
	if (!(shared > 0)) return Infinity;
	return Math.sqrt(Math.max(0, (ownPower * typicalPower) / (shared * shared) - 1));
}

/**
 * `{ misfit, isSound }` for the beat at each of `positions` (two or more). A sound beat has roughly
 * the shape of the reading's median beat, roughly the size of its neighbours, and no missed or
 * false beat before it.
 */
export function compareShapes(slope, positions) {
	const spacings = spacingsOf(positions);
	const usualSpacings = runningMiddle(spacings, 7);
	const width = Math.min(OUTLINE_MS / SAMPLE_MS, middleOf(spacings));
	const outlines = positions.map((position) => outlineAt(slope, position, width));
	const typical = outlines[0].map((_, point) => middleOf(outlines.map((each) => each[point])));
	const sizes = positions.map((position) => sampleAt(slope, position));
	return runningMiddle(sizes, 5).map((usualSize, index) => {
		const misfit = misfitOf(outlines[index], typical);
		const ratio = Math.max(sizes[index] / usualSize, usualSize / sizes[index]);
		const hasUsualSize = ratio > 0 && ratio <= MAX_SIZE_RATIO;
		const spacing = index > 0 ? spacings[index - 1] / usualSpacings[index - 1] : 1;
		const isInStep = spacing >= MIN_SPACING_RATIO && spacing <= MAX_SPACING_RATIO;
		return { misfit, isSound: misfit <= MAX_MISFIT && hasUsualSize && isInStep };
	});
}

/** How noisy a channel is: the median misfit of its `beats`. */
export const usualMisfit = (beats) => middleOf(beats.map((beat) => beat.misfit));

// Runs over every sample, so it works in place where a library's version would need a copy.
function skewnessBetween(samples, from, to) {
	const count = to - from;
	let sum = 0;
	for (let index = from; index < to; index++) sum += samples[index];
	const mean = sum / count;
	let squares = 0;
	let cubes = 0;
	for (let index = from; index < to; index++) {
		const deviation = samples[index] - mean;
		squares += deviation * deviation;
		cubes += deviation * deviation * deviation;
	}
	return squares > 0 ? cubes / count / (squares / count) ** 1.5 : 0;
}

/**
 * Whether `slope` runs like a pulse from each of the `found` samples to the next, in the median. A
 * pulse darkens fast and recovers slowly, which gives a skewness of 1 to 3; flicker and tapping go
 * both ways alike, which gives 0. And it rises once: a rise nearly as steep between those found means
 * that they are every third or fourth beat of a fast pulse, which breathing makes larger.
 */
export function hasPulseShape(slope, found) {
	const wide = bandPass(slope, SHAPE_BAND);
	const usual = (measure) => middleOf(found.slice(1).map((end, at) => measure(found[at], end)));
	if (usual((from, to) => skewnessBetween(wide, from, to)) < MIN_SKEWNESS) return false;
	if (found.length < MIN_BEATS_FOR_SECOND_RISE) return true;
	const secondRise = usual((from, to) => {
		const quarter = Math.ceil((to - from) / 4);
		const beatPeak = peakBetween(wide, to - quarter, to + quarter);
		return peakBetween(wide, from + quarter, to - quarter) / beatPeak;
	});
	return secondRise <= MAX_SECOND_RISE;
}
