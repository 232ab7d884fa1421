import { FlashList } from '@shopify/flash-list';
import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Message from '@/components/ui/message';
import QueryView from '@/components/ui/query-view';
import { useFormat } from '@/hooks/useFormat';
import { useDayReadings } from '@/hooks/useHistory';
import { daySchema } from '@/schemas/day';
import ReadingRow from './ReadingRow';

const renderReading = ({ item }) => (
	<View className="px-4 pb-1.5">
		<ReadingRow reading={item} />
	</View>
);

function Readings({ date }) {
	const readings = useDayReadings(date);
	const { bottom } = useSafeAreaInsets();
	const title = useFormat().day(date);
	return (
		<>
			<Stack.Screen options={{ title }} />
			<QueryView query={readings}>
				{(list) => (
					<FlashList
						data={list}
						renderItem={renderReading}
						keyExtractor={({ id }) => id}
						contentContainerStyle={{ paddingBottom: 16 + bottom }}
						ListEmptyComponent={
							<Message
								icon={SearchX}
								title="No readings on this day"
								text="Go back to pick another day."
							/>
						}
					/>
				)}
			</QueryView>
		</>
	);
}

export default function DayReadings() {
	const { date } = useLocalSearchParams();
	return daySchema.safeParse(date).success ? (
		<Readings date={date} />
	) : (
		<Redirect href="/history" />
	);
}
