import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { cn } from '@/lib/cn';
import { daysBetween, FIRST_DAY } from '@/lib/days';
import { formatDate } from '@/lib/format';
import { useToday } from '@/stores/today';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const THEME = { calendarBackground: palette.background, weekVerticalMargin: 0 };

// The library's own header and days are too small for a thumb.
function MonthHeader({ month, addMonth, minDate, maxDate }) {
	const shown = month.toString('yyyy-MM');
	return (
		<>
			<View className="flex-row items-center justify-between">
				<IconButton
					label="Previous month"
					icon={ChevronLeft}
					disabled={shown <= minDate.slice(0, 7)}
					onPress={() => addMonth(-1)}
				/>
				<Text variant="strong" capped>
					{formatDate(`${shown}-01`, 'MMMM yyyy')}
				</Text>
				<IconButton
					label="Next month"
					icon={ChevronRight}
					disabled={shown >= maxDate.slice(0, 7)}
					onPress={() => addMonth(1)}
				/>
			</View>
			<View aria-hidden className="flex-row pb-1">
				{WEEKDAYS.map((weekday) => (
					<Text key={weekday} variant="caption" capped className="flex-1 text-center">
						{weekday}
					</Text>
				))}
			</View>
		</>
	);
}

function DayCell({ date, minDate, maxDate, marking: { selected, marked } = {}, onPress }) {
	const isClosed = date.dateString < minDate || date.dateString > maxDate;
	return (
		<Pressable
			role="button"
			aria-label={`${formatDate(date.dateString, 'EEEE, MMMM d')}${marked ? ', has an entry' : ''}${selected ? ', selected' : ''}`}
			disabled={isClosed}
			onPress={() => onPress(date)}
			className={cn(
				'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
				selected && 'bg-primary',
				isClosed && 'opacity-30'
			)}
		>
			<Text capped>{date.day}</Text>
			{marked && (
				<View
					className={cn(
						'absolute bottom-1.5 h-1 w-1 rounded-full',
						selected ? 'bg-foreground' : 'bg-link'
					)}
				/>
			)}
		</Pressable>
	);
}

/** The days from `firstDay` to today, with a dot under each of `entryDates`. */
export default function LogCalendar({ date, firstDay, entryDates, onPick }) {
	const today = useToday();
	const isLimited = firstDay !== FIRST_DAY;
	const marks = Object.fromEntries(entryDates.map((day) => [day, { marked: true }]));
	const bounds = { minDate: firstDay, maxDate: today };
	return (
		<>
			<View className="-mx-4">
				<Calendar
					initialDate={date}
					hideExtraDays
					markedDates={{ ...marks, [date]: { ...marks[date], selected: true } }}
					customHeader={(header) => <MonthHeader {...header} {...bounds} />}
					dayComponent={(day) => <DayCell {...day} {...bounds} />}
					onDayPress={({ dateString }) => onPick(dateString)}
					theme={THEME}
					style={{ paddingLeft: 0, paddingRight: 0 }}
				/>
			</View>
			<Text variant="caption">
				A dot marks a day with an entry.
				{isLimited && ` The free plan covers the last ${daysBetween(firstDay, today) + 1} days.`}
			</Text>
		</>
	);
}
