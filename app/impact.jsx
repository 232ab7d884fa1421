import { Redirect, Stack, useRoute } from 'expo-router';
import TagImpact from '@/components/impact/TagImpact';
import { factorLabel } from '@/lib/impact/factors';

export default function TagImpactScreen() {
	// useLocalSearchParams would decode the user's own tag a second time, and "%41" would become "A".
	const tag = useRoute().params?.tag;
	if (!tag) return <Redirect href="/trends" />;
	return (
		<>
			<Stack.Screen options={{ title: factorLabel(tag) }} />
			<TagImpact tag={tag} />
		</>
	);
}
