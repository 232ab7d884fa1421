import { View } from 'react-native';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { SIGNAL_LABELS } from '@/lib/reading-display';

const BAR_HEIGHTS = [6, 10, 14];
const LOOKS = {
	unknown: { bars: 0 },
	poor: { bars: 1, color: palette.low },
	fair: { bars: 2, color: palette.moderate },
	good: { bars: 3, color: palette.good },
};

export default function SignalMeter({ level }) {
	const { bars, color } = LOOKS[level];
	return (
		<View className="flex-row items-center gap-2">
			<View aria-hidden className="flex-row items-end gap-0.5">
				{BAR_HEIGHTS.map((height, index) => (
					<View
						key={height}
						className="w-1 rounded-full"
						style={{ height, backgroundColor: index < bars ? color : palette.border }}
					/>
				))}
			</View>
			<Text className="shrink font-semibold text-sm">Signal: {SIGNAL_LABELS[level]}</Text>
		</View>
	);
}
