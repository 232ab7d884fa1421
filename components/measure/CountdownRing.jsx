import Heart from 'lucide-react-native/icons/heart';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import Ring from '@/components/ui/ring';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { formatWhole } from '@/lib/format';

/** The live heart rate inside a ring that fills as the countdown runs. */
export default function CountdownRing({ seconds, secondsLeft, heartRateBpm }) {
	const size = Math.min(260, Math.max(180, 0.31 * useWindowDimensions().height));
	const filled = useSharedValue(0);
	useEffect(() => {
		const second = { duration: 1000, easing: Easing.linear };
		filled.set(withTiming(1 - Math.max(0, secondsLeft - 1) / seconds, second));
	}, [filled, seconds, secondsLeft]);

	return (
		<View className="items-center gap-3">
			<Ring size={size} thickness={10} color={palette.accent} filled={filled}>
				<Heart size={22} color={palette.low} fill={heartRateBpm === null ? 'none' : palette.low} />
				<View accessible className="items-center">
					<Text variant="display">{formatWhole(heartRateBpm)}</Text>
					<Text variant="secondary" capped>
						bpm
					</Text>
				</View>
			</Ring>
			<Text role="timer" variant="strong" style={{ fontVariant: ['tabular-nums'] }}>
				{secondsLeft} s left
			</Text>
		</View>
	);
}
