import { Stack, useLocalSearchParams } from 'expo-router';
import SeriesTrend from '@/components/series/SeriesTrend';
import SeriesWidget from '@/components/series/SeriesWidget';
import Screen from '@/components/ui/screen';
import { isSeriesKind, SERIES } from '@/lib/series';

export default function SeriesTrendRoute() {
	const { kind } = useLocalSearchParams();
	const isKnown = isSeriesKind(kind);
	return (
		<Screen>
			<Stack.Screen options={{ title: isKnown ? SERIES[kind].title : 'Choose a series' }} />
			{isKnown ? <SeriesTrend kind={kind} /> : <SeriesWidget />}
		</Screen>
	);
}
