import { View } from 'react-native';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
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
	['Guided tests', 'No', 'Yes'],
	['Export', 'No', 'Yes'],
];

export default function TierTable() {
	return (
		<Widget title="Free and Premium">
			<View aria-hidden className="flex-row justify-end">
				<Text variant="caption" className="w-[24%] text-right">
					Free
				</Text>
				<Text className="w-[30%] text-right font-semibold text-xs text-link">Premium</Text>
			</View>
			{ROWS.map(([feature, free, premium]) => (
				<View
					key={feature}
					accessible
					role="group"
					aria-label={`${feature}. Free: ${free}. Premium: ${premium}.`}
					className="flex-row"
				>
					<Text className="w-[46%] text-sm">{feature}</Text>
					<Text variant="secondary" className="w-[24%] text-right">
						{free}
					</Text>
					<Text className="w-[30%] text-right font-medium text-sm">{premium}</Text>
				</View>
			))}
			<Text variant="caption">
				If Premium ends, nothing is deleted. Older days are there when you come back.
			</Text>
		</Widget>
	);
}
