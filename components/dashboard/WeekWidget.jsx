import { router } from 'expo-router';
import DayChart from '@/components/charts/DayChart';
import Widget from '@/components/ui/widget';
import { formatDate, formatWhole } from '@/lib/format';
import { MEASURE_LABELS } from '@/lib/readings';

export default function WeekWidget({ week: { from, to, measure, points } }) {
	const valueOn = (date) => formatWhole(points.find((point) => point.date === date).y, 'ms');
	const spoken = points
		.filter(({ y }) => y !== null)
		.map(({ date }) => `${formatDate(date, 'EEEE')} ${valueOn(date)}`);
	return (
		<Widget
			title="Morning HRV, 7 days"
			aside={`${MEASURE_LABELS[measure]}, ms`}
			className="pb-1"
			link={{ label: 'Trends', onPress: () => router.navigate('/trends') }}
		>
			<DayChart
				from={from}
				to={to}
				height={120}
				layers={[{ type: 'line', points }]}
				describe={valueOn}
				summary={`Morning ${MEASURE_LABELS[measure]}: ${spoken.join(', ')}`}
				empty="Readings taken between 04:00 and 11:00 draw this line."
			/>
		</Widget>
	);
}
