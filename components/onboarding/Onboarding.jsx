import { router, useFocusEffect } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useCallback, useState } from 'react';
import ScoreRing from '@/components/dashboard/ScoreRing';
import Button from '@/components/ui/button';
import { DISCLAIMER, EMERGENCY_ADVICE } from '@/constants/disclaimer';
import { useSettings } from '@/hooks/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import HealthStep from './HealthStep';
import Step from './Step';

const CARDS = [
	{
		icon: HeartPulse,
		title: 'Listen to your heart',
		paragraphs: [
			'Rest a fingertip on the camera for a minute, or wear a watch. The small changes between beats, your HRV, show how your body handles stress and effort.',
		],
	},
	{
		picture: <ScoreRing score={82} caption="Example" />,
		title: 'Know how recovered you are',
		paragraphs: [
			'Each morning is set against your own last week and becomes a Recovery Score. Log your days to learn which habits go with better mornings.',
		],
	},
	{
		icon: Lock,
		title: 'Yours alone',
		paragraphs: [
			'There is no account and no server. Your readings stay on this device and out of cloud backups, so a new phone starts empty.',
		],
	},
];

export default function Onboarding() {
	const { disclaimerAccepted, onboarded } = useSettings();
	const settings = useUpdateSettings();
	const [index, setIndex] = useState(0);
	const isDone = disclaimerAccepted && onboarded;

	useFocusEffect(
		useCallback(() => {
			if (isDone) router.dismissTo('/');
		}, [isDone])
	);

	if (isDone) return null;
	if (disclaimerAccepted) return <HealthStep index={CARDS.length + 1} />;

	const back = index > 0 && (
		<Button label="Back" variant="link" onPress={() => setIndex(index - 1)} />
	);
	if (index < CARDS.length) {
		return (
			<Step index={index} {...CARDS[index]}>
				<Button label="Next" onPress={() => setIndex(index + 1)} />
				{back}
			</Step>
		);
	}
	return (
		<Step
			index={index}
			icon={Stethoscope}
			title="Not medical advice"
			paragraphs={[DISCLAIMER, EMERGENCY_ADVICE]}
			consent={{ label: 'I understand', onPress: () => settings.run({ disclaimerAccepted: true }) }}
		>
			{back}
		</Step>
	);
}
