import { View } from 'react-native';

const HEIGHTS = [6, 10, 14];

/** Three rising bars, of which the first `count` are lit. Words beside it must say the same. */
export default function SignalBars({ count, color }) {
	return (
		<View aria-hidden className="flex-row items-end gap-0.5">
			{HEIGHTS.map((height, index) => (
				<View
					key={height}
					className="w-1 rounded-full"
					style={{ height, backgroundColor: color, opacity: index < count ? 1 : 0.3 }}
				/>
			))}
		</View>
	);
}
