import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import CheckBadge from '@/components/readings/CheckBadge';
import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { useFormat } from '@/hooks/useFormat';
import { formatWhole } from '@/lib/format';
import { headlineHrv, MEASURE_LABELS, sourceNameOf } from '@/lib/readings';

function MetricRow({ icon, title, reading, value, unit, href }) {
	const format = useFormat();
	return (
		<ListRow
			icon={icon}
			title={title}
			detail={reading ? `${sourceNameOf(reading)} · ${format.readingTime(reading)}` : 'None today'}
			value={
				<Text variant="number" className="text-2xl">
					{formatWhole(value)}
					<Text variant="secondary" capped>{` ${unit}`}</Text>
				</Text>
			}
			onPress={() => router.navigate(href)}
		>
			{reading && <CheckBadge reading={reading} />}
		</ListRow>
	);
}

export default function TodayWidget({ hrv, heartRate, restingHr }) {
	const headline = hrv && headlineHrv(hrv);
	return (
		<Widget title="Today" flush>
			<MetricRow
				icon={Activity}
				title={headline ? `HRV (${MEASURE_LABELS[headline.measure]})` : 'HRV'}
				reading={hrv}
				value={headline?.valueMs}
				unit="ms"
				href={hrv ? `/reading?id=${hrv.id}` : '/measure'}
			/>
			<MetricRow
				icon={Heart}
				title="Heart rate"
				reading={heartRate}
				value={heartRate?.heartRateBpm}
				unit="bpm"
				href="/heart-rate"
			/>
			<MetricRow
				icon={Moon}
				title="Resting heart rate"
				reading={restingHr}
				value={restingHr?.heartRateBpm}
				unit="bpm"
				href={restingHr ? `/reading?id=${restingHr.id}` : '/score'}
			/>
		</Widget>
	);
}
