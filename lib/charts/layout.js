import { groupBy } from '@/lib/group';
import { roundTicks } from './axes';

const MARGIN = { top: 10, right: 22, bottom: 24, left: 38 };
const MAX_DOTTED_POINTS = 31;

const valuesOf = ({ y, low, high }) => [y, low, high].filter((value) => value != null);
const pathThrough = (points) =>
	`M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

function linear([domainLow, domainHigh], [rangeLow, rangeHigh]) {
	const span = domainHigh - domainLow;
	return (value) =>
		rangeLow + (span === 0 ? 0.5 : (value - domainLow) / span) * (rangeHigh - rangeLow);
}

/** Splits points wherever one has no value or lies more than `maxGap` from the one before. */
function runsOf({ points, maxGap = Infinity }) {
	const runs = [];
	points.forEach((point, index) => {
		if (valuesOf(point).length === 0) return;
		const previous = points[index - 1];
		const joins = previous && valuesOf(previous).length > 0 && point.x - previous.x <= maxGap;
		if (joins) runs.at(-1).push(point);
		else runs.push([point]);
	});
	return runs;
}

/** For each type of layer: its SVG path, and the points to draw as dots. */
const SHAPES = {
	line: (runs, at, { dashed }) => ({
		path: runs.map((run) => pathThrough(run.map(({ x, y }) => at(x, y)))).join(''),
		dotted: (!dashed && runs.flat().length <= MAX_DOTTED_POINTS
			? runs
			: runs.filter((run) => run.length === 1)
		).flat(),
	}),
	dots: (runs) => ({ path: '', dotted: runs.flat() }),
	band: (runs, at) => ({
		path: runs
			.map((run) => [
				...run.map(({ x, high }) => at(x, high)),
				...run.map(({ x, low }) => at(x, low)).reverse(),
			])
			.map((outline) => `${pathThrough(outline)}Z`)
			.join(''),
		dotted: [],
	}),
	bars: (runs, at) => ({
		path: runs
			.flat()
			.map(({ x, low, high }) => pathThrough([at(x, low), at(x, high)]))
			.join(''),
		dotted: [],
	}),
};

/**
 * Where everything in a chart goes, in pixels. Null when no layer has a value.
 * @param {object} chart
 * @param {{ domain: number[], ticks: { x: number, label: string }[] }} chart.xAxis
 * @param {number[]} [chart.yTicks] fixed ticks, lowest first; round ones around the data by default
 * @param {object[]} chart.layers `{ type, points, maxGap?, ... }`, with points in order of x:
 *   `{ x, y }` for 'line' and 'dots', `{ x, low, high }` for 'band' and 'bars'. Null is a gap.
 */
export function layoutChart({ width, height, xAxis, yTicks, layers }) {
	const values = layers.flatMap(({ points }) => points.flatMap(valuesOf));
	if (values.length === 0) return null;
	const ticks = yTicks ?? roundTicks(Math.min(...values), Math.max(...values));
	const frame = {
		left: MARGIN.left,
		right: width - MARGIN.right,
		top: MARGIN.top,
		bottom: height - MARGIN.bottom,
	};
	const toX = linear(xAxis.domain, [frame.left + 6, frame.right]);
	const toY = linear([ticks[0], ticks.at(-1)], [frame.bottom, frame.top]);
	const at = (x, y) => [toX(x), toY(y)];

	return {
		frame,
		toX,
		toY,
		xTicks: xAxis.ticks.map(({ x, label }) => ({ x: toX(x), label })),
		yTicks: ticks.map((value) => ({ y: toY(value), label: String(value) })),
		layers: layers.map((layer) => {
			const { path, dotted } = SHAPES[layer.type](runsOf(layer), at, layer);
			const dots = dotted.map(({ x, y, color }) => ({
				x: toX(x),
				y: toY(y),
				color: color ?? layer.color,
			}));
			return { ...layer, path, dots };
		}),
	};
}

/** A laid-out layer's dots as one path for each colour, which draws far faster than a circle each. */
export function dotPaths({ dots, radius = 3.5 }) {
	const half = (dx) => `a${radius} ${radius} 0 1 0 ${dx} 0`;
	const circle = `m${-radius} 0${half(2 * radius)}${half(-2 * radius)}`;
	return [...groupBy(dots, ({ color }) => color)].map(([color, group]) => ({
		color,
		path: group.map(({ x, y }) => pathThrough([[x, y]]) + circle).join(''),
	}));
}

/** The x of the point with a value that is nearest to `pixelX`. */
export function nearestX({ layers, toX }, pixelX) {
	const xs = layers.flatMap(({ points }) =>
		points.filter((point) => valuesOf(point).length > 0).map(({ x }) => x)
	);
	return xs.reduce((best, x) =>
		Math.abs(toX(x) - pixelX) < Math.abs(toX(best) - pixelX) ? x : best
	);
}
