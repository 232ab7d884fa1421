import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { Keyboard, Pressable } from 'react-native';
import Field from '@/components/ui/field';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { useFormat } from '@/hooks/useFormat';
import LogCalendar from './LogCalendar';

/** The entry's date, which unfolds into a calendar. */
export default function DayField({ date, onPick, ...calendar }) {
	const format = useFormat();
	const [isUnfolded, setUnfolded] = useState(false);
	const Chevron = isUnfolded ? ChevronUp : ChevronDown;
	return (
		<Field label="Date">
			<Pressable
				role="button"
				aria-label={`Date: ${format.day(date)}`}
				aria-expanded={isUnfolded}
				onPress={() => {
					Keyboard.dismiss();
					setUnfolded(!isUnfolded);
				}}
				className="min-h-12 flex-row items-center gap-2 rounded-card border border-border bg-card px-3 py-2 active:opacity-70"
			>
				<CalendarDays size={20} color={palette.accent} />
				<Text className="flex-1">{format.day(date)}</Text>
				<Chevron size={18} color={palette.muted} />
			</Pressable>
			{isUnfolded && (
				<LogCalendar
					{...calendar}
					date={date}
					onPick={(picked) => {
						setUnfolded(false);
						onPick(picked);
					}}
				/>
			)}
		</Field>
	);
}
