// The reading in blocks, each judged on its own frames alone. A block's verdict is final as soon as
// it ends, so the live reading can know for certain that the whole will be discarded.
import { readChannel } from './channel';
import { frameClock } from './clock';
import { framesBetween, isTooSlow, spanMs } from './frames';
import { MIN_QUALITY, READING_MS } from './rules';

/** Four beats at 42 bpm. */
const BLOCK_MS = 6000;
const MIN_WINDOW_MS = 3000;

/** The heart-rate figures of one channel over a few seconds of `frames`, or null with no pulse. */
export function readWindow(frames, channel) {
	if (spanMs(frames) < MIN_WINDOW_MS || isTooSlow(frames)) return null;
	return readChannel(frameClock(frames.timeMs), frames[channel], 'hr_only');
}

/** How many whole blocks have ended `elapsedMs` into a reading. */
export function blocksEnded(elapsedMs, kind) {
	return Math.floor(Math.min(elapsedMs, READING_MS[kind]) / BLOCK_MS);
}

/** How many blocks may have no pulse in any channel: the share of intervals that may be rejected. */
export function blocksToSpare(kind) {
	return Math.round(((1 - MIN_QUALITY) * READING_MS[kind]) / BLOCK_MS);
}

/** Whether `channel` has an accepted interval in block number `block`, counted from `startMs`. */
export function blockHasPulse(frames, startMs, block, channel) {
	const fromMs = startMs + block * BLOCK_MS;
	return readWindow(framesBetween(frames, fromMs, fromMs + BLOCK_MS), channel)?.qualityScore > 0;
}

/** Whether too many blocks have no pulse in any of `channels`, whose order only affects speed. */
export function hasLostTooMuch(frames, kind, channels) {
	let needed = blocksEnded(spanMs(frames), kind) - blocksToSpare(kind);
	for (let block = blocksEnded(spanMs(frames), kind) - 1; block >= 0 && needed > 0; block--) {
		if (channels.some((name) => blockHasPulse(frames, frames.timeMs[0], block, name))) needed--;
	}
	return needed > 0;
}
