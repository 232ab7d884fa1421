import { router } from 'expo-router';
import { useEffect } from 'react';
import { describeError } from '@/lib/errors';
import { restoreReminder } from '@/services/settings/reminder';
import { showToast } from '@/stores/toast';
import { useApp } from './useApp';
import { useForeground } from './useForeground';

const report = (error) => showToast(`Your reminder is not set. ${describeError(error)}`, 'error');

/** Keeps the reminder scheduled, and opens Measure on a tap. Call it only behind the disclaimer. */
export function useReminderLifecycle() {
	const app = useApp();
	useForeground(() => restoreReminder(app).catch(report));
	useEffect(() => app.reminders.onTap(() => router.navigate('/measure')), [app]);
}
