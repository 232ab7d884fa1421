// Turns a recording into a video for Chromium's fake camera, which plays it in a loop.
import { writeFile } from 'node:fs/promises';

const WIDTH = 80;
const HEIGHT = 60;
const FRAMES_PER_SECOND = 30;
const DITHER_LEVELS = 5;
/** Irrational steps fill a range evenly, and different ones keep the three planes unrelated. */
const STRIDES = { y: Math.sqrt(2), u: Math.sqrt(3), v: Math.sqrt(5) };

/** The recording's colours on the video's even clock, interpolated between its own timestamps. */
function* evenColours({ timeMs, red, green, blue }) {
	let next = 1;
	for (let atMs = timeMs[0]; atMs <= timeMs.at(-1); atMs += 1000 / FRAMES_PER_SECOND) {
		while (timeMs[next] < atMs) next += 1;
		const share = (atMs - timeMs[next - 1]) / (timeMs[next] - timeMs[next - 1]);
		yield [red, green, blue].map((level) => level[next - 1] * (1 - share) + level[next] * share);
	}
}

/** BT.601 with video range, as Chromium reads the file. */
const toYuv = ([red, green, blue]) => [
	16 + (65.481 * red + 128.553 * green + 24.966 * blue) / 255,
	128 + (-37.797 * red - 74.203 * green + 112 * blue) / 255,
	128 + (112 * red - 93.786 * green - 18.214 * blue) / 255,
];

/**
 * Whole levels whose mean is the fractional `level`, since a pulse is only a level or two high.
 * They spread over several levels so that the browser's rounding back to RGB averages out too.
 */
function dither(level, size, stride) {
	const lowest = level + 0.5 - DITHER_LEVELS / 2;
	return new Uint8Array(size).map((_, pixel) => lowest + DITHER_LEVELS * ((pixel * stride) % 1));
}

/** Writes `frames` (`{ timeMs, red, green, blue }` arrays) to `file` as YUV4MPEG2. */
export async function writeVideo(file, frames) {
	const pixels = WIDTH * HEIGHT;
	const parts = [Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_PER_SECOND}:1 Ip C420\n`)];
	for (const colour of evenColours(frames)) {
		const [y, u, v] = toYuv(colour);
		parts.push(Buffer.from('FRAME\n'), dither(y, pixels, STRIDES.y));
		parts.push(dither(u, pixels / 4, STRIDES.u), dither(v, pixels / 4, STRIDES.v));
	}
	await writeFile(file, Buffer.concat(parts));
}

/** The flags that make Chromium play `file` as its camera, with no permission prompt. */
export const fakeCameraArgs = (file) => [
	'--use-fake-ui-for-media-stream',
	'--use-fake-device-for-media-stream',
	`--use-file-for-fake-video-capture=${file}`,
];
