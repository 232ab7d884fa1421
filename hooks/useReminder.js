import { timeOfDayOf } from '@/schemas/reminder';
import { readReminderStatus, setReminder } from '@/services/settings/reminder';
import { useApp } from './useApp';
import { useForeground } from './useForeground';
import { useFormat } from './useFormat';
import { useRead } from './useRead';
import { useSettings } from './useSettings';
import { useWrite } from './useWrite';

/** The reminder's time as the user writes it (null when off), and what stands in its way. */
export function useReminder() {
	const { reminders, links } = useApp();
	const { reminderTime } = useSettings();
	const format = useFormat();
	const { data: status, refetch } = useRead(readReminderStatus, null, { staleTime: 0 });
	useForeground(refetch);
	const isOn = reminderTime !== null;
	return {
		isSupported: reminders.isSupported,
		shownTime: isOn ? format.time(timeOfDayOf(reminderTime)) : null,
		isBlocked: isOn && status?.isAllowed === false,
		mayBeLate: isOn && status?.isPunctual === false,
		openAppSettings: () => links.openAppSettings(),
		openAlarmSettings: () => reminders.openAlarmSettings(),
	};
}

export const useSetReminder = () => useWrite(setReminder, { inlineError: true });
