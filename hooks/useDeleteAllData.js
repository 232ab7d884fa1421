import { useQueryClient } from '@tanstack/react-query';
import { deleteAllData } from '@/services/settings/delete-all-data';
import { useWrite } from './useWrite';

export function useDeleteAllData() {
	const queryClient = useQueryClient();
	// A stale read would show the deleted data for a moment when its tab comes back into view.
	const deleteAndForget = (app) =>
		deleteAllData(app).finally(() => void queryClient.resetQueries());
	return useWrite(deleteAndForget, { success: 'All data deleted', inlineError: true });
}
