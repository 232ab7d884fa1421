import { useEffect } from 'react';
import { View } from 'react-native';
import { simulatePulse } from '@/lib/pulse/simulate';
import { cameraError } from './errors';

const TICK_MS = 1000 / 30;
/** Longer than the search for a pulse and the longest reading together. */
const SIMULATED_MS = 72_000;
const LIT_FINGER = '#C82D12';

/** Sends each frame when its time has come, until they run out or the returned function is called. */
function play({ timeMs, red, green, blue }, speed, onFrame) {
	const startedAt = Date.now();
	let next = 0;
	const timer = setInterval(() => {
		const playedToMs = timeMs[0] + (Date.now() - startedAt) * speed;
		for (; timeMs[next] <= playedToMs; next += 1) {
			onFrame({ timeMs: timeMs[next], red: red[next], green: green[next], blue: blue[next] });
		}
	}, TICK_MS);
	return () => clearInterval(timer);
}

/**
 * A camera with no hardware behind it, for the demo and for tests. `set(options)` changes the
 * options for later sessions, `fail(code)` breaks the open ones, and `sessions` counts them.
 *
 * @param options.pulse Options of `simulatePulse`; each session has a new seed unless one is given.
 * @param options.frames A recording to play instead. The camera falls silent at its end.
 * @param options.speed How many times faster than real time to play.
 * @param options.denied Refuses access.
 * @param options.failure The code of another error to refuse with, such as `camera_no_torch`.
 */
export function createLocalCamera(options) {
	const settings = { speed: 1, ...options };
	const sessions = { opened: 0, open: 0, isLocked: false };
	const errorListeners = new Set();

	function Session({ isLocked, onFrame, onError, style }) {
		useEffect(() => {
			sessions.opened += 1;
			sessions.open += 1;
			errorListeners.add(onError);
			const pulse = { seed: sessions.opened, durationMs: SIMULATED_MS, ...settings.pulse };
			const stop = play(settings.frames ?? simulatePulse(pulse).frames, settings.speed, onFrame);
			return () => {
				stop();
				errorListeners.delete(onError);
				sessions.open -= 1;
			};
		}, [onFrame, onError]);

		useEffect(() => {
			sessions.isLocked = isLocked;
		}, [isLocked]);

		return <View style={[{ backgroundColor: LIT_FINGER }, style]} />;
	}

	return {
		async requestAccess() {
			if (settings.denied) throw cameraError('camera_denied');
			if (settings.failure) throw cameraError(settings.failure);
			return { hasTorch: true };
		},
		Session,
		sessions,
		set: (changes) => void Object.assign(settings, changes),
		fail: (code) => errorListeners.forEach((onError) => onError(cameraError(code))),
	};
}
