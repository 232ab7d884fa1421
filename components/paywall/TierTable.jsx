import { View } from 'react-native';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { useIsCramped } from '@/hooks/useIsCramped';
import { cn } from '@/lib/cn';
import { limitsOf } from '@/lib/tiers';

const FREE = limitsOf(false);
const ROWS = [
	['Recovery Score', 'Yes', 'Yes'],
	['HRV readings', `${FREE.hrv_hr} a day`, 'Unlimited'],
	['Heart rate readings', `${FREE.hr_only} a day`, 'Unlimited'],
	['Manual syncs', `${FREE.manual_sync} a day`, 'Unlimited'],
	['History', `${FREE.historyDays} days`, 'All'],
	['Insights', `${FREE.insights} a day`, 'All'],
	['Lifestyle impact', 'No', 'Yes'],
	['Guided series', 'No', 'Yes'],
	['Export', 'No', 'Yes'],
];

export default function TierTable() {
	// With large text a feature's name takes a line of its own, above its two values.
	const columns = useIsCramped()
		? { feature: 'w-full', free: 'grow', premium: 'text-right' }
		: { feature: 'flex-1', free: 'w-[24%] text-right', premium: 'w-[30%] text-right' };
	return (
		<Widget title="Free and Premium">
			<View aria-hidden className="flex-row justify-end">
				<Text variant="caption" className={columns.free}>
					Free
				</Text>
				<Text className={cn('font-semibold text-xs text-link', columns.premium)}>Premium</Text>
			</View>
			{ROWS.map(([feature, free, premium]) => (
				<View
					key={feature}
					accessible
					role="group"
					aria-label={`${feature}. Free: ${free}. Premium: ${premium}.`}
					className="flex-row flex-wrap"
				>
					<Text className={cn('text-sm', columns.feature)}>{feature}</Text>
					<Text variant="secondary" className={columns.free}>
						{free}
					</Text>
					<Text className={cn('font-medium text-sm', columns.premium)}>{premium}</Text>
				</View>
			))}
			<Text variant="caption">
				If Premium ends, nothing is deleted. Older days are there when you come back.
			</Text>
		</Widget>
	);
}
