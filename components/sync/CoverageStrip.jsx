import { View } from 'react-native';
import Text from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { formatDate } from '@/lib/format';

/** One mark a day: filled where the day has data, hollow where it has none. */
export default function CoverageStrip({ title, days }) {
	const missing = days.filter(({ hasData }) => !hasData);
	const count = `${days.length - missing.length} of ${days.length} days`;
	const gaps = missing.map(({ date }) => formatDate(date, 'EEEE')).join(', ');
	return (
		<View
			accessible
			role="img"
			aria-label={`${title}: data on ${count}${gaps && `. None on ${gaps}`}`}
			className="flex-row items-start gap-1 pt-2"
		>
			{days.map(({ date, hasData }) => (
				<View key={date} className="flex-1 gap-1">
					<View className={cn('h-2 rounded-full', hasData ? 'bg-accent' : 'border border-muted')} />
					<Text variant="caption" capped className="text-center">
						{formatDate(date, 'EEEEE')}
					</Text>
				</View>
			))}
		</View>
	);
}
