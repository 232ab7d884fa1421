import { View } from 'react-native';
import RadioRow from '@/components/ui/radio-row';
import Text from '@/components/ui/text';
import { PERIOD_NOUNS } from '@/constants/plans';
import { cn } from '@/lib/cn';

/** One plan. The amount that is billed is always its largest figure, as both stores require. */
export default function PlanOption({ plan, isChosen, ...props }) {
	const { title, displayPrice, period, pricePerMonth, savingPercent } = plan;
	const frequency = period ? `a ${PERIOD_NOUNS[period]}` : 'once';
	const perMonth = pricePerMonth && `About ${pricePerMonth} a month`;
	const saving = savingPercent && `${savingPercent}% less than monthly`;

	return (
		<RadioRow
			isChosen={isChosen}
			aria-label={[title, `${displayPrice} ${frequency}`, perMonth, saving]
				.filter(Boolean)
				.join(', ')}
			className={cn(
				'rounded-card border-2 bg-card px-3 py-2',
				isChosen ? 'border-accent' : 'border-card'
			)}
			{...props}
		>
			<View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
				<Text variant="strong">{title}</Text>
				<Text variant="strong" className="shrink">
					{displayPrice} <Text variant="secondary">{frequency}</Text>
				</Text>
			</View>
			{perMonth && (
				<View className="flex-row flex-wrap justify-between gap-x-2">
					{saving && <Text className="font-medium text-xs text-good">{saving}</Text>}
					<Text variant="caption">{perMonth}</Text>
				</View>
			)}
		</RadioRow>
	);
}
