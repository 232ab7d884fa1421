import { ActivityIndicator, Pressable } from 'react-native';
import { palette } from '@/constants/palette';
import { cn } from '@/lib/cn';

/**
 * What Button and IconButton share. `icon` is a lucide component. A `busy` control shows a spinner
 * in its place, and takes no press.
 */
export default function Control({
	label,
	icon: Icon,
	size = 24,
	color = palette.accent,
	busy = false,
	disabled = false,
	className,
	children,
	...props
}) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={busy}
			disabled={disabled || busy}
			className={cn(
				'flex-row items-center justify-center gap-2 active:opacity-70',
				disabled && 'opacity-40',
				className
			)}
			{...props}
		>
			{busy && <ActivityIndicator aria-hidden color={color} />}
			{Icon && !busy && <Icon size={size} color={color} />}
			{children}
		</Pressable>
	);
}
