import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { View } from 'react-native';
import LockedRow from '@/components/paywall/LockedRow';
import HistoryDay from './HistoryDay';

const dateOf = ({ date }) => date;
// Holding the position would hide a new day above the top of the list.
const FREE_POSITION = { disabled: true };

function Footer({ hasLocked }) {
	return (
		<View className="px-4 pb-4">
			{hasLocked && (
				<View className="pt-4">
					<LockedRow
						title="Older history is locked"
						detail="It is kept on this device. Premium shows all of it."
						reason="Your complete history is part of Premium."
					/>
				</View>
			)}
		</View>
	);
}

export default function DayList({ filter, days, hasLocked, onEndReached }) {
	const renderDay = useCallback(
		({ item, index }) => <HistoryDay filter={filter} day={item} index={index} />,
		[filter]
	);
	return (
		<FlashList
			testID="history-list"
			data={days}
			renderItem={renderDay}
			keyExtractor={dateOf}
			ListFooterComponent={<Footer hasLocked={hasLocked} />}
			maintainVisibleContentPosition={FREE_POSITION}
			onEndReachedThreshold={2}
			onEndReached={onEndReached}
		/>
	);
}
