import { palette } from '@/constants/palette';
import { cn } from '@/lib/cn';
import Control from './control';
import Text from './text';

const VARIANTS = {
	primary: { box: 'bg-primary', color: palette.foreground },
	secondary: { box: 'bg-border', color: palette.foreground },
	destructive: { box: 'bg-destructive', color: palette.foreground },
	link: { box: 'px-2', color: palette.link },
	danger: { box: 'px-2', color: palette.danger },
	inline: {
		box: 'min-h-11 min-w-11 justify-start self-start px-0',
		text: 'text-left text-sm',
		color: palette.link,
	},
};

/** A Control with its label. The `inline` variant is a link that lines up with the text above it. */
export default function Button({ label, variant = 'primary', className, ...props }) {
	const { box, text, color } = VARIANTS[variant];
	return (
		<Control
			label={label}
			size={18}
			color={color}
			className={cn('min-h-12 max-w-full rounded-button px-4 py-2', box, className)}
			{...props}
		>
			<Text className={cn('shrink text-center font-medium', text)} style={{ color }}>
				{label}
			</Text>
		</Control>
	);
}
