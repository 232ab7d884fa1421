import { useLocalSearchParams } from 'expo-router';
import SeriesFlow from '@/components/series/SeriesFlow';
import SeriesWidget from '@/components/series/SeriesWidget';
import Sheet from '@/components/ui/sheet';
import { isSeriesKind } from '@/lib/series';

export default function SeriesRoute() {
	const { kind } = useLocalSearchParams();
	if (isSeriesKind(kind)) return <SeriesFlow key={kind} kind={kind} />;
	return (
		<Sheet title="Choose a series">
			<SeriesWidget />
		</Sheet>
	);
}
