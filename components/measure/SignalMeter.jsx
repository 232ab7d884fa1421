import { View } from 'react-native';
import SignalBars from '@/components/ui/signal-bars';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { SIGNAL_LABELS } from '@/lib/reading-display';

const LOOKS = {
	unknown: { bars: 0, color: palette.muted },
	poor: { bars: 1, color: palette.low },
	fair: { bars: 2, color: palette.moderate },
	good: { bars: 3, color: palette.good },
};

export default function SignalMeter({ level }) {
	const { bars, color } = LOOKS[level];
	return (
		<View className="flex-row items-center gap-2">
			<SignalBars count={bars} color={color} />
			<Text capped className="shrink font-semibold text-sm">
				Signal: {SIGNAL_LABELS[level]}
			</Text>
		</View>
	);
}
