import { View } from 'react-native';
import InsightList from '@/components/insights/InsightList';
import LockedRow from '@/components/paywall/LockedRow';
import Screen from '@/components/ui/screen';
import Text from '@/components/ui/text';
import { SHORT_DISCLAIMER } from '@/constants/disclaimer';
import { useIsPremium } from '@/hooks/useSettings';

export default function InsightsRoute() {
	const isPremium = useIsPremium();
	return (
		<Screen>
			<Text variant="caption">{SHORT_DISCLAIMER}</Text>
			<View className="gap-1.5">
				<InsightList cardClassName="rounded-card bg-card" />
			</View>
			{!isPremium && (
				<LockedRow
					title="More with Premium"
					detail="Recovery, sleep and stress advice from your own numbers, and the habits linked to your HRV."
					reason="The full list of insights is part of Premium."
				/>
			)}
		</Screen>
	);
}
