import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useApp } from './useApp';
import { useSettings } from './useSettings';

/** Shows the privacy policy when Health Connect's link opens the app. */
export function usePolicyLink() {
	const { policyLink } = useApp();
	const { onboarded } = useSettings();
	const pathname = usePathname();
	// A first run is redirected from "/" to onboarding, which would replace a policy opened sooner.
	const isSettled = onboarded || pathname !== '/';

	useEffect(() => {
		if (isSettled) return policyLink.subscribe(() => router.navigate('/privacy'));
	}, [policyLink, isSettled]);
}
