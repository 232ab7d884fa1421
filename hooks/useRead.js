import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { queryKeyOf } from './query-keys';
import { useApp } from './useApp';

/**
 * The query for `service(app, input)`, a function defined at module level. It is read again after
 * every write, at midnight and when the tier changes, but only while its screen is in view.
 */
export function useRead(service, input, options) {
	const app = useApp();
	return useQuery({
		queryKey: queryKeyOf(service, input),
		queryFn: () => service(app, input),
		subscribed: useIsFocused(),
		...options,
	});
}
