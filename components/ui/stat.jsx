import { View } from 'react-native';
import { cn } from '@/lib/cn';
import Text from './text';

/** A large number with its unit, under a label. Several share a row evenly. */
export default function Stat({ label, value, unit, detail, className }) {
	return (
		<View accessible className={cn('min-w-0 flex-1 gap-0.5', className)}>
			<Text variant="secondary">{label}</Text>
			<Text variant="number">
				{value}
				{unit ? <Text variant="secondary"> {unit}</Text> : null}
			</Text>
			{detail ? <Text variant="caption">{detail}</Text> : null}
		</View>
	);
}
