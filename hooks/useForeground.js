import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `task` on mount and each time the app comes back to the front. */
export function useForeground(task) {
	const run = useEffectEvent(task);
	useEffect(() => {
		run();
		const subscription = AppState.addEventListener(
			'change',
			(state) => state === 'active' && run()
		);
		return () => subscription?.remove();
	}, []);
}
