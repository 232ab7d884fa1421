import { AppError } from '@/lib/errors';
import { createQueue } from '@/lib/queue';

// The permission prompt sends the app to the background and back, which restores the reminder too.
const oneAtATime = createQueue();

async function applyStoredTime({ reminders, settings }) {
	const { reminderTime } = settings.get();
	if (reminderTime !== null && (await reminders.hasPermission())) {
		await reminders.schedule(reminderTime);
	} else {
		await reminders.cancel();
	}
}

/**
 * Makes the phone's schedule match the stored time, without prompting. Android fixes the next alarm
 * as an instant, so this runs on every return to the app in case the zone or a permission changed.
 */
export const restoreReminder = (app) => oneAtATime(() => applyStoredTime(app));

/** Sets the daily reminder to "HH:mm", or turns it off with null. A failure changes nothing. */
export async function setReminder(app, reminderTime) {
	if (reminderTime !== null && !(await app.reminders.requestPermission())) {
		throw new AppError('notifications_refused', 'Notifications are turned off for this app.');
	}
	return oneAtATime(async () => {
		try {
			await (reminderTime === null ? app.reminders.cancel() : app.reminders.schedule(reminderTime));
			await app.settings.update({ reminderTime });
		} catch (cause) {
			await applyStoredTime(app).catch(() => {});
			throw new AppError(
				'reminder_failed',
				`The reminder could not be changed (${cause.message}).`,
				{ cause }
			);
		}
	});
}

export async function readReminderStatus({ reminders }) {
	return {
		isAllowed: await reminders.hasPermission(),
		isPunctual: await reminders.isPunctual(),
	};
}
