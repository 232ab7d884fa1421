import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Sunrise from 'lucide-react-native/icons/sunrise';
import ListRow from '@/components/ui/list-row';
import Widget from '@/components/ui/widget';
import { useLogGaps } from '@/hooks/useContextLog';
import { formatCount, formatDate } from '@/lib/format';

function questionFor({ needsSleep, needsYesterday }) {
	if (needsSleep && needsYesterday) return 'How did you sleep, and what did you do yesterday?';
	if (needsSleep) return 'How did you sleep last night?';
	return needsYesterday ? 'What did you do yesterday?' : null;
}

/** Asks for the morning check-in and for missed days. Nothing shows when all is logged. */
export default function CheckInNudge() {
	const gaps = useLogGaps().data;
	if (!gaps) return null;
	const question = questionFor(gaps);
	const [date] = gaps.missedDays;
	if (!question && !date) return null;
	return (
		<Widget flush>
			{question && (
				<ListRow
					icon={Sunrise}
					title="Morning check-in"
					detail={question}
					onPress={() => router.navigate('/check-in')}
				/>
			)}
			{date && (
				<ListRow
					icon={CalendarPlus}
					title={`Fill in ${formatDate(date, 'EEEE')}`}
					detail={`${formatCount(gaps.missedDays.length, 'recent day')} not logged. Quiet days count too.`}
					onPress={() => router.navigate({ pathname: '/log', params: { date } })}
				/>
			)}
		</Widget>
	);
}
