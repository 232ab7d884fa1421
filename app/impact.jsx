import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import TagImpact from '@/components/impact/TagImpact';
import { factorLabel } from '@/lib/impact/factors';

export default function TagImpactScreen() {
	const { tag } = useLocalSearchParams();
	if (!tag) return <Redirect href="/trends" />;
	return (
		<>
			<Stack.Screen options={{ title: factorLabel(tag) }} />
			<TagImpact tag={tag} />
		</>
	);
}
