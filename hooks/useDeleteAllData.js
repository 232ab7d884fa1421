import { useQueryClient } from '@tanstack/react-query';
import { deleteAllData } from '@/services/settings/delete-all-data';
import { useImportStore } from '@/stores/import';
import { useWrite } from './useWrite';

export function useDeleteAllData() {
	const queryClient = useQueryClient();

	function deleteAndForget(app) {
		useImportStore.getState().running?.cancel();
		// A stale read would show the deleted data for a moment when its tab comes back into view.
		return deleteAllData(app).finally(() => void queryClient.resetQueries());
	}

	return useWrite(deleteAndForget, { success: 'All data deleted', inlineError: true });
}
