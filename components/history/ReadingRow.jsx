import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import CheckBadge from '@/components/readings/CheckBadge';
import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';
import { SITUATION_LABELS, tagLabel } from '@/constants/tags';
import { useFormat } from '@/hooks/useFormat';
import { formatWhole } from '@/lib/format';
import { headlineHrv, MEASURE_LABELS, SOURCE_LABELS } from '@/lib/readings';

const ICONS = { hrv_hr: Activity, hr_only: Heart, resting_hr: Moon };

const joined = (parts) => parts.filter(Boolean).join(' · ');

export default function ReadingRow({ reading }) {
	const format = useFormat();
	const { id, kind, source, heartRateBpm, situation, tags } = reading;
	const hrv = headlineHrv(reading);
	const labels = joined([SITUATION_LABELS[situation], ...tags.map(tagLabel)]);
	return (
		<ListRow
			card
			icon={ICONS[kind]}
			title={joined([
				hrv && `${formatWhole(hrv.valueMs, 'ms')} ${MEASURE_LABELS[hrv.measure]}`,
				heartRateBpm !== null &&
					formatWhole(heartRateBpm, kind === 'resting_hr' ? 'bpm resting' : 'bpm'),
			])}
			detail={joined([format.readingTime(reading), SOURCE_LABELS[source]])}
			onPress={() => router.navigate(`/reading?id=${id}`)}
		>
			{labels ? <Text className="text-sm">{labels}</Text> : null}
			<CheckBadge reading={reading} />
		</ListRow>
	);
}
