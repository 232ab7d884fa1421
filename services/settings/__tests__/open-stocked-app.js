import { listContextEntries, upsertContextEntries } from '@/db/context-entries';
import { createLocalReminders } from '@/devices/reminders/local';
import { createLocalSharing } from '@/devices/sharing/local';
import { openTestApp } from '@/services/import/__tests__/open-test-app';
import { editReading } from '@/services/readings/stored-reading';
import { openSettings } from '@/stores/settings';
import { storeLifestyle } from '@/test/lifestyle';

/** An app whose `days` end today. `note` goes on today's reading and on today's log. */
export async function openStockedApp(days, { note, ...settings } = {}) {
	const storage = {
		getItem: async () => JSON.stringify({ isPremium: true, ...settings }),
		setItem: async () => {},
	};
	const app = {
		...(await openTestApp()),
		storage,
		settings: await openSettings(storage),
		reminders: createLocalReminders(),
		sharing: createLocalSharing(),
	};
	const today = (await storeLifestyle(app, days)).at(-1);
	if (note) {
		await editReading(app, { id: `reading-${today}`, labels: { note } });
		await app.db.write(async (sql) => {
			const [entry] = await listContextEntries(sql, today, today);
			await upsertContextEntries(sql, [{ ...entry, note }]);
		});
	}
	return app;
}
