import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { createLiveReading } from '@/lib/pulse/live';
import { signalLevel, WAVE_MS } from '@/lib/reading-display';

/** A status rounded to what the screen shows, so that most frames change nothing. */
function toShown({ phase, remainingMs, heartRateBpm, quality, hint, fingerSettled, hopeless }) {
	return {
		isSearching: phase === 'searching',
		secondsLeft: Math.ceil(remainingMs / 1000),
		heartRateBpm: heartRateBpm === null ? null : Math.round(heartRateBpm),
		signal: signalLevel(quality),
		hint,
		fingerSettled,
		hopeless,
	};
}

/**
 * The state of one reading under way. Each frame goes to `push`, which hands the waveform's latest
 * `[timeMs, height]` points to `onWave`. After `onEnd`, frames and failures are ignored.
 */
export function createLiveStore(kind, { onWave, onEnd }) {
	const live = createLiveReading(kind);
	let points = [];
	let hasEnded = false;

	function end(outcome) {
		if (hasEnded) return;
		hasEnded = true;
		onEnd(outcome);
	}

	return createStore((set, get) => ({
		shown: toShown(live.status()),
		latestStatus: live.status,
		fail: (error) => end({ error }),
		push(frame) {
			if (hasEnded) return;
			const before = live.status();
			const height = live.push(frame);
			const status = live.status();
			if (status === before) return;

			// Destructuring each point would make an iterator for it, 150 times a frame.
			const isInView = (point) => point[0] < frame.timeMs && point[0] >= frame.timeMs - WAVE_MS;
			points = points.filter(isInView);
			points.push([frame.timeMs, height]);
			onWave(points);

			const shown = toShown(status);
			if (!shallow(shown, get().shown)) set({ shown });
			if (status.phase === 'finished') end({ frames: live.frames() });
		},
	}));
}
