import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A device that cannot vibrate is no reason to fail what the haptic marks.
const play = (type) => notificationAsync(type).catch(() => {});

export const haptics = {
	success: () => play(NotificationFeedbackType.Success),
	warning: () => play(NotificationFeedbackType.Warning),
};
