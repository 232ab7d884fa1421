import { useFlashListContext } from '@shopify/flash-list';
import { View } from 'react-native';
import QueryView from '@/components/ui/query-view';
import { useHistoryDay } from '@/hooks/useHistory';
import DayRows from './DayRows';

/** One item of History's list. Until it is read it keeps the height that the list gave it, so nothing jumps. */
export default function HistoryDay({ filter, day, index }) {
	const list = useFlashListContext();
	const query = useHistoryDay(filter, day);
	if (!query.data && !query.error)
		return <View testID="unread-day" style={{ height: list.getRef()?.getLayout(index)?.height }} />;
	return (
		<View className="gap-1.5 px-4 pb-1.5">
			<QueryView query={query}>{(rows) => <DayRows date={day.date} {...rows} />}</QueryView>
		</View>
	);
}
