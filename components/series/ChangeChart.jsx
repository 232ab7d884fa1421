import { View } from 'react-native';
import DayChart from '@/components/charts/DayChart';
import Stat from '@/components/ui/stat';
import Widget from '@/components/ui/widget';
import { palette } from '@/constants/palette';
import { formatCount, formatSigned, MISSING } from '@/lib/format';
import { formatChange } from '@/lib/series-wording';

const COLORS = [palette.accent, palette.foreground];

const basisOf = (count) => (count ? `Median of ${formatCount(count, 'series', 'series')}` : null);

/** The change from the first reading at each later step, day by day. */
export default function ChangeChart({ from, to, trends }) {
	const layers = trends.map(({ label, points }, index) => ({
		type: 'line',
		maxGap: Infinity,
		color: COLORS[index],
		label,
		points,
	}));
	const wordEach = (bpmOf) =>
		trends
			.filter((trend) => bpmOf(trend) != null)
			.map((trend) => `${trend.label} ${formatChange(bpmOf(trend))}`)
			.join(', ');

	return (
		<Widget title="Change from the first reading">
			<View className="flex-row flex-wrap gap-3">
				{trends.map(({ label, count, medianBpm }) => (
					<Stat
						key={label}
						label={label}
						value={count ? formatSigned(medianBpm) : MISSING}
						unit={count ? 'bpm' : null}
						detail={basisOf(count)}
					/>
				))}
			</View>
			<DayChart
				from={from}
				to={to}
				layers={layers}
				summary={`Change in heart rate by day. Median: ${wordEach(({ medianBpm }) => medianBpm)}.`}
				describe={(date) => wordEach(({ points }) => points.find((p) => p.date === date)?.y)}
				empty="The trend starts with the first series that you take on schedule."
			/>
		</Widget>
	);
}
