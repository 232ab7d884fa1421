import { router } from 'expo-router';
import { describeError } from '@/lib/errors';
import { formatCount } from '@/lib/format';
import { connectHealth, readConnection } from '@/services/sync/connection';
import { runSync } from '@/services/sync/run-sync';
import { useSyncProgress } from '@/stores/sync';
import { showToast } from '@/stores/toast';
import { useApp } from './useApp';
import { useForeground } from './useForeground';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

async function trackedSync(app, trigger) {
	const onProgress = (progress) => useSyncProgress.setState({ progress });
	onProgress({ sampleCount: 0 });
	try {
		return await runSync(app, { trigger, onProgress });
	} finally {
		onProgress(null);
	}
}

async function syncByHand(app) {
	if (!(await readConnection(app)).isConnected) return router.navigate('/sync');
	const { added } = await trackedSync(app, 'manual');
	const total = Object.values(added).reduce((sum, count) => sum + count, 0);
	showToast(total > 0 ? `Synced ${formatCount(total, 'new sample')}` : 'Already up to date');
}

async function connect(app) {
	const isAllowed = await connectHealth(app);
	if (isAllowed)
		trackedSync(app, 'connect').catch((error) => showToast(describeError(error), 'error'));
	return isAllowed;
}

/** `{ name, availability, isConnected, permission, lastSyncAt }`. */
export const useConnection = () => useRead(readConnection);

/** "Sync now" and pull-to-refresh. Without a connection it opens the sync screen. */
export const useSyncNow = () => useWrite(syncByHand);

/** Asks for access, and starts the first sync without waiting for it. */
export const useConnectHealth = (options) => useWrite(connect, options);

/** Syncs on open and on each return to the app, as far as the tier allows. */
export function useAutoSync() {
	const app = useApp();
	useForeground(() => trackedSync(app, 'auto').catch(() => {}));
}
