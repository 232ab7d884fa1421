import { useQueryClient } from '@tanstack/react-query';

const FAILED_IN_VIEW = { type: 'active', predicate: ({ state }) => state.status === 'error' };

/** Runs every failed read of the screen in view again, since one cause usually fails them all. */
export function useRetryReads() {
	const queryClient = useQueryClient();
	return () => queryClient.refetchQueries(FAILED_IN_VIEW);
}
