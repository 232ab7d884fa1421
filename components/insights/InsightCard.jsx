import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import Button from '@/components/ui/button';
import IconButton from '@/components/ui/icon-button';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { useDismissInsight } from '@/hooks/useInsights';
import { cn } from '@/lib/cn';

const METRICS = {
	hrv: { label: 'HRV', icon: Activity },
	rhr: { label: 'Resting heart rate', icon: Heart },
	sleep: { label: 'Sleep', icon: Moon },
	stress: { label: 'Stress', icon: Wind },
};

export default function InsightCard({ insight, className }) {
	const { title, body, metric, tag } = insight;
	const { label, icon: Icon } = METRICS[metric];
	const dismiss = useDismissInsight();
	return (
		<View className={cn('gap-1 px-4', tag ? 'pb-1' : 'pb-4', className)}>
			<View className="-mb-2 -mr-3 flex-row items-center gap-2">
				<Icon size={16} color={palette.accent} />
				<Text variant="caption" className="flex-1">
					{label}
				</Text>
				<IconButton
					label={`Dismiss: ${title}`}
					icon={X}
					size={18}
					color={palette.muted}
					onPress={() => dismiss.run(insight)}
				/>
			</View>
			<Text variant="heading">{title}</Text>
			<Text variant="secondary">{body}</Text>
			{tag ? (
				<Button
					variant="inline"
					label="See the evidence"
					onPress={() => router.navigate({ pathname: '/impact', params: { tag } })}
				/>
			) : null}
		</View>
	);
}
