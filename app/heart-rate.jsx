import { Stack } from 'expo-router';
import DaySection from '@/components/heart-rate/DaySection';
import SituationTrends from '@/components/heart-rate/SituationTrends';
import SeriesWidget from '@/components/series/SeriesWidget';
import Screen from '@/components/ui/screen';

export default function HeartRateRoute() {
	return (
		<Screen>
			<Stack.Screen options={{ title: 'Heart rate' }} />
			<DaySection />
			<SeriesWidget />
			<SituationTrends />
		</Screen>
	);
}
