import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';

const OUTLINE = { stroke: palette.muted, strokeWidth: 1.5 };

function Lens({ y }) {
	return (
		<G>
			<Circle cx={84} cy={y} r={14} fill={palette.background} {...OUTLINE} />
			<Circle cx={84} cy={y} r={6} fill={palette.border} />
		</G>
	);
}

/** The back of a phone, with a fingertip lying across the torch and the lens beside it. */
function Picture({ height }) {
	return (
		<Svg width={height * 1.5} height={height} viewBox="0 0 240 160">
			<Path
				d="M52 160V32a26 26 0 0 1 26-26h84a26 26 0 0 1 26 26v128"
				fill={palette.card}
				{...OUTLINE}
			/>
			<Rect x={62} y={16} width={72} height={80} rx={20} fill={palette.border} />
			<Lens y={38} />
			<Lens y={74} />
			<Circle cx={114} cy={74} r={13} fill={palette.moderate} opacity={0.35} />
			<Circle cx={114} cy={74} r={6} fill={palette.foreground} />
			<Path
				d="M238 64c-40-6-96-9-150-9a20 20 0 0 0 0 40c50 1 104 7 150 17"
				fill={palette.accent}
				fillOpacity={0.3}
				stroke={palette.link}
				strokeWidth={2}
				strokeLinecap="round"
			/>
			<Path
				d="M146 68q4 10-1 21M154 69q4 10-1 21M208 73q4 12-2 24"
				fill="none"
				stroke={palette.link}
				strokeWidth={1.5}
				strokeLinecap="round"
			/>
		</Svg>
	);
}

/** Where the finger goes. Without a torch, as in most browsers, a lamp has to light it. */
export default function PlacementHelp({ hasTorch = true }) {
	const height = Math.min(180, 0.2 * useWindowDimensions().height);
	return (
		<View className="items-center gap-2">
			<View aria-hidden className="mb-2">
				<Picture height={height} />
			</View>
			<Text variant="heading" className="text-center">
				{hasTorch ? 'Cover the lens beside the torch' : 'This camera has no torch'}
			</Text>
			<Text variant="secondary" className="text-center">
				{hasTorch
					? 'Rest a fingertip lightly over both, with your hand on a table or your lap.'
					: 'Rest a fingertip lightly on the lens, and shine a bright lamp through it.'}
			</Text>
		</View>
	);
}
