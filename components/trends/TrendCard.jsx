import DayChart from '@/components/charts/DayChart';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { describeSeriesDay, summariseSeries } from '@/lib/trends/wording';

const WHEN_EMPTY = {
	hrv: 'No morning HRV in this period. Measure between 04:00 and 11:00, or sync a wearable.',
	rhr: 'No resting heart rate in this period. It comes from a wearable or a morning HRV reading.',
	score: 'No scores in this period. The first comes after three mornings of baseline.',
};

export default function TrendCard({ series, from, to }) {
	const summary = summariseSeries(series);
	return (
		<Widget title={series.title}>
			<Text variant="secondary">{summary ?? WHEN_EMPTY[series.metric]}</Text>
			{summary && (
				<DayChart
					from={from}
					to={to}
					layers={series.layers}
					yTicks={series.yTicks}
					summary={`${series.title} chart. ${summary}.`}
					describe={(date) => describeSeriesDay(series, date)}
				/>
			)}
		</Widget>
	);
}
