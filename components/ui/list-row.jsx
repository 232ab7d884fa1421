import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { Pressable, View } from 'react-native';
import { palette } from '@/constants/palette';
import { useIsCramped } from '@/hooks/useIsCramped';
import { cn } from '@/lib/cn';
import Text from './text';

/**
 * A row with a title, a `detail` line and a `value` (text or an element) at its end. It sits in a
 * flush Widget, or stands alone as a `card`. `children` go under the detail line, and with large
 * text the value goes under the title. A `locked` row ends in a padlock instead of an arrow.
 */
export default function ListRow({
	icon: Icon,
	iconColor = palette.accent,
	title,
	detail,
	value,
	card = false,
	danger = false,
	locked = false,
	onPress,
	children,
	...props
}) {
	const isCramped = useIsCramped();
	const Box = onPress ? Pressable : View;
	const End = locked ? Lock : ChevronRight;
	const shownValue =
		typeof value === 'string' ? (
			<Text className={cn('text-muted', !isCramped && 'max-w-[60%] text-right')}>{value}</Text>
		) : (
			value
		);
	return (
		<Box
			role={onPress ? 'button' : undefined}
			onPress={onPress}
			className={cn(
				'min-h-12 flex-row items-center gap-3 px-4 py-3',
				card ? 'rounded-card bg-card' : 'border-t border-border',
				onPress && 'active:bg-border'
			)}
			{...props}
		>
			{Icon && <Icon size={20} color={danger ? palette.danger : iconColor} />}
			<View className="min-w-0 flex-1 gap-0.5">
				<Text className={cn(card && 'font-semibold', danger && 'text-danger')}>{title}</Text>
				{isCramped && shownValue}
				{detail ? <Text variant="secondary">{detail}</Text> : null}
				{children}
			</View>
			{!isCramped && shownValue}
			{onPress && <End size={18} color={palette.muted} />}
		</Box>
	);
}
