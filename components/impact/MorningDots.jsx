import Chart from '@/components/charts/Chart';
import Widget from '@/components/ui/widget';
import { palette } from '@/constants/palette';
import { formatCount, formatWhole } from '@/lib/format';
import { scatterOffset } from '@/lib/impact/geometry';
import { describeSides } from '@/lib/impact/wording';

const COLUMN_WIDTH = 0.6;
const CROWDED_DOTS = 120;

/** Every counted morning as a dot, in a column without the habit and one with it. */
export default function MorningDots({ row, dots }) {
	const columns = [
		{ x: 0, name: 'Without', isAfter: false, meanMs: row.meanWithoutMs, color: palette.muted },
		{ x: 1, name: 'With', isAfter: true, meanMs: row.meanWithMs, color: palette.accent },
	].map((column) => ({ ...column, dots: dots.filter((dot) => dot.isAfter === column.isAfter) }));

	const dotLayers = columns.map((column) => ({
		type: 'dots',
		color: column.color,
		opacity: 0.75,
		radius: dots.length > CROWDED_DOTS ? 2.5 : 4,
		points: column.dots.map(({ hrvMs }, i) => ({
			x: column.x + COLUMN_WIDTH * scatterOffset(i),
			y: hrvMs,
		})),
	}));
	const meanLayers = columns.map(({ x, meanMs }) => ({
		type: 'line',
		color: palette.foreground,
		radius: 0,
		label: x === 0 ? 'Average' : undefined,
		points: [-0.6, 0.6].map((end) => ({ x: x + end * COLUMN_WIDTH, y: meanMs })),
	}));
	const ticks = columns.map(({ x, name, meanMs }) => ({
		x,
		label: `${name}: ${formatWhole(meanMs, 'ms')}`,
	}));
	const summary = columns
		.map(
			(column, i) =>
				`${ticks[i].label} on average over ${formatCount(column.dots.length, 'morning')}.`
		)
		.join(' ');

	return (
		<Widget title="Each morning" aside={describeSides(row)}>
			<Chart
				xAxis={{ domain: [-0.45, 1.45], ticks }}
				layers={[...dotLayers, ...meanLayers]}
				summary={summary}
			/>
		</Widget>
	);
}
