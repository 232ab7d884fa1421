import Trash from 'lucide-react-native/icons/trash';
import ConfirmButton from '@/components/ui/confirm-button';
import { formatDate } from '@/lib/format';

export default function DeleteEntry({ date, remove }) {
	const message = `What you logged for ${formatDate(date)} will be removed. Readings and synced sleep stay.`;
	return (
		<ConfirmButton
			label="Delete entry"
			icon={Trash}
			busy={remove.isPending}
			question={{ title: 'Delete this entry?', message, confirmLabel: 'Delete' }}
			onConfirm={() => remove.run(date)}
		/>
	);
}
