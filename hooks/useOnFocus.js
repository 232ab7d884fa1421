import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Calls `listener` when the screen comes into view. Unlike the router's hooks, it causes no render. */
export function useOnFocus(listener) {
	const navigation = useNavigation();
	const onFocus = useEffectEvent(listener);
	useEffect(() => navigation.addListener('focus', () => onFocus()), [navigation]);
}
