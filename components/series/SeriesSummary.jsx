import { View } from 'react-native';
import Button from '@/components/ui/button';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { SHORT_DISCLAIMER } from '@/constants/disclaimer';
import { useGoBack } from '@/hooks/useGoBack';
import { summariseSteps } from '@/lib/series';
import { describeOutcome, formatChange } from '@/lib/series-wording';
import StepRows from './StepRows';
import TrendButton from './TrendButton';

/** A finished series. It is drawn from the readings in hand, so it shows after a lapse too. */
export default function SeriesSummary({ kind, readings }) {
	const goBack = useGoBack();
	const steps = summariseSteps(kind, readings);
	const last = steps.at(-1);
	return (
		<>
			<View className="gap-1 py-4">
				<Text variant="display" className="text-center text-5xl leading-[56px]">
					{formatChange(last.changeBpm)}
				</Text>
				<Text className="text-center">{describeOutcome(last)}</Text>
			</View>
			<Widget title="Saved readings" flush>
				<StepRows steps={steps} />
			</Widget>
			<Text variant="caption">{SHORT_DISCLAIMER}</Text>
			<View className="grow justify-end gap-2">
				<TrendButton kind={kind} />
				<Button label="Done" variant="secondary" onPress={goBack} />
			</View>
		</>
	);
}
