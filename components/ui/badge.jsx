import { View } from 'react-native';
import { palette } from '@/constants/palette';
import Text from './text';

export default function Badge({ label, color = palette.foreground, capped }) {
	return (
		<View className="max-w-full self-start rounded-full border border-border bg-background px-2.5 py-0.5">
			<Text capped={capped} className="font-medium text-xs" style={{ color }}>
				{label}
			</Text>
		</View>
	);
}
