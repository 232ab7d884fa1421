import { max, mean, min } from 'simple-statistics';
import { CHANNELS, framesBetween, isDark } from './frames';

/** Torchlight through a finger is mostly this many times redder than it is green or blue. */
const FINGER_REDNESS = 1.6;
/** A level within this share of another is the same finger, lying the same way. */
const SAME_LEVEL = 0.2;
const SETTLE_MS = 1500;
/** Brightness levels. A lens that is covered yet changes less than this has no blood flowing past. */
const FAINT_SWING = 0.5;
/** Long enough to hold a beat's rise, and too short for drift to count. */
const SWING_MS = 300;

/**
 * Follows how the finger lies on the lens, from colour and level alone. Some phones balance the red
 * away, so the colour at which a pulse was last seen counts as a finger too.
 */
export function createContact() {
	let pulseColour = null;
	let latest = null;
	let coveredSinceMs = null;
	let steadyFrom = null;

	const isNear = (frame, other) => {
		const reach = SAME_LEVEL * Math.max(other.red, other.green, other.blue);
		return CHANNELS.every((channel) => Math.abs(frame[channel] - other[channel]) <= reach);
	};

	function push(frame) {
		const { timeMs, red, green, blue } = frame;
		const isRed = red >= FINGER_REDNESS * Math.max(green, blue);
		const isFinger = isRed || (pulseColour !== null && isNear(frame, pulseColour));
		const isCovered = isFinger && !isDark(red, green, blue);
		latest = frame;
		coveredSinceMs = isCovered ? (coveredSinceMs ?? timeMs) : null;
		if (!isCovered) steadyFrom = null;
		else if (!steadyFrom || !isNear(frame, steadyFrom)) steadyFrom = frame;
	}

	return {
		push,
		notePulse: () => (pulseColour = latest),
		isDark: () => isDark(latest.red, latest.green, latest.blue),
		/** How long the lens has been covered; null when it is not. */
		coveredMs: () => (coveredSinceMs === null ? null : latest.timeMs - coveredSinceMs),
		isSteady: () => steadyFrom !== null && latest.timeMs - steadyFrom.timeMs >= SETTLE_MS,
	};
}

/** Whether no channel has changed much, on average, over the short spans just before `nowMs`. */
export function isFaint(frames, nowMs) {
	const spans = [1, 2, 3, 4, 5]
		.map((back) => framesBetween(frames, nowMs - back * SWING_MS, nowMs - (back - 1) * SWING_MS))
		.filter((span) => span.timeMs.length > 0);
	const swingOf = (channel) => mean(spans.map((span) => max(span[channel]) - min(span[channel])));
	return spans.length > 0 && CHANNELS.every((channel) => swingOf(channel) < FAINT_SWING);
}
