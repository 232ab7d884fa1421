import fc from 'fast-check';
import { dayNumber, shiftDay } from '@/lib/days';
import { dayAxis, roundTicks } from '../axes';
import { dayChart } from '../days';
import { dotPaths, layoutChart, nearestX } from '../layout';

const FROM = '2026-03-05';
const TO = '2026-03-11';

/** A week's chart of one layer; an undefined value leaves its day out. */
function weekOf(values, type = 'line') {
	const points = values.flatMap((y, index) => {
		const value = type === 'band' ? { low: y, high: y && y + 5 } : { y };
		return y === undefined ? [] : { date: shiftDay(FROM, index), ...value };
	});
	const chart = dayChart({ from: FROM, to: TO, layers: [{ type, points }] });
	return layoutChart({ width: 320, height: 160, ...chart });
}

const runLengths = ({ layers: [{ path }] }) =>
	path.match(/M[^M]+/g).map((run) => run.split('L').length);

test('a chart with no value has no layout', () => {
	expect(weekOf([])).toBeNull();
	expect(weekOf([null, null])).toBeNull();
});

test('a missing or null day breaks lines and bands, and zero does not', () => {
	expect(runLengths(weekOf([50, 52, undefined, 51, null, 0, 53]))).toEqual([2, 1, 2]);
	expect(runLengths(weekOf([50, 52, null, 51, 52, 53], 'band'))).toEqual([4, 6]);
});

test.each([[[50]], [[50, 50, 50]]])('constant values %j lie across the middle', (values) => {
	const { frame, layers } = weekOf(values);
	expect(layers[0].dots.map(({ y }) => y)).toEqual(
		values.map(() => (frame.top + frame.bottom) / 2)
	);
});

test('a long line has dots only where a point stands alone', () => {
	const points = [...Array.from({ length: 40 }, (_, x) => ({ x, y: 50 })), { x: 45, y: 60 }];
	const { layers, toX } = layoutChart({
		width: 320,
		height: 160,
		xAxis: { domain: [0, 45], ticks: [] },
		layers: [{ type: 'line', maxGap: 1, points }],
	});
	expect(layers[0].dots.map(({ x }) => x)).toEqual([toX(45)]);
});

test('a touch picks the nearest day that has a value', () => {
	const layout = weekOf([50, null, null, 52]);
	const first = dayNumber(FROM);
	expect(nearestX(layout, layout.toX(first + 2))).toBe(first + 3);
	expect(nearestX(layout, -100)).toBe(first);
});

test('three to six whole ticks enclose any values, and none is negative unless a value is', () => {
	const half = fc.integer({ min: -60, max: 600 }).map((value) => value / 2);
	fc.assert(
		fc.property(half, half, (a, b) => {
			const [low, high] = [Math.min(a, b), Math.max(a, b)];
			const ticks = roundTicks(low, high);
			expect(ticks.length).toBeGreaterThanOrEqual(3);
			expect(ticks.length).toBeLessThanOrEqual(6);
			expect(ticks.every(Number.isInteger)).toBe(true);
			expect(ticks[0]).toBeLessThanOrEqual(low);
			expect(ticks.at(-1)).toBeGreaterThanOrEqual(high);
			expect(ticks[0] < 0).toBe(low < 0);
		}),
		{
			examples: [
				[50, 51],
				[0, 0],
			],
		}
	);
});

test('the day axis names each day of a week, and four dates of a longer range', () => {
	const labels = (from) => dayAxis(from, TO).ticks.map(({ label }) => label);
	expect(labels(FROM)).toEqual(['Thu', 'Fri', 'Sat', 'Sun', 'Mon', 'Tue', 'Wed']);
	expect(labels('2026-02-10')).toEqual(['Feb 12', 'Feb 21', 'Mar 2', 'Mar 11']);
});

test('dots make one path for each colour, with a whole circle around each point', () => {
	const dots = [
		{ x: 10, y: 20, color: 'red' },
		{ x: 30, y: 40, color: 'blue' },
		{ x: 50, y: 60, color: 'red' },
	];
	const circle = 'm-2 0a2 2 0 1 0 4 0a2 2 0 1 0 -4 0';
	expect(dotPaths({ dots, radius: 2 })).toEqual([
		{ color: 'red', path: `M10.0 20.0${circle}M50.0 60.0${circle}` },
		{ color: 'blue', path: `M30.0 40.0${circle}` },
	]);
});
