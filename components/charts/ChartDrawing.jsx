import { memo } from 'react';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { fonts, palette } from '@/constants/palette';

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
	return (
		<Svg width={width} height={height}>
			{yTicks.map(({ y, label }) => (
				<G key={label}>
					<Line x1={frame.left} x2={frame.right + 6} y1={y} y2={y} stroke={palette.border} />
					<Text {...LABEL} x={frame.left - 8} y={y + 4} textAnchor="end">
						{label}
					</Text>
				</G>
			))}
			{xTicks.map(({ x, label }) => (
				<Text {...LABEL} key={x} x={x} y={height - 6} textAnchor="middle">
					{label}
				</Text>
			))}
			{layers.map((layer, index) => (
				<G key={index}>
					{layer.path ? <Path d={layer.path} {...pathStyle(layer)} /> : null}
					{layer.dots.map(({ x, y, color }, dot) => (
						<Circle
							key={dot}
							cx={x}
							cy={y}
							r={layer.radius ?? 3.5}
							fill={color}
							opacity={layer.opacity}
						/>
					))}
				</G>
			))}
		</Svg>
	);
}

export default memo(ChartDrawing);
