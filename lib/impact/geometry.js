const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

/** The half-width of an axis that holds every interval in `lines`: a multiple of `step`, at least one. */
export function axisReach(lines, step = 0.1) {
	const ends = lines.flatMap(({ low, high }) => (low == null ? [] : [-low, high]));
	return step * Math.max(1, Math.ceil(Math.max(0, ...ends) / step));
}

/** Where `value` lies on an axis from `-reach` to `reach`, from 0 to 100. */
export const percentAlong = (value, reach) => 50 + (50 * value) / reach;

/** An offset between -0.5 and 0.5 for the `index`th dot of a column, so that dots spread evenly. */
export const scatterOffset = (index) => ((0.5 + index * GOLDEN_RATIO) % 1) - 0.5;
