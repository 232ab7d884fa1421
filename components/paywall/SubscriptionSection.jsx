import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ActivityIndicator, View } from 'react-native';
import Badge from '@/components/ui/badge';
import Banner from '@/components/ui/banner';
import Button from '@/components/ui/button';
import ListRow from '@/components/ui/list-row';
import Widget from '@/components/ui/widget';
import { palette } from '@/constants/palette';
import { useBilling } from '@/hooks/useBilling';
import { usePaywall } from '@/hooks/usePaywall';
import { useSubscriptionStatus } from '@/hooks/useSubscriptionStatus';
import BillingNotice from './BillingNotice';

/** The user's plan, with the ways to upgrade, manage and restore it. */
export default function SubscriptionSection() {
	const billing = useBilling();
	const openPaywall = usePaywall();
	const { title, detail } = useSubscriptionStatus(billing);
	const extraPlanId = billing.entitlement?.extraPlanId;

	return (
		<Widget
			flush
			title="Subscription"
			aside={billing.isSandbox && <Badge label="Sandbox" color={palette.moderate} />}
		>
			<ListRow
				icon={Crown}
				iconColor={billing.isPremium ? palette.moderate : palette.muted}
				title={title}
				detail={detail}
			/>
			{!billing.isPremium && (
				<Button className="mx-4 mb-3" label="See Premium" onPress={() => openPaywall()} />
			)}
			{extraPlanId && (
				<View className="px-4 pb-3">
					<Banner
						tone="warning"
						message={`Your ${extraPlanId} subscription still renews as well. Cancel it in ${billing.storeName} so that you do not pay twice.`}
					/>
				</View>
			)}
			{billing.manage && (
				<ListRow
					icon={ExternalLink}
					title="Manage subscription"
					detail={`Change or cancel in ${billing.storeName}`}
					onPress={billing.manage}
				/>
			)}
			<ListRow
				icon={RotateCcw}
				title="Restore purchases"
				value={
					billing.isRestoring && <ActivityIndicator aria-label="Restoring" color={palette.muted} />
				}
				onPress={billing.restore}
			/>
			<BillingNotice billing={billing} className="px-4 pb-4" />
		</Widget>
	);
}
