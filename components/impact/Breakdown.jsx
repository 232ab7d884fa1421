import { View } from 'react-native';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { formatCount } from '@/lib/format';
import { MIN_DAYS } from '@/lib/impact/evidence';
import { axisReach } from '@/lib/impact/geometry';
import { describeRange, signedPercent } from '@/lib/impact/wording';
import EffectBar from './EffectBar';
import EvidenceMeter from './EvidenceMeter';
import { toneOf } from './tone';

function Line({ line, reach }) {
	const { label, format = signedPercent, higherIsBetter, step } = line;
	const color = toneOf(line, higherIsBetter);
	const fewest = Math.min(line.daysWith, line.daysWithout);
	return (
		<View accessible className="gap-1.5 border-t border-border px-4 py-3">
			<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
				<Text className="shrink">
					{label} <Text variant="caption">{formatCount(line.daysWith, 'day')}</Text>
				</Text>
				<Text variant={line.effect === null ? 'secondary' : 'strong'} style={{ color }}>
					{line.effect === null ? `Needs ${MIN_DAYS - fewest} more` : format(line.effect)}
				</Text>
			</View>
			{line.effect !== null && (
				<>
					<EffectBar line={line} reach={step ? axisReach([line], step) : reach} color={color} />
					<View className="flex-row flex-wrap items-center justify-between gap-x-3">
						<EvidenceMeter line={line} color={color} />
						<Text variant="caption">{describeRange(line, format)}</Text>
					</View>
				</>
			)}
		</View>
	);
}

/**
 * A card of adjusted effects, each with a `label`. They share one axis in percent, unless a line
 * has its own `format` and axis `step`. Nothing is drawn for no lines.
 */
export default function Breakdown({ title, lines }) {
	if (lines.length === 0) return null;
	const reach = axisReach(lines);
	return (
		<Widget title={title} aside="Adjusted" flush>
			{lines.map((line) => (
				<Line key={line.label} line={line} reach={reach} />
			))}
		</Widget>
	);
}
