import { View } from 'react-native';
import Text from '@/components/ui/text';

export default function Steps({ steps }) {
	return (
		<View role="list" className="gap-2">
			{steps.map((step, index) => (
				<View key={step} role="listitem" className="flex-row gap-2">
					<Text variant="secondary" className="min-w-4">
						{index + 1}.
					</Text>
					<Text className="min-w-0 flex-1 text-sm">{step}</Text>
				</View>
			))}
		</View>
	);
}
