import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';
import { cn } from '@/lib/cn';

const styles = cva('font-normal text-foreground', {
	variants: {
		variant: {
			body: 'text-base',
			secondary: 'text-sm text-muted',
			caption: 'text-xs text-muted',
			error: 'text-sm text-danger',
			strong: 'font-semibold text-base',
			heading: 'font-semibold text-base',
			title: 'font-semibold text-xl',
			number: 'font-semibold text-3xl',
			display: 'font-semibold text-6xl leading-[68px]',
		},
	},
});

const ROLES = { heading: 'heading', title: 'heading', error: 'alert' };
const NUMERIC = ['number', 'display'];
const TABULAR = { fontVariant: ['tabular-nums'] };

/** How far text follows the phone's text size. Large figures and `capped` text stop sooner. */
export const LARGEST_SCALE = 2;
export const CAPPED_SCALE = 1.3;

/** Set `capped` where text has no room to wrap: in a bar, a ring, a grid or on an axis. */
export default function Text({ variant = 'body', capped = false, className, style, ...props }) {
	const isNumeric = NUMERIC.includes(variant);
	return (
		<NativeText
			role={ROLES[variant]}
			maxFontSizeMultiplier={isNumeric || capped ? CAPPED_SCALE : LARGEST_SCALE}
			className={cn(styles({ variant }), className)}
			style={isNumeric ? [TABULAR, style] : style}
			{...props}
		/>
	);
}
