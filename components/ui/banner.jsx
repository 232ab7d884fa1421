import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { palette } from '@/constants/palette';
import { cn } from '@/lib/cn';
import Button from './button';
import Text from './text';

const TONES = {
	info: { icon: Info, color: palette.link },
	warning: { icon: TriangleAlert, color: palette.moderate },
	error: { icon: TriangleAlert, color: palette.danger },
};

/** A notice in the flow of a screen, with an optional `action` (`{ label, onPress }`). */
export default function Banner({ tone = 'info', icon, title, message, action }) {
	const Icon = icon ?? TONES[tone].icon;
	return (
		<View
			role={tone === 'error' ? 'alert' : undefined}
			className={cn(
				'flex-row gap-3 rounded-widget border border-border bg-card px-4 pt-3',
				!action && 'pb-3'
			)}
		>
			<View className="pt-0.5">
				<Icon size={18} color={TONES[tone].color} />
			</View>
			<View className="min-w-0 flex-1 gap-0.5">
				{title ? <Text className="font-semibold text-sm">{title}</Text> : null}
				{message ? <Text className={cn('text-sm', title && 'text-muted')}>{message}</Text> : null}
				{action ? <Button variant="inline" className="-mt-1" {...action} /> : null}
			</View>
		</View>
	);
}
