import { readSyncState, updateSyncState } from '@/db/sync-state';

/** Asks for access and records the answer. Resolves true when a first sync should follow. */
export async function connectHealth(app) {
	const permission = await app.health.requestPermission();
	const connected = permission !== 'denied';
	await app.db.write((sql) => updateSyncState(sql, { permission, connected }));
	return connected;
}

/** What the screens say about the health store. */
export async function readConnection(app) {
	const { connected, permission, lastSyncAt } = await app.db.read(readSyncState);
	return {
		name: app.health.name,
		availability: await app.health.availability(),
		isConnected: connected && permission === 'granted',
		permission,
		lastSyncAt,
	};
}
