import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Message from '@/components/ui/message';
import { MIN_DAYS } from '@/lib/impact/evidence';

export default function NothingLogged({ title }) {
	return (
		<Message
			icon={NotebookPen}
			title={title}
			text={`Log what you do and measure each morning. A habit gets its first result after ${MIN_DAYS} days with it and ${MIN_DAYS} without.`}
			action={{ label: 'Log your day', onPress: () => router.navigate('/log') }}
		/>
	);
}
