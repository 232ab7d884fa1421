import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Button from '@/components/ui/button';
import QueryView from '@/components/ui/query-view';
import { useHeartRateDay, useShownDay } from '@/hooks/useHeartRate';
import DayReadings from './DayReadings';
import DayStepper from './DayStepper';
import DayWidget from './DayWidget';

export default function DaySection() {
	const { date, today, setDate } = useShownDay();
	const query = useHeartRateDay(date);

	function measure() {
		// The new reading will be today's, so that is the day to come back to.
		setDate(today);
		router.navigate('/measure?kind=hr_only');
	}

	return (
		<>
			<DayStepper date={date} today={today} onChange={setDate} />
			<QueryView query={query}>
				{(day) => <DayWidget key={day.date} day={day} isToday={day.date === today} />}
			</QueryView>
			<Button label="Measure heart rate" icon={HeartPulse} onPress={measure} />
			{query.isSuccess && <DayReadings key={query.data.date} readings={query.data.readings} />}
		</>
	);
}
