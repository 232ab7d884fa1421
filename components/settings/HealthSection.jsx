import { router } from 'expo-router';
import Watch from 'lucide-react-native/icons/watch';
import Banner from '@/components/ui/banner';
import ListRow from '@/components/ui/list-row';
import QueryView from '@/components/ui/query-view';
import Widget from '@/components/ui/widget';
import { useFormat } from '@/hooks/useFormat';
import { useConnection } from '@/hooks/useSync';

const openSync = () => router.navigate('/sync');

function Connection({ name, availability, isConnected, lastSyncAt }) {
	const format = useFormat();
	const lastSync = `Last sync: ${lastSyncAt === null ? 'never' : format.moment(lastSyncAt)}`;
	if (!isConnected) {
		const label = availability === 'unavailable' ? 'Import an export' : 'Connect';
		return (
			<Banner
				icon={Watch}
				title={`${name}: not connected`}
				message={`Camera readings still work.\n${lastSync}`}
				action={{ label, onPress: openSync }}
			/>
		);
	}
	return (
		<Widget flush title="Health data">
			<ListRow icon={Watch} title={`${name}: connected`} detail={lastSync} onPress={openSync} />
		</Widget>
	);
}

export default function HealthSection() {
	return <QueryView query={useConnection()}>{(state) => <Connection {...state} />}</QueryView>;
}
