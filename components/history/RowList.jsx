import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import HistoryRow from './HistoryRow';

const renderRow = ({ item }) => <HistoryRow row={item} />;
const keyOf = ({ key }) => key;
const typeOf = ({ type }) => type;

export default function RowList({ rows, ...props }) {
	const { bottom } = useSafeAreaInsets();
	return (
		<FlashList
			data={rows}
			renderItem={renderRow}
			keyExtractor={keyOf}
			getItemType={typeOf}
			contentContainerStyle={{ paddingBottom: 16 + bottom }}
			{...props}
		/>
	);
}
