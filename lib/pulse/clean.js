import { SAMPLE_HZ, SAMPLE_MS } from './filter';
import { middleOf, peakBetween } from './series';

/** The longest accepted interval, so that every stretch of this length holds a beat. */
const STRETCH = 2 * SAMPLE_HZ;
/** A change this many times steeper than a beat's is a step in exposure or a slip of the finger. */
const STEP_RATIO = 2;
/** A beat in a noisy recording can pass that ratio, but not this one. */
const SURE_STEP_RATIO = 4;

/** `values` at even times, by cubic Hermite interpolation. `clockMs` must rise strictly. */
function resample(clockMs, values) {
	const last = values.length - 1;
	const samples = new Float64Array(Math.floor(clockMs[last] / SAMPLE_MS) + 1);
	let sample = 0;
	let span = clockMs[1] - clockMs[0];
	let chord = (values[1] - values[0]) / span;
	let tangent = chord;
	for (let frame = 0; frame < last; frame++) {
		const hasNext = frame + 1 < last;
		const nextSpan = hasNext ? clockMs[frame + 2] - clockMs[frame + 1] : span;
		const nextChord = hasNext ? (values[frame + 2] - values[frame + 1]) / nextSpan : chord;
		const nextTangent = (chord * nextSpan + nextChord * span) / (span + nextSpan);
		const square = (3 * chord - 2 * tangent - nextTangent) / span;
		const cube = (tangent + nextTangent - 2 * chord) / (span * span);
		const end = hasNext ? clockMs[frame + 1] / SAMPLE_MS : samples.length;
		for (; sample < end; sample++) {
			const offset = sample * SAMPLE_MS - clockMs[frame];
			samples[sample] = values[frame] + offset * (tangent + offset * (square + offset * cube));
		}
		span = nextSpan;
		chord = nextChord;
		tangent = nextTangent;
	}
	return samples;
}

/** The largest value in each two seconds of `samples`: one beat's, unless something disturbed it. */
export function stretchPeaks(samples) {
	const count = Math.max(1, Math.floor(samples.length / STRETCH));
	return Array.from({ length: count }, (_, stretch) => {
		const end = stretch === count - 1 ? samples.length : (stretch + 1) * STRETCH;
		return peakBetween(samples, stretch * STRETCH, end);
	});
}

/**
 * `slope` is how fast one channel darkens, per even sample: each beat is a sharp positive spike. Steps
 * in level are capped here, since filters would otherwise spread them over the beats on both sides.
 * A capped step looks like a beat, so `steps` lists the samples that are surely one.
 */
export function darkeningSlope(clockMs, values) {
	const levels = resample(clockMs, values);
	const slope = new Float64Array(levels.length - 1);
	for (let index = 0, count = slope.length; index < count; index++) {
		slope[index] = levels[index] - levels[index + 1];
	}
	const beatPeak = middleOf(stretchPeaks(slope));
	const cap = STEP_RATIO * beatPeak;
	const steps = [];
	for (let index = 0, count = slope.length; index < count; index++) {
		if (slope[index] <= cap && slope[index] >= -cap) continue;
		if (Math.abs(slope[index]) > SURE_STEP_RATIO * beatPeak) steps.push(index);
		slope[index] = Math.sign(slope[index]) * cap;
	}
	return { slope, steps };
}
