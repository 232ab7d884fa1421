import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { layoutChart, nearestX } from '@/lib/charts/layout';
import ChartDrawing from './ChartDrawing';
import { useChartWidth } from './useChartWidth';

function Legend({ layers }) {
	return layers.map(({ label, color = palette.accent, type, opacity }) =>
		label ? (
			<View key={label} className="flex-row items-center gap-1.5">
				<View
					className={type === 'line' ? 'h-0.5 w-3' : 'h-2.5 w-2.5 rounded-full'}
					style={{ backgroundColor: color, opacity: opacity ?? (type === 'band' ? 0.4 : 1) }}
				/>
				<Text variant="caption">{label}</Text>
			</View>
		) : null
	);
}

/**
 * A chart of `layers` (see layoutChart; each may also have `color`, `label`, `dashed`, `opacity`,
 * `thickness` and `radius`). `summary` is read aloud in its place, `describe(x)` words the touched
 * point, and `empty` is shown when no layer has a value.
 */
export default function Chart({ xAxis, yTicks, layers, summary, describe, empty, height = 220 }) {
	const { width, ...measuring } = useChartWidth();
	const [touchedPixel, setTouchedPixel] = useState(null);
	const layout = useMemo(() => {
		const coloured = layers.map((layer) => ({ color: palette.accent, ...layer }));
		return layoutChart({ width, height, xAxis, yTicks, layers: coloured });
	}, [width, height, xAxis, yTicks, layers]);

	if (!layout) {
		return (
			<Text variant="secondary" className="py-6 text-center">
				{empty ?? 'Nothing to show for this period yet.'}
			</Text>
		);
	}

	const touchedX = touchedPixel === null ? null : nearestX(layout, touchedPixel);
	const touch = ({ nativeEvent }) => setTouchedPixel(nativeEvent.locationX);

	return (
		<View className="gap-1">
			<View
				{...measuring}
				accessible
				role="img"
				aria-label={summary}
				style={{ height }}
				onStartShouldSetResponder={() => Boolean(describe)}
				onResponderGrant={touch}
				onResponderMove={touch}
			>
				<View aria-hidden style={{ pointerEvents: 'none' }}>
					{width > 0 && <ChartDrawing layout={layout} width={width} height={height} />}
					{touchedX !== null && (
						<View
							className="absolute w-px bg-muted"
							style={{
								left: layout.toX(touchedX),
								top: layout.frame.top,
								height: layout.frame.bottom - layout.frame.top,
							}}
						/>
					)}
				</View>
			</View>
			<View className="min-h-5 flex-row flex-wrap items-center justify-center gap-x-4">
				{touchedX === null ? (
					<Legend layers={layers} />
				) : (
					<Text className="text-center font-medium text-sm" aria-live="polite">
						{describe(touchedX)}
					</Text>
				)}
			</View>
		</View>
	);
}
