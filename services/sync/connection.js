// `connected` is the user's wish to sync, and outlives a refusal: access allowed later in the
// phone's settings is picked up without asking again. `permission` is what the store last showed.
import { readSyncState, updateSyncState } from '@/db/sync-state';
import { AppError } from '@/lib/errors';

/** The sync state; refuses when the user has not connected, or has since disconnected. */
export async function connectedState(sql) {
	const state = await readSyncState(sql);
	if (!state.connected) throw new AppError('not_connected', 'Health data is not connected.');
	return state;
}

/** Asks for access and records the answer. Resolves true when a first sync should follow. */
export async function connectHealth(app) {
	const answer = await app.health.requestPermission();
	if (answer === 'unknown') return false;
	// A store that hides a refusal counts as granted only once it has sent something.
	const changes = app.health.hidesDenial ? {} : { permission: answer };
	await app.db.write((sql) => updateSyncState(sql, { ...changes, connected: true }));
	return answer === 'granted';
}

/** Stops syncing, also in the middle of a sync. Data is kept; connecting again reads all anew. */
export function disconnectHealth(app) {
	return app.db.write((sql) =>
		updateSyncState(sql, {
			connected: false,
			permission: 'unknown',
			anchor: null,
			resumeAnchor: null,
		})
	);
}

/** Records a revocation made outside the app. Resolves true when a sync is worth trying. */
export async function checkAccess(app) {
	const { connected, permission } = await app.db.read(readSyncState);
	if (!connected) return false;
	if ((await app.health.permissionStatus()) === 'granted') return true;
	if (permission !== 'denied') await recordDenial(app);
	return false;
}

export function recordDenial(app) {
	return app.db.write((sql) => updateSyncState(sql, { permission: 'denied' }));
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
