import { listContextEntries, upsertContextEntries } from '@/db/context-entries';
import { openMemoryDatabase } from '@/scripts/node/sqlite';
import { editReading } from '@/services/readings/stored-reading';
import { openSettings } from '@/stores/settings';
import { createTestApp } from '@/test/app';
import { storeLifestyle } from '@/test/lifestyle';

/** An app whose `days` end today. `note` goes on today's reading and on today's log. */
export async function openStockedApp(days, { note, ...settings } = {}) {
	const storage = {
		getItem: async () => JSON.stringify({ isPremium: true, ...settings }),
		setItem: async () => {},
	};
	const connection = await openMemoryDatabase();
	const app = {
		...(await createTestApp({ connection, now: '2026-11-01T22:30:00Z', zone: 'Europe/Paris' })),
		connection,
		storage,
		settings: await openSettings(storage),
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
