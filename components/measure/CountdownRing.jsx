import Heart from 'lucide-react-native/icons/heart';
import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
	Easing,
	useAnimatedProps,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { formatWhole } from '@/lib/format';

const RADIUS = 48;
const AROUND = 2 * Math.PI * RADIUS;
const RING = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 4 };
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The live heart rate inside a ring that fills as the countdown runs. */
export default function CountdownRing({ seconds, secondsLeft, heartRateBpm }) {
	const size = Math.min(260, Math.max(180, 0.31 * useWindowDimensions().height));
	const shareLeft = useSharedValue(1);
	useEffect(() => {
		const second = { duration: 1000, easing: Easing.linear };
		shareLeft.set(withTiming(Math.max(0, secondsLeft - 1) / seconds, second));
	}, [shareLeft, seconds, secondsLeft]);
	const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: AROUND * shareLeft.get() }));

	return (
		<View className="items-center gap-3">
			<View className="items-center justify-center" style={{ width: size, height: size }}>
				<View aria-hidden className="absolute inset-0 -rotate-90">
					<Svg width={size} height={size} viewBox="0 0 100 100">
						<Circle {...RING} stroke={palette.border} />
						<AnimatedCircle
							{...RING}
							animatedProps={animatedProps}
							stroke={palette.accent}
							strokeDasharray={[AROUND, AROUND]}
							strokeLinecap="round"
						/>
					</Svg>
				</View>
				<Heart size={22} color={palette.low} fill={heartRateBpm === null ? 'none' : palette.low} />
				<View accessible className="items-center">
					<Text variant="display">{formatWhole(heartRateBpm)}</Text>
					<Text variant="secondary">bpm</Text>
				</View>
			</View>
			<Text role="timer" variant="strong" style={{ fontVariant: ['tabular-nums'] }}>
				{secondsLeft} s left
			</Text>
		</View>
	);
}
