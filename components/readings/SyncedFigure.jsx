import { View } from 'react-native';
import Headline from '@/components/ui/headline';
import { formatWhole } from '@/lib/format';
import { headlineHrv, KIND_LABELS, MEASURE_LABELS } from '@/lib/readings';
import CheckBadge from './CheckBadge';

/** The one value that a wearable's reading has. */
export default function SyncedFigure({ reading }) {
	const hrv = headlineHrv(reading);
	return (
		<View className="items-center py-2">
			<Headline
				label={hrv ? `HRV (${MEASURE_LABELS[hrv.measure]})` : KIND_LABELS[reading.kind]}
				value={formatWhole(hrv ? hrv.valueMs : reading.heartRateBpm)}
				unit={hrv ? 'ms' : 'bpm'}
			/>
			<View>
				<CheckBadge reading={reading} />
			</View>
		</View>
	);
}
