import { View } from 'react-native';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { palette } from '@/constants/palette';
import { useFormat } from '@/hooks/useFormat';
import { formatWhole } from '@/lib/format';
import CoverageStrip from './CoverageStrip';
import { METRIC_LOOKS } from './metrics';

function MetricRow({ look: { title, icon: Icon, unit }, metric: { latest, days, isAllowed } }) {
	const format = useFormat();
	const time = latest?.timeOfDayMs == null ? '' : `, ${format.time(latest.timeOfDayMs)}`;
	const detail = latest
		? [format.day(latest.date) + time, latest.originName, latest.measure]
				.filter(Boolean)
				.join(' · ')
		: 'Nothing received';

	return (
		<View className="gap-0.5 border-t border-border px-4 py-3">
			<View className="flex-row items-center gap-2">
				<Icon size={18} color={palette.accent} />
				<View className="min-w-0 flex-1 flex-row flex-wrap justify-between gap-x-2">
					<Text className="shrink">{title}</Text>
					{latest?.value == null ? null : (
						<Text variant="strong">
							{unit ? formatWhole(latest.value, unit) : format.sleep(latest.value)}
						</Text>
					)}
				</View>
			</View>
			<Text variant="secondary">{detail}</Text>
			{isAllowed ? null : <Text className="text-sm text-moderate">Access is turned off</Text>}
			<CoverageStrip title={title} days={days} />
		</View>
	);
}

export default function MetricsCard({ metrics }) {
	return (
		<Widget title="Latest data" aside="Last 7 days" flush>
			{METRIC_LOOKS.map((look) => (
				<MetricRow key={look.id} look={look} metric={metrics[look.id]} />
			))}
		</Widget>
	);
}
