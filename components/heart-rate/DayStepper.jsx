import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { View } from 'react-native';
import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import { shiftDay } from '@/lib/days';
import { formatDay } from '@/lib/format';

export default function DayStepper({ date, today, onChange }) {
	const isToday = date === today;
	return (
		<View className="flex-row items-center">
			<Text variant="title" capped className="min-w-0 flex-1" aria-live="polite">
				{formatDay(date, today)}
			</Text>
			<IconButton
				label="Previous day"
				icon={ChevronLeft}
				onPress={() => onChange(shiftDay(date, -1))}
			/>
			<IconButton
				label="Next day"
				icon={ChevronRight}
				disabled={isToday}
				onPress={() => onChange(shiftDay(date, 1))}
			/>
			<IconButton
				label="Go to today"
				icon={ChevronsRight}
				disabled={isToday}
				onPress={() => onChange(today)}
			/>
		</View>
	);
}
