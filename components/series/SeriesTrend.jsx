import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState } from 'react';
import RangePicker from '@/components/RangePicker';
import Button from '@/components/ui/button';
import Message from '@/components/ui/message';
import QueryView from '@/components/ui/query-view';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { SHORT_DISCLAIMER } from '@/constants/disclaimer';
import { useFormat } from '@/hooks/useFormat';
import { useRange } from '@/hooks/useRange';
import { useSeriesTrend } from '@/hooks/useSeries';
import { useIsPremium } from '@/hooks/useSettings';
import { SERIES } from '@/lib/series';
import ChangeChart from './ChangeChart';
import StepRows from './StepRows';

const RUNS_PER_PAGE = 10;

function PastSeries({ runs }) {
	const format = useFormat();
	const [shown, setShown] = useState(RUNS_PER_PAGE);
	return (
		<>
			{runs.slice(0, shown).map(({ seriesId, date, timeOfDayMs, steps }) => (
				<Widget key={seriesId} title={format.day(date)} aside={format.time(timeOfDayMs)} flush>
					<StepRows steps={steps} onOpen={(id) => router.navigate(`/reading?id=${id}`)} />
				</Widget>
			))}
			{runs.length > shown && (
				<Button label="Show older" variant="link" onPress={() => setShown(shown + RUNS_PER_PAGE)} />
			)}
		</>
	);
}

/** The body of one series' page: its trend, and each time it was taken. */
export default function SeriesTrend({ kind }) {
	const [days, setDays] = useRange();
	const query = useSeriesTrend(kind, days);
	const start = { label: 'Start a series', onPress: () => router.navigate(`/series?kind=${kind}`) };

	return (
		<>
			{useIsPremium() && <RangePicker value={days} onChange={setDays} />}
			<QueryView query={query}>
				{({ runs, ...chart }) =>
					runs.length === 0 ? (
						<Message
							icon={HeartPulse}
							title={`No series in the last ${days} days`}
							text={`${SERIES[kind].about}. Repeat it on different days to see a trend.`}
							action={start}
						/>
					) : (
						<>
							<ChangeChart {...chart} />
							<Button {...start} />
							<PastSeries runs={runs} />
						</>
					)
				}
			</QueryView>
			<Text variant="caption">{SHORT_DISCLAIMER}</Text>
		</>
	);
}
