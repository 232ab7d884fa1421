import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { PERIOD_NOUNS } from '@/constants/plans';
import { cn } from '@/lib/cn';

/** One plan. The amount that is billed is always its largest figure, as both stores require. */
export default function PlanOption({ plan, isChosen, ...props }) {
	const { title, displayPrice, period, pricePerMonth, savingPercent } = plan;
	const Mark = isChosen ? CircleCheck : Circle;
	const frequency = period ? `a ${PERIOD_NOUNS[period]}` : 'once';
	const perMonth = pricePerMonth && `About ${pricePerMonth} a month`;
	const saving = savingPercent && `${savingPercent}% less than monthly`;

	return (
		<Pressable
			role="radio"
			aria-checked={isChosen}
			aria-label={[title, `${displayPrice} ${frequency}`, perMonth, saving]
				.filter(Boolean)
				.join(', ')}
			className={cn(
				'min-h-[52px] flex-row items-center gap-3 rounded-card border-2 bg-card px-3 py-2 active:opacity-70',
				isChosen ? 'border-accent' : 'border-card'
			)}
			{...props}
		>
			<Mark size={22} color={isChosen ? palette.accent : palette.muted} />
			<View className="min-w-0 flex-1">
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
			</View>
		</Pressable>
	);
}
