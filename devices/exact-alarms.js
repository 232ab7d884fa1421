/** Only Android can withhold exact alarms: see exact-alarms.android.js. */
export const canScheduleExactAlarms = () => true;

export const openExactAlarmSettings = async () => {};
