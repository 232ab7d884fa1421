import { useEffect } from 'react';
import { View } from 'react-native';
import Button from '@/components/ui/button';
import ProgressBar from '@/components/ui/progress-bar';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { useApp } from '@/hooks/useApp';
import { useStepTimer } from '@/hooks/useStepTimer';
import { SERIES, summariseSteps } from '@/lib/series';
import { formatTimer } from '@/lib/series-wording';
import StepRows from './StepRows';

/** The prompt and timer before the step that follows `readings`. */
export default function StepWait({ kind, readings, dueAtMs, waitMs, onMeasure }) {
	const { haptics, keepAwake } = useApp();
	const { steps, brisk } = SERIES[kind];
	const seconds = useStepTimer(dueAtMs, () => {
		haptics.success();
		if (brisk) onMeasure();
	});
	const isDue = seconds === 0;
	useEffect(() => (brisk && !isDue ? keepAwake() : undefined), [brisk, isDue, keepAwake]);

	const waitingHint = brisk
		? 'The camera starts when the timer ends.'
		: 'The timer runs on if you close the app. Open this series again to continue.';

	return (
		<>
			<View className="grow justify-center gap-4">
				<Text variant="title" className="text-center">
					{isDue ? 'Time for your reading' : steps[readings.length].prompt}
				</Text>
				<Text variant="display" role="timer" className="text-center">
					{formatTimer(seconds * 1000)}
				</Text>
				<ProgressBar label="Time waited" fraction={1 - (seconds * 1000) / waitMs} />
				<Text variant="secondary" className="text-center">
					{isDue ? 'The summary shows when you really took it.' : waitingHint}
				</Text>
			</View>
			{readings.length > 0 && (
				<Widget title="Saved so far" flush>
					<StepRows steps={summariseSteps(kind, readings).slice(0, readings.length)} />
				</Widget>
			)}
			<Button
				label={isDue ? 'Start reading' : 'Measure early'}
				variant={isDue ? 'primary' : 'secondary'}
				onPress={onMeasure}
			/>
		</>
	);
}
