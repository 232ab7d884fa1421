import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import Banner from '@/components/ui/banner';
import { describeError } from '@/lib/errors';

function noticeFor({ error, status, entitlement, isPremium, storeName }) {
	if (error) return { tone: 'error', message: describeError(error) };
	if (isPremium) return status === 'premium' ? { message: 'Premium is on for this device.' } : null;
	if (status === 'pending' || entitlement?.isPending) {
		return {
			icon: Clock,
			title: 'Your purchase is pending',
			message: `Premium starts as soon as ${storeName} confirms the payment. There is no need to buy again.`,
		};
	}
	if (status === 'nothing') {
		return {
			title: 'No purchases to restore',
			message: `Check that you are signed in to ${storeName} with the account that bought Premium.`,
		};
	}
	return null;
}

/** How the last purchase or restore ended. A cancelled one shows nothing. */
export default function BillingNotice({ billing, className }) {
	const notice = noticeFor(billing);
	if (!notice) return null;
	return (
		<View aria-live="polite" className={className}>
			<Banner {...notice} />
		</View>
	);
}
