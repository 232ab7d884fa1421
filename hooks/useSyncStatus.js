import { chooseHrvSource } from '@/services/days/refresh-days';
import { readSyncStatus } from '@/services/sync-status/read-sync-status';
import { disconnectHealth } from '@/services/sync/connection';
import { useForeground } from './useForeground';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

/** Read again on each return to the app, since access is changed outside it. */
export function useSyncStatus() {
	const query = useRead(readSyncStatus);
	useForeground(() => query.refetch({ cancelRefetch: false }));
	return query;
}

export const useChooseHrvSource = () => useWrite(chooseHrvSource, { success: 'Scores updated' });

export const useDisconnectHealth = (options) =>
	useWrite(disconnectHealth, { success: 'Disconnected', ...options });

export const useOpenHealthSettings = () => useWrite((app) => app.health.openSettings());
