import { router } from 'expo-router';
import { View } from 'react-native';
import Button from '@/components/ui/button';
import Sheet from '@/components/ui/sheet';
import Text from '@/components/ui/text';
import { useBilling } from '@/hooks/useBilling';
import { useLeaveOnUnlock } from '@/hooks/useLeaveOnUnlock';
import Benefits from './Benefits';
import Offer from './Offer';
import SubscriptionSection from './SubscriptionSection';
import TierTable from './TierTable';

const LINK = { variant: 'link', className: 'min-h-11' };

/** `reason` says which limit brought the user here. */
export default function Paywall({ reason }) {
	const billing = useBilling();
	const hadPremium = useLeaveOnUnlock();

	return (
		<Sheet title="Premium">
			<View className="gap-1">
				<Text variant="title" capped className="text-2xl">
					{hadPremium ? 'You have Premium' : 'Understand your recovery'}
				</Text>
				{reason && !hadPremium ? <Text variant="secondary">{reason}</Text> : null}
			</View>
			<Benefits />
			{hadPremium ? <SubscriptionSection /> : <Offer billing={billing} />}
			<View className="-my-2 flex-row flex-wrap justify-center gap-x-2">
				<Button {...LINK} label="Terms of use" onPress={() => router.navigate('/terms')} />
				<Button {...LINK} label="Privacy policy" onPress={() => router.navigate('/privacy')} />
				{billing.manage && !hadPremium && (
					<Button {...LINK} label="Manage subscription" onPress={billing.manage} />
				)}
			</View>
			<TierTable />
		</Sheet>
	);
}
