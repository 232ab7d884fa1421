import { randomUUID } from 'node:crypto';
import { createDatabase } from '@/db/connection';
import { createLocalHealthSource } from '@/devices/health/local';
import { zoneOffsetMinutes } from '@/lib/time-zone';
import { openMemoryDatabase } from '@/scripts/node/sqlite';
import { createApp } from '@/services/create-app';

export const NOW = Date.parse('2026-11-01T22:30:00Z');

/** An app in Paris on the last day of `simulateExport`. */
export async function openTestApp({ isPremium = true, health = createLocalHealthSource() } = {}) {
	const connection = await openMemoryDatabase();
	return createApp({
		connection,
		db: await createDatabase(connection),
		settings: { get: () => ({ isPremium }) },
		clock: { now: () => NOW, offsetMinutesAt: (atMs) => zoneOffsetMinutes('Europe/Paris', atMs) },
		newId: randomUUID,
		health,
	});
}
