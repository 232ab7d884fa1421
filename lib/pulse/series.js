import { quickselect } from 'simple-statistics';

/** The value of `samples` at a fractional `position`, held level beyond both ends. */
export function sampleAt(samples, position) {
	if (position <= 0) return samples[0];
	if (position >= samples.length - 1) return samples[samples.length - 1];
	const index = position | 0;
	return samples[index] + (position - index) * (samples[index + 1] - samples[index]);
}

/** The largest of `samples` from index `from` up to, but not at, `to`; 0 if none is larger. */
export function peakBetween(samples, from, to) {
	let peak = 0;
	for (let index = from, end = Math.min(to, samples.length); index < end; index++) {
		if (samples[index] > peak) peak = samples[index];
	}
	return peak;
}

/** The upper median of the array `values`, which is left in its order; undefined when it is empty. */
export function middleOf(values) {
	const copy = values.slice();
	quickselect(copy, copy.length >> 1);
	return copy[copy.length >> 1];
}

/** The median of those within `reach` places of each of `values`; of as many near either end. */
export function runningMiddle(values, reach) {
	const width = 2 * reach + 1;
	return values.map((_, index) => {
		const from = Math.max(0, Math.min(index - reach, values.length - width));
		return middleOf(values.slice(from, from + width));
	});
}

/** How far each of `values` lies past the one before it; one shorter than `values`. */
export function spacingsOf(values) {
	return values.slice(1).map((value, index) => value - values[index]);
}

/** The index of the first of the rising `values` that is `limit` or more; their length if none is. */
export function firstReaching(values, limit) {
	let low = 0;
	let high = values.length;
	while (low < high) {
		const middle = (low + high) >> 1;
		if (values[middle] < limit) low = middle + 1;
		else high = middle;
	}
	return low;
}
