import Heart from 'lucide-react-native/icons/heart';
import { useMemo } from 'react';
import { View } from 'react-native';
import Chart from '@/components/charts/Chart';
import Message from '@/components/ui/message';
import Stat from '@/components/ui/stat';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { useFormat } from '@/hooks/useFormat';
import { formatWhole } from '@/lib/format';
import { hourlyChart } from '@/lib/heart-rate/charts';
import { describeSources, formatSpread } from '@/lib/heart-rate/wording';

export default function DayWidget({ day, isToday }) {
	const { time } = useFormat();
	const chart = useMemo(() => hourlyChart(day, time), [day, time]);
	const { figures, restingBpm } = day;
	const resting =
		restingBpm === null ? '' : ` Resting heart rate: ${formatWhole(restingBpm, 'bpm')}.`;

	if (!figures) {
		const next = isToday ? 'Take a 30-second reading' : 'Step to another day';
		return (
			<Widget>
				<Message
					icon={Heart}
					title={isToday ? 'Nothing to chart yet today' : 'Nothing to chart on this day'}
					text={`${next}, or sync a wearable to see each hour's range.${resting}`}
				/>
			</Widget>
		);
	}
	return (
		<Widget>
			<View className="flex-row flex-wrap gap-x-3 gap-y-2">
				<Stat label="Minimum" value={formatWhole(figures.minBpm)} detail="bpm" />
				<Stat label="Mean" value={formatWhole(figures.meanBpm)} detail="bpm" />
				<Stat label="Maximum" value={formatWhole(figures.maxBpm)} detail="bpm" />
			</View>
			<Chart
				{...chart}
				summary={`Heart rate by time of day: ${formatSpread(figures)}.${resting}`}
			/>
			<Text variant="caption" className="text-center">
				From {describeSources(day)}
			</Text>
		</Widget>
	);
}
