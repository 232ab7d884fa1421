import { View } from 'react-native';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { formatSigned } from '@/lib/format';
import { axisReach } from '@/lib/impact/geometry';
import { describeRange, explainEvidence, signedPercent, twinNames } from '@/lib/impact/wording';
import EffectAxis from './EffectAxis';
import EffectBar from './EffectBar';
import EvidenceMeter from './EvidenceMeter';
import { toneOf } from './tone';

/** A tag's headline: the plain change, how far to trust it, and the adjusted effect. */
export default function Verdict({ row, together }) {
	const color = toneOf(row);
	const adjusted = together ?? row;
	const reach = axisReach([adjusted]);
	return (
		<Widget>
			<View>
				<Text variant="secondary">Average HRV the next morning</Text>
				<View className="flex-row flex-wrap items-baseline gap-x-3">
					<Text variant="display" style={{ color }}>
						{signedPercent(row.meanChange)}
					</Text>
					<Text className="text-muted">{formatSigned(row.meanChangeMs)} ms</Text>
				</View>
				<EvidenceMeter line={row} color={color} />
			</View>
			<Text>{explainEvidence(row)}</Text>
			<View className="gap-1.5 border-t border-border pt-3">
				<Text variant="secondary">
					{together ? `Together with ${twinNames(row)}` : 'Adjusted for your other habits'}:{' '}
					<Text className="font-semibold text-sm">{signedPercent(adjusted.effect)}</Text>,{' '}
					{describeRange(adjusted, signedPercent)}
				</Text>
				<EffectBar line={adjusted} reach={reach} color={toneOf(adjusted)} />
				<EffectAxis reach={reach} />
			</View>
		</Widget>
	);
}
