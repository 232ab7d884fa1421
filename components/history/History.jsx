import { router, useLocalSearchParams } from 'expo-router';
import HistoryIcon from 'lucide-react-native/icons/history';
import { View } from 'react-native';
import Message from '@/components/ui/message';
import QueryView from '@/components/ui/query-view';
import Segmented from '@/components/ui/segmented';
import { useHistoryOutline } from '@/hooks/useHistory';
import { HISTORY_FILTERS } from '@/lib/history';
import DayList from './DayList';

const FILTERS = Object.entries(HISTORY_FILTERS).map(([value, { label }]) => ({ value, label }));
const LOG = { label: 'Log context', onPress: () => router.navigate('/log') };
const MEASURE = { label: 'Measure', onPress: () => router.navigate('/measure') };

function Days({ filter }) {
	const { query, showOlder } = useHistoryOutline(filter);
	return (
		<QueryView query={query}>
			{({ days, hasLocked }) =>
				days.length === 0 && !hasLocked ? (
					<Message
						icon={HistoryIcon}
						title="Nothing here yet"
						text="Your readings and logs are listed here by day."
						action={filter === 'log' ? LOG : MEASURE}
					/>
				) : (
					<DayList filter={filter} days={days} hasLocked={hasLocked} onEndReached={showOlder} />
				)
			}
		</QueryView>
	);
}

export default function History() {
	const params = useLocalSearchParams();
	const filter = FILTERS.find(({ value }) => value === params.filter)?.value ?? 'all';
	return (
		<View className="flex-1">
			<View className="px-4 pb-1 pt-2">
				<Segmented
					label="Show"
					options={FILTERS}
					value={filter}
					onChange={(value) => router.setParams({ filter: value })}
				/>
			</View>
			<Days key={filter} filter={filter} />
		</View>
	);
}
