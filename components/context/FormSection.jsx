import { View } from 'react-native';
import Text from '@/components/ui/text';

export default function FormSection({ title, detail, children }) {
	return (
		<View className="gap-3 pt-2">
			<View className="gap-0.5">
				<Text variant="heading">{title}</Text>
				<Text variant="secondary">{detail}</Text>
			</View>
			{children}
		</View>
	);
}
