import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Badge from '@/components/ui/badge';
import Banner from '@/components/ui/banner';
import Button from '@/components/ui/button';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { useDemo } from '@/hooks/useDemo';
import { useIsImporting } from '@/hooks/useImport';
import { useConnectHealth, useSyncNow } from '@/hooks/useSync';
import { useOpenHealthSettings } from '@/hooks/useSyncStatus';
import { useSyncProgress } from '@/stores/sync';
import { describeConnection } from './connection-copy';
import Steps from './Steps';
import SyncProgress from './SyncProgress';

export default function ConnectionCard({ status }) {
	const { label, color, text, steps, actions } = describeConnection(status);
	const { progress, error } = useSyncProgress();
	const connect = useConnectHealth();
	const sync = useSyncNow();
	const openSettings = useOpenHealthSettings();
	const demo = useDemo();
	const isImporting = useIsImporting();

	const buttons = {
		connect: { label: 'Connect', busy: connect.isPending, onPress: () => connect.run() },
		sync: {
			label: 'Sync now',
			icon: RefreshCw,
			busy: sync.isPending || progress !== null,
			onPress: () => sync.run(),
		},
		settings: { label: `Open ${status.storeName}`, onPress: () => openSettings.run() },
		install: { label: `Get ${status.storeName}`, onPress: () => openSettings.run() },
	};
	const offersDemo = demo.isOffered && status.state === 'unavailable' && !isImporting;

	return (
		<Widget
			title={status.storeName}
			aside={<Badge label={label} color={color} />}
			link={offersDemo ? { label: 'Try the demo with made-up data', onPress: demo.enter } : null}
		>
			{text ? <Text variant="secondary">{text}</Text> : null}
			{error && actions.includes('sync') ? (
				<Banner tone="error" title="The last sync failed" message={error} />
			) : null}
			{steps ? <Steps steps={steps} /> : null}
			{actions.map((action, index) => (
				<Button key={action} variant={index === 0 ? 'primary' : 'secondary'} {...buttons[action]} />
			))}
			<SyncProgress progress={progress} />
		</Widget>
	);
}
