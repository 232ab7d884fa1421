import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import Message from '@/components/ui/message';
import QueryView from '@/components/ui/query-view';
import { useFormat } from '@/hooks/useFormat';
import { useDayReadings } from '@/hooks/useHistory';
import RowList from './RowList';

function Readings({ date }) {
	const readings = useDayReadings(date);
	const title = useFormat().day(date);
	return (
		<>
			<Stack.Screen options={{ title }} />
			<QueryView query={readings}>
				{(list) => (
					<RowList
						rows={list.map((reading) => ({ type: 'reading', key: reading.id, reading }))}
						ListEmptyComponent={<Message title="No readings on this day" />}
					/>
				)}
			</QueryView>
		</>
	);
}

export default function DayReadings() {
	const { date } = useLocalSearchParams();
	return z.iso.date().safeParse(date).success ? (
		<Readings date={date} />
	) : (
		<Redirect href="/history" />
	);
}
