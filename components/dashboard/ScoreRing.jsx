import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
	Easing,
	useAnimatedProps,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { MISSING } from '@/lib/format';
import { BAND_LABELS, bandOf } from '@/lib/recovery/score';

const SIZE = 172;
const THICKNESS = 13;
const RADIUS = (SIZE - THICKNESS) / 2;
const LENGTH = 2 * Math.PI * RADIUS;
const TRACK = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: THICKNESS, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The score in its band's colour. Without a score, `progress` (0 to 1) fills the ring instead. */
export default function ScoreRing({ score, progress = 0, caption }) {
	const band = score === null ? null : bandOf(score);
	const target = score === null ? progress : score / 100;
	const filled = useSharedValue(0);
	const arc = useAnimatedProps(() => ({ strokeDashoffset: LENGTH * (1 - filled.get()) }));

	// Reanimated skips the animation when the device asks for reduced motion.
	useEffect(() => {
		filled.set(withTiming(target, { duration: 800, easing: Easing.out(Easing.cubic) }));
	}, [filled, target]);

	return (
		<View className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
			<View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
				<Svg width={SIZE} height={SIZE}>
					<Circle {...TRACK} stroke={palette.border} />
					{target > 0 && (
						<AnimatedCircle
							{...TRACK}
							stroke={palette[band ?? 'accent']}
							strokeLinecap="round"
							strokeDasharray={[LENGTH, LENGTH]}
							animatedProps={arc}
						/>
					)}
				</Svg>
			</View>
			<Text variant="display" className={band ? '' : 'text-muted'}>
				{score ?? MISSING}
			</Text>
			<Text
				variant="strong"
				maxFontSizeMultiplier={1.3}
				className="-mt-1"
				style={{ color: palette[band ?? 'muted'] }}
			>
				{caption ?? BAND_LABELS[band] ?? 'No score'}
			</Text>
		</View>
	);
}
