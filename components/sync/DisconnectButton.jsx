import ConfirmButton from '@/components/ui/confirm-button';
import { useDisconnectHealth } from '@/hooks/useSyncStatus';

export default function DisconnectButton({ storeName }) {
	const disconnect = useDisconnectHealth();
	const message = `What was synced stays in the app. To take back its access too, turn it off in ${storeName}.`;
	return (
		<ConfirmButton
			label={`Disconnect ${storeName}`}
			busy={disconnect.isPending}
			question={{ title: 'Stop syncing?', message, confirmLabel: 'Disconnect' }}
			onConfirm={() => disconnect.run()}
		/>
	);
}
