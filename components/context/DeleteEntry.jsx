import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import Button from '@/components/ui/button';
import ConfirmDialog from '@/components/ui/confirm-dialog';
import { formatDate } from '@/lib/format';

export default function DeleteEntry({ date, remove }) {
	const [isAsking, setAsking] = useState(false);
	return (
		<>
			<Button
				label="Delete entry"
				icon={Trash}
				variant="danger"
				busy={remove.isPending}
				onPress={() => setAsking(true)}
			/>
			<ConfirmDialog
				open={isAsking}
				title="Delete this entry?"
				message={`What you logged for ${formatDate(date)} will be removed. Readings and synced sleep stay.`}
				confirmLabel="Delete"
				onCancel={() => setAsking(false)}
				onConfirm={() => {
					setAsking(false);
					remove.run(date);
				}}
			/>
		</>
	);
}
