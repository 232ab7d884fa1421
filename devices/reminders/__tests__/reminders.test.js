import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { openExactAlarmSettings } from '@/devices/exact-alarms';

import { reminders } from '../index.native';
import { createLocalReminders } from '../local';

jest.mock('@/devices/exact-alarms', () => ({
	canScheduleExactAlarms: () => false,
	openExactAlarmSettings: jest.fn(),
}));
jest.mock('expo-notifications', () => {
	const phone = { scheduled: [], channels: [], listeners: new Set(), lastResponse: null };
	return {
		...jest.requireActual('expo-notifications/build/Notifications.types'),
		...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
		phone,
		setNotificationHandler: (handler) => (phone.handler = handler),
		setNotificationChannelAsync: async (id) => phone.channels.push(id),
		getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
		requestPermissionsAsync: async () => ({ granted: phone.channels.length > 0 }),
		scheduleNotificationAsync: async (request) => phone.scheduled.push(request),
		cancelScheduledNotificationAsync: async (id) => {
			phone.scheduled = phone.scheduled.filter(({ identifier }) => identifier !== id);
		},
		getLastNotificationResponse: () => phone.lastResponse,
		clearLastNotificationResponse: () => (phone.lastResponse = null),
		addNotificationResponseReceivedListener(listener) {
			phone.listeners.add(listener);
			return { remove: () => phone.listeners.delete(listener) };
		},
	};
});

const { phone } = Notifications;

function tap(date, identifier = 'morning-reminder') {
	const response = { notification: { date, request: { identifier } } };
	phone.lastResponse = response;
	phone.listeners.forEach((listener) => listener(response));
}

beforeEach(() => {
	Object.assign(phone, { scheduled: [], channels: [], lastResponse: null });
	phone.listeners.clear();
	jest.replaceProperty(Platform, 'OS', 'android');
});

test('keeps one daily reminder, on a channel that exists', async () => {
	await reminders.schedule('06:00');
	await reminders.schedule('07:30');
	expect(phone.scheduled.map(({ trigger }) => trigger)).toEqual([
		{ type: 'daily', hour: 7, minute: 30, channelId: phone.channels[0] },
	]);
	await reminders.cancel();
	expect(phone.scheduled).toEqual([]);
});

test('creates the channel before asking, and only on Android', async () => {
	expect(await reminders.hasPermission()).toBe(false);
	expect(await reminders.requestPermission()).toBe(true);
	phone.channels = [];
	jest.replaceProperty(Platform, 'OS', 'ios');
	await reminders.schedule('07:30');
	expect(phone.channels).toEqual([]);
});

test('shows the reminder while the app is open', async () => {
	expect(await phone.handler.handleNotification()).toMatchObject({
		shouldShowBanner: true,
		shouldPlaySound: true,
	});
});

test('reports the tap that started the app once, then each later day', () => {
	const listener = jest.fn();
	tap(1);
	const stop = reminders.onTap(listener);
	tap(1);
	expect(listener).toHaveBeenCalledTimes(1);
	tap(2);
	expect(listener).toHaveBeenCalledTimes(2);
	stop();
	reminders.onTap(listener);
	tap(3, 'something-else');
	expect(listener).toHaveBeenCalledTimes(2);
});

test('says when Android may be late, and opens the page that mends it', async () => {
	expect(await reminders.isPunctual()).toBe(false);
	await reminders.openAlarmSettings();
	expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

test('the local version also holds a tap until someone listens', () => {
	const local = createLocalReminders();
	const listener = jest.fn();
	local.tap();
	local.onTap(listener)();
	local.onTap(listener);
	expect(listener).toHaveBeenCalledTimes(1);
});
