import { router, useLocalSearchParams } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import HistoryIcon from 'lucide-react-native/icons/history';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { View } from 'react-native';
import IconButton from '@/components/ui/icon-button';
import Message from '@/components/ui/message';
import QueryView from '@/components/ui/query-view';
import Segmented from '@/components/ui/segmented';
import { useHistory } from '@/hooks/useHistory';
import { HISTORY_FILTERS } from '@/lib/history';
import RowList from './RowList';

const FILTERS = Object.entries(HISTORY_FILTERS).map(([value, { label }]) => ({ value, label }));
const LOG = { label: 'Log context', onPress: () => router.navigate('/log') };
const MEASURE = { label: 'Measure', onPress: () => router.navigate('/measure') };
const HEADER = { headerRight: () => <IconButton icon={NotebookPen} {...LOG} /> };

export default function History() {
	const params = useLocalSearchParams();
	const filter = FILTERS.find(({ value }) => value === params.filter)?.value ?? 'all';
	const history = useHistory(filter);
	// Asking for a page while the list is being read again would drop that fresher read.
	const whenIdle = { cancelRefetch: false };

	return (
		<View className="flex-1">
			<Tabs.Screen options={HEADER} />
			<View className="px-4 pb-1">
				<Segmented
					label="Show"
					options={FILTERS}
					value={filter}
					onChange={(value) => router.setParams({ filter: value })}
				/>
			</View>
			<QueryView query={history}>
				{(rows) =>
					rows.length === 0 ? (
						<Message
							icon={HistoryIcon}
							title="Nothing here yet"
							text="Your readings and logs are listed here by day."
							action={filter === 'log' ? LOG : MEASURE}
						/>
					) : (
						<RowList
							key={filter}
							testID="history-list"
							rows={rows}
							// Holding the position would hide a new reading above the top of the list.
							maintainVisibleContentPosition={{ disabled: true }}
							onEndReachedThreshold={1}
							onEndReached={() => history.hasNextPage && history.fetchNextPage(whenIdle)}
						/>
					)
				}
			</QueryView>
		</View>
	);
}
