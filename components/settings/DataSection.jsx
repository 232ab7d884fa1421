import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import ListRow from '@/components/ui/list-row';
import Widget from '@/components/ui/widget';
import { useDemo } from '@/hooks/useDemo';
import { usePaywall } from '@/hooks/usePaywall';
import { useIsPremium } from '@/hooks/useSettings';

const openExport = () => router.navigate('/export');

export default function DataSection() {
	const isPremium = useIsPremium();
	const openPaywall = usePaywall();
	const demo = useDemo();
	const unlock = () =>
		openPaywall({ reason: 'Export is part of Premium.', onUnlocked: openExport });
	return (
		<Widget flush title="Your data">
			<ListRow
				icon={Share}
				locked={!isPremium}
				title="Export"
				detail={`A PDF summary or CSV${isPremium ? '' : ', with Premium'}`}
				onPress={isPremium ? openExport : unlock}
			/>
			{(demo.isOffered || demo.isDemo) && (
				<ListRow
					icon={FlaskConical}
					title={demo.isDemo ? 'Leave the demo' : 'Try the demo'}
					detail="Made-up data, kept apart from your own"
					onPress={demo.isDemo ? demo.leave : demo.enter}
				/>
			)}
			{!demo.isDemo && (
				<ListRow
					danger
					icon={Trash}
					title="Delete all data"
					onPress={() => router.navigate('/delete-data')}
				/>
			)}
		</Widget>
	);
}
