import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { palette } from '@/constants/palette';
import { CAPPED_SCALE } from './text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/**
 * A ring around `children`, filled from the top by the shared value `filled` (0 to 1), or empty with
 * no `color`. It grows with the capped text inside it, from `size` up to the width of a small phone.
 */
export default function Ring({ size, thickness, color, filled, children }) {
	const { fontScale } = useWindowDimensions();
	const across = Math.min(280, size * Math.min(Math.max(1, fontScale), CAPPED_SCALE));
	const radius = (across - thickness) / 2;
	const around = 2 * Math.PI * radius;
	const circle = {
		cx: across / 2,
		cy: across / 2,
		r: radius,
		strokeWidth: thickness,
		fill: 'none',
	};
	const arc = useAnimatedProps(() => ({ strokeDashoffset: around * (1 - filled.get()) }));

	return (
		<View className="items-center justify-center" style={{ width: across, height: across }}>
			<View aria-hidden className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
				<Svg width={across} height={across}>
					<Circle {...circle} stroke={palette.border} />
					{color && (
						<AnimatedCircle
							{...circle}
							stroke={color}
							strokeLinecap="round"
							strokeDasharray={[around, around]}
							animatedProps={arc}
						/>
					)}
				</Svg>
			</View>
			{children}
		</View>
	);
}
