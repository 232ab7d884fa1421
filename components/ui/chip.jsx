import { Pressable } from 'react-native';
import { cn } from '@/lib/cn';
import Text from './text';

/** A choice that is on or off. Use the role 'radio' where only one of a group can be on. */
export default function Chip({ label, selected, role = 'checkbox', ...props }) {
	return (
		<Pressable
			role={role}
			aria-label={label}
			aria-checked={selected}
			className={cn(
				'min-h-11 min-w-11 max-w-full items-center justify-center rounded-3xl border px-4 py-1.5 active:opacity-70',
				selected ? 'border-primary bg-primary' : 'border-border bg-card'
			)}
			{...props}
		>
			<Text className="max-w-full text-center font-medium text-sm">{label}</Text>
		</Pressable>
	);
}
