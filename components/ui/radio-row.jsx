import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';
import { palette } from '@/constants/palette';
import { cn } from '@/lib/cn';

/** One choice of a radio group: a tick or an empty circle, then `children`. */
export default function RadioRow({ isChosen, className, children, ...props }) {
	const Mark = isChosen ? CircleCheck : Circle;
	return (
		<Pressable
			role="radio"
			aria-checked={isChosen}
			className={cn('min-h-[52px] flex-row items-center gap-3 active:opacity-70', className)}
			{...props}
		>
			<Mark size={22} color={isChosen ? palette.accent : palette.muted} />
			<View className="min-w-0 flex-1">{children}</View>
		</Pressable>
	);
}
