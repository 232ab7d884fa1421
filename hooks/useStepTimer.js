import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useApp } from './useApp';

const TICK_MS = 250;
/** A timer noticed later than this ran out while the app was away. */
const MISSED_AFTER_MS = 2000;

/**
 * Whole seconds until `dueAtMs`. They are read from the clock and not counted, so time in the
 * background counts too. `onDue` is called once, and only if the timer runs out in view.
 */
export function useStepTimer(dueAtMs, onDue) {
	const { clock } = useApp();
	const isFocused = useIsFocused();
	const secondsLeft = () => Math.max(0, Math.ceil((dueAtMs - clock.now()) / 1000));
	const [seconds, setSeconds] = useState(secondsLeft);

	const tick = useEffectEvent((stop) => {
		const left = secondsLeft();
		setSeconds(left);
		if (left > 0) return;
		stop();
		const isInView = isFocused && !['background', 'inactive'].includes(AppState.currentState);
		if (isInView && clock.now() - dueAtMs < MISSED_AFTER_MS) onDue();
	});

	useEffect(() => {
		const timer = setInterval(() => tick(() => clearInterval(timer)), TICK_MS);
		return () => clearInterval(timer);
	}, [dueAtMs]);

	return seconds;
}
