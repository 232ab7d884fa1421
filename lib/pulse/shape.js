import { sampleSkewness } from 'simple-statistics';
import { runningMiddle } from './beats';
import { bandPass, middleOf, SAMPLE_MS, sampleAt } from './filter';

const P = globalThis.P ?? {};
const TIMING_BAND = { lowHz: P.lo ?? 0.5, highHz: P.hi ?? 4 };
const OUTLINE_POINTS = 16;
const MIN_LIKENESS = P.like ?? 0.85;
const MAX_SIZE_RATIO = P.size ?? 1.8;

/** The fractional sample of the peak of `slope` that is uphill from `start`. */
function steepestNear(slope, start) {
	let index = start;
	while (index < slope.length - 2 && slope[index + 1] > slope[index]) index++;
	while (index > 1 && slope[index - 1] > slope[index]) index--;
	const bend = slope[index - 1] - 2 * slope[index] + slope[index + 1];
	return bend < 0 ? index + (slope[index - 1] - slope[index + 1]) / (2 * bend) : index;
}

function outlineAt(slope, position, width) {
	const outline = [];
	for (let point = 0; point < OUTLINE_POINTS; point++) {
		outline.push(sampleAt(slope, position + (point / OUTLINE_POINTS - 0.5) * width));
	}
	return outline;
}

function typicalOutline(outlines) {
	return outlines[0].map((_, point) => middleOf(outlines.map((outline) => outline[point])));
}

function likeness(first, second) {
	let shared = 0;
	let firstPower = 0;
	let secondPower = 0;
	for (let point = 0; point < OUTLINE_POINTS; point++) {
		shared += first[point] * second[point];
		firstPower += first[point] * first[point];
		secondPower += second[point] * second[point];
	}
	return shared / Math.sqrt(firstPower * secondPower);
}

export function inspectBeats(slope, found) {
	const smooth = bandPass(slope, TIMING_BAND);
	const positions = found.map((index) => steepestNear(smooth, index));
	const period = middleOf(positions.slice(1).map((position, index) => position - positions[index]));
	const outlines = positions.map((position) => outlineAt(smooth, position, period * (P.w ?? 0.8)));
	const typical = typicalOutline(outlines);
	const sizes = positions.map((position) => sampleAt(smooth, position));
	const usualSizes = runningMiddle(sizes, 5);
	const beats = positions.map((position, index) => ({
		timeMs: (position + 0.5) * SAMPLE_MS,
		isSound:
			likeness(outlines[index], typical) >= MIN_LIKENESS &&
			Math.abs(Math.log(sizes[index] / usualSizes[index])) <= Math.log(MAX_SIZE_RATIO),
	}));
	const cycle = typicalOutline(positions.map((position) => outlineAt(slope, position, period)));
	return { beats, asymmetry: sampleSkewness(cycle) };
}
