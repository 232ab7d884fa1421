import { ActivityIndicator, Pressable } from 'react-native';
import { palette } from '@/constants/palette';
import { cn } from '@/lib/cn';
import Text from './text';

const VARIANTS = {
	primary: { box: 'bg-primary', color: palette.foreground },
	secondary: { box: 'bg-border', color: palette.foreground },
	destructive: { box: 'bg-destructive', color: palette.foreground },
	link: { box: 'px-2', color: palette.link },
	danger: { box: 'px-2', color: palette.danger },
};

/** `icon` is a lucide component. A `busy` button shows a spinner and takes no press. */
export default function Button({
	label,
	icon: Icon,
	variant = 'primary',
	busy = false,
	disabled = false,
	className,
	...props
}) {
	const { box, color } = VARIANTS[variant];
	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={busy}
			disabled={disabled || busy}
			className={cn(
				'min-h-12 flex-row items-center justify-center gap-2 rounded-button px-4 py-2 active:opacity-70',
				box,
				disabled && 'opacity-50',
				className
			)}
			{...props}
		>
			{busy && <ActivityIndicator aria-hidden size="small" color={color} />}
			{Icon && !busy && <Icon size={18} color={color} />}
			<Text className="shrink text-center font-medium" style={{ color }}>
				{label}
			</Text>
		</Pressable>
	);
}
