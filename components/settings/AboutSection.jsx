import { router } from 'expo-router';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { DISCLAIMER, EMERGENCY_ADVICE } from '@/constants/disclaimer';
import { PRIVACY_POLICY } from '@/constants/legal';

export default function AboutSection() {
	return (
		<>
			<Widget
				title="Privacy"
				link={{ label: 'Privacy policy', onPress: () => router.navigate('/privacy') }}
			>
				<Text variant="secondary">{PRIVACY_POLICY.summary}</Text>
				<Text variant="secondary">
					Your data is left out of backups, so a new phone starts empty.
				</Text>
			</Widget>
			<Widget
				title="Medical disclaimer"
				link={{ label: 'Terms of use', onPress: () => router.navigate('/terms') }}
			>
				<Text variant="secondary">{DISCLAIMER}</Text>
				<Text className="text-sm">{EMERGENCY_ADVICE}</Text>
			</Widget>
		</>
	);
}
