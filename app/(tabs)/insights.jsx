import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import InsightList from '@/components/insights/InsightList';
import ListRow from '@/components/ui/list-row';
import Screen from '@/components/ui/screen';
import Text from '@/components/ui/text';
import { SHORT_DISCLAIMER } from '@/constants/disclaimer';
import { usePaywall } from '@/hooks/usePaywall';
import { useIsPremium } from '@/hooks/useSettings';

export default function InsightsRoute() {
	const isPremium = useIsPremium();
	const openPaywall = usePaywall();
	return (
		<Screen>
			<Text variant="caption">{SHORT_DISCLAIMER}</Text>
			<View className="gap-1.5">
				<InsightList cardClassName="rounded-card bg-card" />
			</View>
			{!isPremium && (
				<ListRow
					card
					icon={Lock}
					title="More with Premium"
					detail="Recovery, sleep and stress advice from your own numbers, and the habits linked to your HRV."
					onPress={() => openPaywall({ reason: 'The full list of insights is part of Premium.' })}
				/>
			)}
		</Screen>
	);
}
