import ChartLine from 'lucide-react-native/icons/chart-line';
import Coffee from 'lucide-react-native/icons/coffee';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { View } from 'react-native';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';

const BENEFITS = [
	{
		icon: HeartPulse,
		color: palette.low,
		title: 'Unlimited readings and syncs',
		detail: 'Plus guided heart rate series',
	},
	{
		icon: Coffee,
		color: palette.moderate,
		title: 'Lifestyle impact',
		detail: 'Your habits against your HRV',
	},
	{
		icon: ChartLine,
		color: palette.optimal,
		title: 'Your whole history',
		detail: 'Year-long trends and export',
	},
	{
		icon: Lightbulb,
		color: palette.good,
		title: 'Every insight',
		detail: 'Recovery and stress advice',
	},
];

export default function Benefits() {
	return (
		<View role="list" className="gap-2.5">
			{BENEFITS.map(({ icon: Icon, color, title, detail }) => (
				<View key={title} role="listitem" className="flex-row items-center gap-3">
					<View className="h-10 w-10 items-center justify-center rounded-card bg-card">
						<Icon size={20} color={color} />
					</View>
					<View className="min-w-0 flex-1">
						<Text className="font-semibold text-sm">{title}</Text>
						<Text variant="secondary">{detail}</Text>
					</View>
				</View>
			))}
		</View>
	);
}
