import { useLocalSearchParams } from 'expo-router';
import Paywall from '@/components/paywall/Paywall';

export default function PaywallRoute() {
	const { reason } = useLocalSearchParams();
	return <Paywall reason={reason} />;
}
