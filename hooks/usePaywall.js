import { router } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useApp } from './useApp';
import { useOnFocus } from './useOnFocus';

/**
 * `openPaywall({ reason, onUnlocked })`. `reason` is a sentence for the top of the paywall, and
 * `onUnlocked` runs when the user comes back to this screen with premium.
 */
export function usePaywall() {
	const { settings } = useApp();
	const waiting = useRef(null);

	useOnFocus(() => {
		const onUnlocked = waiting.current;
		waiting.current = null;
		if (settings.get().isPremium) onUnlocked?.();
	});

	return useCallback(({ reason, onUnlocked } = {}) => {
		waiting.current = onUnlocked;
		router.navigate({ pathname: '/paywall', params: reason ? { reason } : {} });
	}, []);
}
