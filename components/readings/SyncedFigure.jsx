import { View } from 'react-native';
import Text from '@/components/ui/text';
import { formatWhole } from '@/lib/format';
import { headlineHrv, KIND_LABELS, MEASURE_LABELS } from '@/lib/readings';
import CheckBadge from './CheckBadge';

/** The one value that a wearable's reading has. */
export default function SyncedFigure({ reading }) {
	const hrv = headlineHrv(reading);
	return (
		<View accessible className="items-center py-2">
			<Text variant="secondary">
				{hrv ? `HRV (${MEASURE_LABELS[hrv.measure]})` : KIND_LABELS[reading.kind]}
			</Text>
			<Text variant="display">
				{formatWhole(hrv ? hrv.valueMs : reading.heartRateBpm)}
				<Text className="text-xl text-muted"> {hrv ? 'ms' : 'bpm'}</Text>
			</Text>
			<View>
				<CheckBadge reading={reading} />
			</View>
		</View>
	);
}
