import Message from '@/components/ui/message';
import { useGoBack } from '@/hooks/useGoBack';

export default function MissingReading() {
	return (
		<Message
			title="This reading no longer exists"
			action={{ label: 'Go back', onPress: useGoBack() }}
		/>
	);
}
