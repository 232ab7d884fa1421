import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { palette } from '@/constants/palette';
import { cn } from '@/lib/cn';
import Field from './field';
import { LARGEST_SCALE } from './text';

/** A text input bound to the field `name` of a react-hook-form `control`. */
export default function TextField({ control, name, label, hint, multiline = false, ...props }) {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ control, name });
	return (
		<Field label={label} hint={hint} error={error?.message}>
			<TextInput
				ref={ref}
				aria-label={label}
				value={value ?? ''}
				onChangeText={onChange}
				onBlur={onBlur}
				multiline={multiline}
				textAlignVertical={multiline ? 'top' : 'center'}
				placeholderTextColor={palette.muted}
				keyboardAppearance="dark"
				maxFontSizeMultiplier={LARGEST_SCALE}
				className={cn(
					'min-h-12 rounded-card border bg-card px-3 py-2.5 font-normal text-[16px] text-foreground',
					error ? 'border-danger' : 'border-border',
					multiline && 'min-h-24'
				)}
				{...props}
			/>
		</Field>
	);
}
