import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import SyncProgress from '@/components/sync/SyncProgress';
import Button from '@/components/ui/button';
import { useSyncProgress } from '@/stores/sync';

export default function Actions({ onSync }) {
	const { progress } = useSyncProgress();
	return (
		<View className="gap-2">
			<Button label="Measure" icon={HeartPulse} onPress={() => router.navigate('/measure')} />
			<View className="flex-row flex-wrap gap-2">
				<Button
					label="Sync now"
					icon={RefreshCw}
					variant="secondary"
					className="grow px-2"
					busy={progress !== null}
					onPress={onSync}
				/>
				<Button
					label="Log context"
					icon={NotebookPen}
					variant="secondary"
					className="grow px-2"
					onPress={() => router.navigate('/log')}
				/>
			</View>
			<SyncProgress progress={progress} />
		</View>
	);
}
