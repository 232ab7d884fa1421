import { Stack } from 'expo-router';
import ImportCard from '@/components/sync/ImportCard';
import SyncOverview from '@/components/sync/SyncOverview';
import QueryView from '@/components/ui/query-view';
import Screen from '@/components/ui/screen';
import { useIsImporting } from '@/hooks/useImport';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export default function SyncScreen() {
	const query = useSyncStatus();
	// The status cannot be read while an import is being saved, and Cancel must stay in reach.
	const isBehindImport = useIsImporting() && query.isPending;
	return (
		<Screen>
			<Stack.Screen options={{ title: 'Wearable sync' }} />
			{isBehindImport && <ImportCard />}
			<QueryView query={query}>{(status) => <SyncOverview status={status} />}</QueryView>
		</Screen>
	);
}
