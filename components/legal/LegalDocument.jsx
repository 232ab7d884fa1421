import { Stack } from 'expo-router';
import { View } from 'react-native';
import Screen from '@/components/ui/screen';
import Text from '@/components/ui/text';

/** A page of constants/legal.js. */
export default function LegalDocument({ title, summary, sections }) {
	return (
		<Screen>
			<Stack.Screen options={{ title }} />
			<View className="rounded-widget border border-border bg-card p-4">
				<Text className="font-medium">{summary}</Text>
			</View>
			{sections.map(({ heading, paragraphs }) => (
				<View key={heading} className="gap-2 pt-1">
					<Text variant="heading">{heading}</Text>
					{paragraphs.map((paragraph) => (
						<Text key={paragraph} selectable className="text-muted">
							{paragraph}
						</Text>
					))}
				</View>
			))}
		</Screen>
	);
}
