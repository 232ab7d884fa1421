import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import Message from '@/components/ui/message';
import { palette } from '@/constants/palette';
import { describeError } from '@/lib/errors';

/** A whole screen for an error that stops the app. It needs no provider. */
export default function FailureScreen({ title, error, advice, action }) {
	return (
		<ScrollView
			className="flex-1 bg-background"
			contentContainerClassName="grow justify-center p-4"
		>
			<Message
				icon={TriangleAlert}
				color={palette.danger}
				title={title}
				text={`${describeError(error)}\n\n${advice}`}
				action={action}
			/>
		</ScrollView>
	);
}
