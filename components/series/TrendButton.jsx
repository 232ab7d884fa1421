import { router } from 'expo-router';
import Button from '@/components/ui/button';

/** Leaves the sheet for the series' own page, which is reused when it lies beneath. */
export default function TrendButton({ kind, ...props }) {
	return (
		<Button
			label="See your trend"
			onPress={() => router.dismissTo(`/series-trend?kind=${kind}`)}
			{...props}
		/>
	);
}
