import { Fragment, memo } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { fonts, palette } from '@/constants/palette';
import { dotPaths } from '@/lib/charts/layout';

const LABEL = { fill: palette.muted, fontSize: 11, fontFamily: fonts.normal };

function pathStyle({ type, color, dashed, thickness, opacity }) {
	if (type === 'band')
		return { fill: color, stroke: color, strokeWidth: 1, opacity: opacity ?? 0.18 };
	return {
		fill: 'none',
		stroke: color,
		strokeWidth: thickness ?? (type === 'bars' ? 6 : 2),
		strokeLinecap: 'round',
		strokeLinejoin: 'round',
		strokeDasharray: dashed ? '3 5' : undefined,
		opacity,
	};
}

function ChartDrawing({ layout, width, height }) {
	const { frame, xTicks, yTicks, layers } = layout;
	const grid = yTicks.map(({ y }) => `M${frame.left} ${y}H${frame.right + 6}`).join('');
	return (
		<Svg width={width} height={height}>
			<Path d={grid} stroke={palette.border} />
			{yTicks.map(({ y, label }) => (
				<Text {...LABEL} key={label} x={frame.left - 8} y={y + 4} textAnchor="end">
					{label}
				</Text>
			))}
			{xTicks.map(({ x, label }) => (
				<Text {...LABEL} key={x} x={x} y={height - 6} textAnchor="middle">
					{label}
				</Text>
			))}
			{layers.map((layer, index) => (
				<Fragment key={index}>
					{layer.path ? <Path d={layer.path} {...pathStyle(layer)} /> : null}
					{dotPaths(layer).map(({ color, path }) => (
						<Path key={color} d={path} fill={color} opacity={layer.opacity} />
					))}
				</Fragment>
			))}
		</Svg>
	);
}

export default memo(ChartDrawing);
