import Lock from 'lucide-react-native/icons/lock';
import { Pressable, View } from 'react-native';
import { palette } from '@/constants/palette';
import { cn } from '@/lib/cn';
import Text from './text';

/** One choice among a few `options` (`{ value, label, spoken?, locked? }`), side by side for as long as they fit. */
export default function Segmented({ label, options, value, onChange }) {
	return (
		<View
			role="radiogroup"
			aria-label={label}
			className="flex-row flex-wrap rounded-card border border-border bg-card p-0.5"
		>
			{options.map((option) => (
				<Pressable
					key={option.value}
					role="radio"
					aria-label={`${option.spoken ?? option.label}${option.locked ? ', premium' : ''}`}
					aria-checked={option.value === value}
					onPress={() => onChange(option.value)}
					className={cn(
						'min-h-11 min-w-11 max-w-full grow flex-row items-center justify-center gap-1 rounded-widget px-1.5 active:opacity-70',
						option.value === value && 'bg-primary'
					)}
				>
					{option.locked && <Lock size={12} color={palette.muted} />}
					<Text
						className={cn('shrink text-center font-medium text-sm', option.locked && 'text-muted')}
					>
						{option.label}
					</Text>
				</Pressable>
			))}
		</View>
	);
}
