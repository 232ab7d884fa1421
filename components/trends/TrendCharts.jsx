import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Message from '@/components/ui/message';
import QueryView from '@/components/ui/query-view';
import { useTrends } from '@/hooks/useTrends';
import TrendCard from './TrendCard';

function Charts({ series, from, to }) {
	if (series.every(({ points }) => points.every(({ y }) => y === null))) {
		return (
			<Message
				icon={ChartLine}
				title="No mornings in this period"
				text="Trends follow your first HRV reading from 04:00 to 11:00 each day, from the camera or a wearable."
				action={{ label: 'Take a reading', onPress: () => router.navigate('/measure') }}
			/>
		);
	}
	return series.map((one) => (
		<TrendCard key={`${one.title} ${from}`} series={one} from={from} to={to} />
	));
}

export default function TrendCharts({ days }) {
	return <QueryView query={useTrends(days)}>{(trends) => <Charts {...trends} />}</QueryView>;
}
