import { ActivityIndicator, Pressable } from 'react-native';
import { palette } from '@/constants/palette';
import { cn } from '@/lib/cn';

export default function IconButton({
	label,
	icon: Icon,
	size = 24,
	color = palette.accent,
	busy = false,
	disabled = false,
	...props
}) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={busy}
			disabled={disabled || busy}
			className={cn(
				'h-11 w-11 items-center justify-center active:opacity-60',
				disabled && 'opacity-40'
			)}
			{...props}
		>
			{busy ? <ActivityIndicator aria-hidden color={color} /> : <Icon size={size} color={color} />}
		</Pressable>
	);
}
