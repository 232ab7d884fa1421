import { router } from 'expo-router';
import { useEffect } from 'react';
import { useApp } from './useApp';

/** Shows the privacy policy when Health Connect's link opens the app. */
export function usePolicyLink() {
	const { policyLink } = useApp();
	useEffect(() => policyLink.subscribe(() => router.navigate('/privacy')), [policyLink]);
}
