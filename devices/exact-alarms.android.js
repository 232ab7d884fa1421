import { phoneServices } from '@/modules/phone-services';

/** False when Android may deliver a reminder late, until the user allows "Alarms & reminders". */
export const canScheduleExactAlarms = () => phoneServices().canScheduleExactAlarms();

/** Opens this app's "Alarms & reminders" switch. */
export const openExactAlarmSettings = () => phoneServices().openExactAlarmSettings();
