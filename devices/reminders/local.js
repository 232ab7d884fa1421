/**
 * `Reminders` (see index.js) that records its calls in `calls`. Tests set `isAllowed` and
 * `isExact`, move the clock with `reach` and press the notification with `tap`.
 */
export function createLocalReminders({ isAllowed = true, isExact = true } = {}) {
	const listeners = new Set();
	let hasUnheardTap = false;

	const local = {
		isSupported: true,
		isAllowed,
		isExact,
		calls: [],
		scheduledTime: null,
		hasPermission: async () => local.isAllowed,
		isPunctual: async () => local.isExact,

		async requestPermission() {
			local.calls.push(['requestPermission']);
			return local.isAllowed;
		},
		async schedule(time) {
			local.calls.push(['schedule', time]);
			local.scheduledTime = time;
		},
		async cancel() {
			local.calls.push(['cancel']);
			local.scheduledTime = null;
		},
		async openAlarmSettings() {
			local.calls.push(['openAlarmSettings']);
		},
		onTap(listener) {
			listeners.add(listener);
			if (hasUnheardTap) local.tap();
			return () => listeners.delete(listener);
		},

		/** Whether a notification appears when the clock reaches "HH:mm". */
		reach: (time) => local.isAllowed && local.scheduledTime === time,
		tap() {
			hasUnheardTap = listeners.size === 0;
			listeners.forEach((listener) => listener());
		},
	};
	return local;
}
