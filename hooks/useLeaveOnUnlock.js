import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { showToast } from '@/stores/toast';
import { useApp } from './useApp';
import { useGoBack } from './useGoBack';
import { useIsPremium } from './useSettings';

/**
 * Goes back once premium arrives, by a purchase, a restore or a late approval. Returns true when
 * the user had premium on arriving, and so stays.
 */
export function useLeaveOnUnlock() {
	const { haptics } = useApp();
	const isPremium = useIsPremium();
	const isFocused = useIsFocused();
	const goBack = useGoBack();
	const [hadPremium, setHadPremium] = useState(isPremium);
	const hasLeft = useRef(false);
	if (hadPremium && !isPremium) setHadPremium(false);

	useEffect(() => {
		if (hadPremium || !isPremium || !isFocused || hasLeft.current) return;
		hasLeft.current = true;
		haptics.success();
		showToast('Premium is on');
		goBack();
	}, [hadPremium, isPremium, isFocused, goBack, haptics]);

	return hadPremium;
}
