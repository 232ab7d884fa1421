import SearchX from 'lucide-react-native/icons/search-x';
import Message from '@/components/ui/message';
import { useGoBack } from '@/hooks/useGoBack';

export default function MissingReading() {
	return (
		<Message
			icon={SearchX}
			title="This reading no longer exists"
			action={{ label: 'Go back', onPress: useGoBack() }}
		/>
	);
}
