import { CHANNELS, readBestChannel } from './channel';
import { steadyClock } from './clock';
import { MIN_QUALITY, READING_MS } from './rules';
import { createWaveform } from './waveform';

const SEARCH_MS = 10000;
const WINDOW_MS = 6000;
const LOOK_EVERY_MS = 500;

const toColumns = (rows) =>
	Object.fromEntries(['timeMs', ...CHANNELS].map((name) => [name, rows.map((row) => row[name])]));

export function createLiveReading(kind) {
	const draw = createWaveform();
	const recent = [];
	const counted = [];
	let firstMs = null;
	let lookedMs = -Infinity;
	const state = {
		phase: 'searching',
		remainingMs: READING_MS[kind],
		heartRateBpm: null,
		quality: null,
		hint: null,
		fingerSettled: false,
		hopeless: false,
	};

	function look() {
		const frames = toColumns(recent);
		const reading = readBestChannel(steadyClock(frames.timeMs), frames);
		const isGood = reading.qualityScore >= MIN_QUALITY;
		state.quality = reading.qualityScore;
		state.heartRateBpm = isGood ? reading.heartRateBpm : null;
		state.hint = isGood ? null : 'moving';
		state.fingerSettled ||= isGood;
	}

	function push(frame) {
		if (state.phase === 'finished') return 0;
		firstMs ??= frame.timeMs;
		recent.push(frame);
		while (frame.timeMs - recent[0].timeMs > WINDOW_MS) recent.shift();
		if (frame.timeMs - recent[0].timeMs > 3000 && frame.timeMs - lookedMs >= LOOK_EVERY_MS) {
			lookedMs = frame.timeMs;
			look();
		}
		if (state.heartRateBpm !== null || frame.timeMs - firstMs >= SEARCH_MS)
			state.phase = 'measuring';
		if (state.phase === 'measuring') {
			counted.push(frame);
			state.remainingMs = Math.max(0, READING_MS[kind] - (frame.timeMs - counted[0].timeMs));
			if (state.remainingMs === 0) state.phase = 'finished';
		}
		return draw(frame.timeMs, frame.red);
	}

	return { push, status: () => ({ ...state }), frames: () => toColumns(counted) };
}
