import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Pressable, View } from 'react-native';
import { palette } from '@/constants/palette';
import { cn } from '@/lib/cn';
import Text from './text';

/**
 * A titled card. `aside` stands beside the title and `link` (`{ label, onPress }`) in the footer.
 * A `flush` widget has no padding, for ListRows.
 */
export default function Widget({ title, aside, link, flush = false, className, children }) {
	return (
		<View className="overflow-hidden rounded-widget border border-border bg-card">
			{title ? (
				<View className="flex-row flex-wrap items-center justify-between gap-x-3 border-b border-border px-4 py-3">
					<Text variant="heading" className="shrink">
						{title}
					</Text>
					{typeof aside === 'string' ? <Text variant="secondary">{aside}</Text> : aside}
				</View>
			) : null}
			<View className={cn(flush ? '-mt-px' : 'gap-3 p-4', className)}>{children}</View>
			{link ? (
				<Pressable
					role="button"
					onPress={link.onPress}
					className="min-h-11 flex-row items-center gap-1.5 border-t border-border px-4 py-2 active:bg-border"
				>
					<Text className="shrink text-sm text-link">{link.label}</Text>
					<ArrowRight size={14} color={palette.link} />
				</Pressable>
			) : null}
		</View>
	);
}
