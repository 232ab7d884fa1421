import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { cameraError } from '@/devices/camera/errors';
import { createLiveStore } from '@/stores/live-reading';
import { useApp } from './useApp';

const WATCH_EVERY_MS = 1000;
/** How many looks in a row may find no new frame. A cold camera is slow to send its first. */
const QUIET_LOOKS = { starting: 10, running: 3 };

/**
 * One run of the camera, for as long as the caller is mounted. `onEnd` is taken once and called
 * once, with `{ frames }` when the countdown ends or `{ error }` when the run is cut short.
 * `wave` is a shared value, and `shown` changes a few times a second at most.
 */
export function useLiveReading(kind, onEnd) {
	const { keepAwake } = useApp();
	const isFocused = useIsFocused();
	const wave = useSharedValue([]);
	const [store] = useState(() =>
		createLiveStore(kind, { onWave: (points) => wave.set(points), onEnd })
	);
	const { shown, push, fail, latestStatus } = useStore(store);

	useEffect(() => {
		const release = keepAwake();
		const appState = AppState.addEventListener('change', (state) => {
			if (state !== 'active') fail(cameraError('camera_interrupted'));
		});
		return () => {
			release();
			appState?.remove();
		};
	}, [keepAwake, fail]);

	useEffect(() => {
		if (!isFocused) fail(cameraError('camera_interrupted'));
	}, [isFocused, fail]);

	// The countdown runs on the frames' own clock, so without frames it would never end.
	useEffect(() => {
		let seen = latestStatus();
		let looksLeft = QUIET_LOOKS.starting;
		const timer = setInterval(() => {
			looksLeft = latestStatus() === seen ? looksLeft - 1 : QUIET_LOOKS.running;
			seen = latestStatus();
			if (looksLeft === 0) fail(cameraError('camera_stalled'));
		}, WATCH_EVERY_MS);
		return () => clearInterval(timer);
	}, [latestStatus, fail]);

	return { shown, wave, onFrame: push, onError: fail };
}
