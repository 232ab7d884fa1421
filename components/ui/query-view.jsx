import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator, View } from 'react-native';
import { palette } from '@/constants/palette';
import { usePaywall } from '@/hooks/usePaywall';
import { useRetryReads } from '@/hooks/useRetryReads';
import { describeError } from '@/lib/errors';
import Message from './message';

/** Shows a query's loading, locked and error states, and `children(data)` once there is data. */
export default function QueryView({ query, children }) {
	const openPaywall = usePaywall();
	const retry = useRetryReads();
	const { error } = query;

	if (error?.code === 'premium_required') {
		const action = { label: 'See Premium', onPress: () => openPaywall({ reason: error.message }) };
		return <Message icon={Lock} title="Part of Premium" text={error.message} action={action} />;
	}
	if (error) {
		const action = { label: 'Try again', onPress: retry };
		return (
			<Message
				icon={TriangleAlert}
				color={palette.danger}
				title="This could not be loaded"
				text={describeError(error)}
				action={action}
			/>
		);
	}
	if (query.isPending) {
		return (
			<View className="items-center py-12">
				<ActivityIndicator aria-label="Loading" color={palette.muted} />
			</View>
		);
	}
	return children(query.data);
}
