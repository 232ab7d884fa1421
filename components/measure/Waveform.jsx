import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { palette } from '@/constants/palette';
import { WAVE_MS } from '@/lib/reading-display';

const WIDTH = 350;
const HEIGHT = 110;
const SWING = 44;
const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A curve that passes midway between neighbouring points, with the newest at the right edge. */
function curveThrough(points) {
	'worklet';
	if (points.length < 2) return `M0 ${HEIGHT / 2}H${WIDTH}`;
	const newestMs = points[points.length - 1][0];
	const xs = points.map((point) => WIDTH * (1 - (newestMs - point[0]) / WAVE_MS));
	const ys = points.map((point) => HEIGHT / 2 - SWING * point[1]);
	const place = (x, y) => `${x.toFixed(1)} ${y.toFixed(1)}`;
	let path = `M${place(xs[0], ys[0])}`;
	for (let at = 1; at < points.length - 1; at += 1) {
		const midway = place((xs[at] + xs[at + 1]) / 2, (ys[at] + ys[at + 1]) / 2);
		path += `Q${place(xs[at], ys[at])} ${midway}`;
	}
	return path;
}

/** Draws the shared value `wave` on the UI thread, in grey while it is not known to be a pulse. */
export default function Waveform({ wave, isLive }) {
	const animatedProps = useAnimatedProps(() => ({ d: curveThrough(wave.get()) }));
	return (
		<View
			accessible
			role="img"
			aria-label="Live pulse waveform"
			style={{ aspectRatio: WIDTH / HEIGHT }}
		>
			<Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
				<AnimatedPath
					animatedProps={animatedProps}
					fill="none"
					stroke={isLive ? palette.accent : palette.muted}
					strokeWidth={2.5}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
			</Svg>
		</View>
	);
}
