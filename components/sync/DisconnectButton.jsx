import { useState } from 'react';
import Button from '@/components/ui/button';
import ConfirmDialog from '@/components/ui/confirm-dialog';
import { useDisconnectHealth } from '@/hooks/useSyncStatus';

export default function DisconnectButton({ storeName }) {
	const [isAsking, setIsAsking] = useState(false);
	const disconnect = useDisconnectHealth({ onSuccess: () => setIsAsking(false) });
	return (
		<>
			<Button
				label={`Disconnect ${storeName}`}
				variant="danger"
				onPress={() => setIsAsking(true)}
			/>
			<ConfirmDialog
				open={isAsking}
				title="Stop syncing?"
				message={`What was synced stays in the app. To take back its access too, turn it off in ${storeName}.`}
				confirmLabel="Disconnect"
				busy={disconnect.isPending}
				onConfirm={() => disconnect.run()}
				onCancel={() => setIsAsking(false)}
			/>
		</>
	);
}
