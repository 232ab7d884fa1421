import Text from '@/components/ui/text';
import { formatCount } from '@/lib/format';

/** How far a running sync has come. Nothing for a null `progress`. */
export default function SyncProgress({ progress }) {
	if (!progress) return null;
	return (
		<Text variant="secondary" aria-live="polite" className="text-center">
			Syncing: {formatCount(progress.sampleCount, 'sample')} read
		</Text>
	);
}
