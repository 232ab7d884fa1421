import DayChart from '@/components/charts/DayChart';
import RangePicker from '@/components/RangePicker';
import QueryView from '@/components/ui/query-view';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { SITUATION_LABELS } from '@/constants/tags';
import { useSituationTrends } from '@/hooks/useHeartRate';
import { useRange } from '@/hooks/useRange';
import { situationLayers } from '@/lib/heart-rate/charts';
import { describeFigures } from '@/lib/heart-rate/wording';

function SituationWidget({ trend: { situation, days, figures }, from, to, rangeDays }) {
	const title = SITUATION_LABELS[situation];
	const summary = describeFigures(figures);
	return (
		<Widget title={title}>
			<Text variant="secondary">{summary}</Text>
			<DayChart
				from={from}
				to={to}
				height={160}
				layers={situationLayers(days, rangeDays)}
				summary={`${title} heart rate chart. ${summary}.`}
				describe={(date) => describeFigures(days.find((day) => day.date === date))}
			/>
		</Widget>
	);
}

function Situations({ trends, ...range }) {
	const unused = trends
		.filter(({ figures }) => !figures)
		.map(({ situation }) => SITUATION_LABELS[situation].toLowerCase());
	return (
		<>
			{trends
				.filter(({ figures }) => figures)
				.map((trend) => (
					<SituationWidget key={`${trend.situation} ${range.from}`} trend={trend} {...range} />
				))}
			{unused.length > 0 && (
				<Text variant="secondary">
					No readings in this period for: {unused.join(', ')}. Choose a situation when you save a
					heart rate reading to start its trend.
				</Text>
			)}
		</>
	);
}

export default function SituationTrends() {
	const [days, setDays] = useRange();
	const query = useSituationTrends(days);
	return (
		<>
			<Text variant="title" className="mt-2">
				Trends by situation
			</Text>
			<RangePicker value={days} onChange={setDays} />
			<QueryView query={query}>{(result) => <Situations {...result} />}</QueryView>
		</>
	);
}
