import { firstReaching } from './series';

export const CHANNELS = ['red', 'green', 'blue'];
const FIELDS = ['timeMs', ...CHANNELS];
/** Below this, in its brightest channel, a frame is a covered lens that the torch does not reach. */
const DARK_LEVEL = 15;
/** Slower frames cannot show the shape of a beat. */
const MIN_FPS = 12;

function mapFields(pick) {
	return Object.fromEntries(FIELDS.map((field) => [field, pick(field)]));
}

export const emptyFrames = () => mapFields(() => []);

/** Whether one frame has a finite time and three finite levels. */
export const isWholeFrame = (frame) => FIELDS.every((field) => Number.isFinite(frame?.[field]));

export const isDark = (red, green, blue) => Math.max(red, green, blue) < DARK_LEVEL;

/** The time from the first frame to the last; 0 when there are none. */
export const spanMs = ({ timeMs }) =>
	timeMs.length > 0 ? timeMs[timeMs.length - 1] - timeMs[0] : 0;

export const isTooSlow = (frames) => frames.timeMs.length < (MIN_FPS * spanMs(frames)) / 1000;

/** A copy of the frames from `fromMs` up to, but not at, `toMs`. */
export function framesBetween(frames, fromMs, toMs = Infinity) {
	const from = firstReaching(frames.timeMs, fromMs);
	const to = firstReaching(frames.timeMs, toMs);
	return mapFields((field) => frames[field].slice(from, to));
}

/**
 * The frames with times that rise strictly: one that repeats a timestamp is left out. Null when a
 * column is missing or short, a value is not a finite number, or time runs backwards.
 */
export function tidyFrames(frames) {
	const count = frames?.timeMs?.length;
	const isWhole = (column) => column?.length === count && column?.every?.(Number.isFinite);
	if (!FIELDS.every((field) => isWhole(frames?.[field]))) return null;

	const { timeMs } = frames;
	let hasRepeats = false;
	for (let index = 1; index < count; index++) {
		if (!(timeMs[index] >= timeMs[index - 1])) return null;
		if (timeMs[index] === timeMs[index - 1]) hasRepeats = true;
	}
	if (!hasRepeats) return frames;
	return mapFields((field) => frames[field].filter((_, at) => timeMs[at] !== timeMs[at - 1]));
}
