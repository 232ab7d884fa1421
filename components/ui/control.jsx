import { ActivityIndicator, Pressable } from 'react-native';
import { palette } from '@/constants/palette';
import { useLasting } from '@/hooks/useLasting';
import { cn } from '@/lib/cn';

/** Quicker work would only make a spinner flash, and be slowed by drawing it. */
const SPINNER_AFTER_MS = 200;

/**
 * What Button and IconButton share. `icon` is a lucide component. A `busy` control takes no press,
 * and after a moment shows a spinner in the icon's place.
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
	const isSpinning = useLasting(busy, SPINNER_AFTER_MS);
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
			{isSpinning && <ActivityIndicator aria-hidden color={color} />}
			{Icon && !isSpinning && <Icon size={size} color={color} />}
			{children}
		</Pressable>
	);
}
