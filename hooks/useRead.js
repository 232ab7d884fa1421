import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useApp } from './useApp';
import { useOnFocus } from './useOnFocus';

const serviceIds = new Map();

/** The key and function of one service's query. Services are numbered, since a release build drops their names. */
export function queryOf(app, service, input) {
	if (!serviceIds.has(service)) serviceIds.set(service, serviceIds.size);
	return {
		queryKey: [serviceIds.get(service), input ?? null],
		queryFn: () => service(app, input),
	};
}

const isOutdated = ({ state }) => state.isInvalidated || state.data === undefined;

/**
 * The query for `service(app, input)`, a function defined at module level. It is read again after
 * every write, at midnight and when the tier changes, but only while its screen is in view.
 */
export function useRead(service, input, options) {
	const query = queryOf(useApp(), service, input);
	const navigation = useNavigation();
	const queryClient = useQueryClient();
	useOnFocus(() =>
		queryClient.refetchQueries(
			{ queryKey: query.queryKey, exact: true, predicate: isOutdated },
			{ cancelRefetch: false }
		)
	);
	// Asking the navigator each time spares every screen a render on each change of focus.
	return useQuery({ ...query, enabled: () => navigation.isFocused(), ...options });
}
