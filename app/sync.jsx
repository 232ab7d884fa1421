import { Stack } from 'expo-router';
import SyncOverview from '@/components/sync/SyncOverview';
import QueryView from '@/components/ui/query-view';
import Screen from '@/components/ui/screen';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export default function SyncScreen() {
	const query = useSyncStatus();
	return (
		<Screen>
			<Stack.Screen options={{ title: 'Wearable sync' }} />
			<QueryView query={query}>{(status) => <SyncOverview status={status} />}</QueryView>
		</Screen>
	);
}
