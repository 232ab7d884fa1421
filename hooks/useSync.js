import { router } from 'expo-router';
import { describeError } from '@/lib/errors';
import { formatCount } from '@/lib/format';
import { checkAccess, connectHealth, readConnection } from '@/services/sync/connection';
import { runSync, syncOnOpen } from '@/services/sync/run-sync';
import { useImportStore } from '@/stores/import';
import { useSyncProgress } from '@/stores/sync';
import { showToast } from '@/stores/toast';
import { useApp } from './useApp';
import { useForeground } from './useForeground';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

const onProgress = (progress) => useSyncProgress.setState({ progress });

/** Follows a sync that reports to `onProgress`. One that was skipped or refused changes no error. */
async function trackedSync(sync) {
	try {
		const result = await sync;
		if (result) useSyncProgress.setState({ error: null });
		return result;
	} catch (error) {
		if (!['premium_required', 'not_connected'].includes(error.code))
			useSyncProgress.setState({ error: describeError(error) });
		throw error;
	} finally {
		onProgress(null);
	}
}

async function syncByHand(app) {
	if (useImportStore.getState().running) return showToast('Sync when the import has finished');
	if (!(await checkAccess(app))) return router.navigate('/sync');
	const { added } = await trackedSync(runSync(app, { trigger: 'manual', onProgress }));
	if (!(await readConnection(app)).isConnected) {
		// A store that hides a refusal has still sent nothing: the sync screen says what to check.
		showToast('Nothing has arrived yet');
		return router.navigate('/sync');
	}
	const total = Object.values(added).reduce((sum, count) => sum + count, 0);
	showToast(total > 0 ? `Synced ${formatCount(total, 'new sample')}` : 'Already up to date');
}

async function connect(app) {
	const isAllowed = await connectHealth(app);
	if (isAllowed) {
		trackedSync(runSync(app, { trigger: 'connect', onProgress })).catch((error) =>
			showToast(describeError(error), 'error')
		);
	}
	return isAllowed;
}

/** `{ name, availability, isConnected, permission, lastSyncAt }`. */
export const useConnection = () => useRead(readConnection);

/** "Sync now" and pull-to-refresh. Without access it opens the sync screen. */
export const useSyncNow = () => useWrite(syncByHand);

/** Asks for access, and starts the first sync without waiting for it. */
export const useConnectHealth = (options) => useWrite(connect, options);

/** Syncs on open and on each return to the app, as far as the tier allows. */
export function useAutoSync() {
	const app = useApp();
	// Nobody asked for this sync, so its failure waits on the sync screen and is no toast.
	useForeground(() => trackedSync(syncOnOpen(app, { onProgress })).catch(() => {}));
}
