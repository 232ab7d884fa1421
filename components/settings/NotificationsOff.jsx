import Banner from '@/components/ui/banner';

export default function NotificationsOff({ onOpenSettings }) {
	return (
		<Banner
			tone="error"
			title="Notifications are turned off"
			message="No reminder is scheduled. Allow notifications for this app in your phone’s settings."
			action={{ label: 'Open phone settings', onPress: onOpenSettings }}
		/>
	);
}
