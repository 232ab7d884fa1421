import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Banner from '@/components/ui/banner';
import ListRow from '@/components/ui/list-row';
import Widget from '@/components/ui/widget';
import { useReminder } from '@/hooks/useReminder';
import NotificationsOff from './NotificationsOff';

export default function ReminderSection() {
	const reminder = useReminder();
	const row = reminder.isSupported
		? { value: reminder.shownTime ?? 'Off', onPress: () => router.navigate('/reminder') }
		: { detail: 'Reminders need the phone app.' };
	return (
		<>
			<Widget flush>
				<ListRow icon={Bell} title="Morning reminder" {...row} />
			</Widget>
			{reminder.isBlocked && <NotificationsOff onOpenSettings={reminder.openAppSettings} />}
			{reminder.mayBeLate && !reminder.isBlocked && (
				<Banner
					tone="warning"
					title="The reminder may come late"
					message="Android keeps it on time only when “Alarms & reminders” is allowed."
					action={{ label: 'Allow alarms', onPress: reminder.openAlarmSettings }}
				/>
			)}
		</>
	);
}
