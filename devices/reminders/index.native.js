import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { canScheduleExactAlarms, openExactAlarmSettings } from '@/devices/exact-alarms';

const REMINDER_ID = 'morning-reminder';

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		// Android shows no banner for a silent notification.
		shouldPlaySound: true,
		shouldSetBadge: false,
	}),
});

async function createChannel() {
	if (Platform.OS !== 'android') return;
	await Notifications.setNotificationChannelAsync(REMINDER_ID, {
		name: 'Morning reminder',
		importance: Notifications.AndroidImportance.HIGH,
	});
}

async function requestPermission() {
	// Android 13 shows its prompt only once a channel exists.
	await createChannel();
	const { granted } = await Notifications.requestPermissionsAsync({
		ios: { allowAlert: true, allowSound: true },
	});
	return granted;
}

const cancel = () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID);

async function schedule(time) {
	const [hour, minute] = time.split(':').map(Number);
	await createChannel();
	await cancel();
	await Notifications.scheduleNotificationAsync({
		identifier: REMINDER_ID,
		content: {
			title: 'Time for your morning reading',
			body: 'One quiet minute gives you today’s Recovery Score.',
			sound: true,
		},
		trigger: {
			type: Notifications.SchedulableTriggerInputTypes.DAILY,
			hour,
			minute,
			channelId: REMINDER_ID,
		},
	});
}

// A tap can arrive both as the last response and as an event. Every day's reminder has the same
// identifier, so only the delivery date tells two taps apart.
let lastTappedDate = null;

function onTap(listener) {
	function report(response) {
		if (response?.notification.request.identifier !== REMINDER_ID) return;
		Notifications.clearLastNotificationResponse();
		if (response.notification.date === lastTappedDate) return;
		lastTappedDate = response.notification.date;
		listener();
	}

	const subscription = Notifications.addNotificationResponseReceivedListener(report);
	report(Notifications.getLastNotificationResponse());
	return () => subscription.remove();
}

/** `Reminders` (see index.js) over expo-notifications. It never asks for a push token. */
export const reminders = {
	isSupported: true,
	hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
	requestPermission,
	schedule,
	cancel,
	onTap,
	isPunctual: async () => canScheduleExactAlarms(),
	openAlarmSettings: openExactAlarmSettings,
};
