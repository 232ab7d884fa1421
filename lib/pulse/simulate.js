import { rootMeanSquare } from 'simple-statistics';
import { createRandom } from '@/lib/random';

const DEFAULTS = {
	seed: 1,
	durationMs: 60000,
	heartRateBpm: 65,
	rmssdMs: 45,
	fps: 30,
	/** The rate at the end, reached along an exponential as after exercise; null keeps it level. */
	endHeartRateBpm: null,
	/** Height of the reflected wave, as a share of the beat's. */
	secondHump: 0.15,
	/** Height of a beat in red, in brightness levels. */
	amplitude: 3,
	/** What the amplitude is multiplied by from halfway on. */
	lateAmplitude: 1,
	/** SD of sensor noise, in brightness levels. */
	noise: 0.02,
	/** Multiplies every channel: 0.02 is a covered lens with the torch off. */
	brightness: 1,
	clippedRed: false,
	/** How many times the exposure jumps, by up to 26 beats' height. */
	exposureSteps: 0,
	/** Timestamps are late by up to this much, as when they are taken in a callback. */
	jitterMs: 0,
	/** Frames are truly spaced unevenly, by up to this share of their spacing. */
	unevenFrames: 0,
	/** The share of frames that never arrive. */
	droppedFrames: 0,
	/** True, or `{ fromMs, toMs }` for a part of the recording. */
	movingFinger: false,
};

/** Each channel's resting level, and how strongly the finger shows in it beside red. */
const COLOURS = { red: [200, 1], green: [45, 0.6], blue: [18, 0.2] };
const LEAD_MS = 4000;

/** Beats whose intervals swing with breathing and at random, scaled to the RMSSD asked for. */
function simulateBeats(random, { durationMs, heartRateBpm, endHeartRateBpm, rmssdMs }) {
	const fallBpm = heartRateBpm - (endHeartRateBpm ?? heartRateBpm);
	const beatsPerBreath = random.uniform(3.5, 7);
	const steady = [];
	for (let timeMs = -LEAD_MS - random.uniform(0, 1000); timeMs < durationMs + 2 * LEAD_MS;) {
		const progress = (1 - Math.exp((-2 * Math.max(0, timeMs)) / durationMs)) / (1 - Math.exp(-2));
		const periodMs = 60000 / (heartRateBpm - fallBpm * Math.min(1, progress));
		const swing =
			Math.sin((2 * Math.PI * steady.length) / beatsPerBreath) + random.uniform(-0.4, 0.4);
		steady.push({ timeMs, periodMs, swing });
		timeMs += periodMs;
	}
	const changes = steady.slice(1).map((beat, index) => beat.swing - steady[index].swing);
	const swingMs = rmssdMs / rootMeanSquare(changes);
	let shiftMs = 0;
	return steady.map(({ timeMs, periodMs, swing }) => {
		const beat = { timeMs: timeMs + shiftMs, periodMs, height: 1 + 0.08 * swing };
		shiftMs += swingMs * swing;
		return beat;
	});
}

/** Blood volume from one beat: a fast rise, a slow run-off and a reflected wave. */
function beatVolume({ timeMs, periodMs, height }, atMs, secondHump) {
	const sinceMs = atMs - timeMs;
	if (sinceMs < -400 || sinceMs > 4 * periodMs) return 0;
	const pace = Math.sqrt(periodMs / 1000);
	const rise = 1 / (1 + Math.exp(-sinceMs / (25 * pace)));
	const hump = secondHump * Math.exp(-0.5 * ((sinceMs - 340 * pace) / (80 * pace)) ** 2);
	return height * (rise * Math.exp(-sinceMs / (0.6 * periodMs)) + hump);
}

/** A function of time with an SD of 1 that wanders at rates from `lowHz` to `highHz`. */
export function createWander(random, lowHz, highHz) {
	const waves = Array.from({ length: 32 }, () => ({
		perMs: (2 * Math.PI * random.uniform(lowHz, highHz)) / 1000,
		phase: random.uniform(0, 2 * Math.PI),
	}));
	return (atMs) =>
		waves.reduce((sum, wave) => sum + Math.sin(wave.perMs * atMs + wave.phase), 0) / 4;
}

/** What drift, exposure and movement add to the brightness at a time, in beats' heights. */
function createDisturbance(random, { durationMs, exposureSteps, movingFinger }) {
	const drift = createWander(random, 0.01, 0.2);
	const movement = createWander(random, 0.3, 3.5);
	const { fromMs = 0, toMs = Infinity } = movingFinger || { toMs: 0 };
	const steps = Array.from({ length: exposureSteps }, () => ({
		atMs: random.uniform(0, durationMs),
		level: random.uniform(-13, 13),
	})).sort((first, second) => second.atMs - first.atMs);
	return (atMs) =>
		0.3 * drift(atMs) +
		(steps.find((step) => step.atMs <= atMs)?.level ?? 0) +
		(atMs >= fromMs && atMs < toMs ? 2 * movement(atMs) : 0);
}

/**
 * A fingertip recording and the times of its true beats; see DEFAULTS for the options and faults.
 * `frames` holds the equal-length arrays `timeMs`, `red`, `green` and `blue`. The same options give
 * the same recording.
 */
export function simulatePulse(options) {
	const settings = { ...DEFAULTS, ...options };
	const { durationMs, fps, amplitude, unevenFrames } = settings;
	const random = createRandom(settings.seed);
	const beats = simulateBeats(random, settings);
	const disturbance = createDisturbance(random, settings);
	const frames = { timeMs: [], red: [], green: [], blue: [] };

	const nextSpacingMs = () => (1000 / fps) * (1 + random.uniform(-unevenFrames, unevenFrames));
	let stampMs = -Infinity;
	for (let atMs = 0; atMs <= durationMs; atMs += nextSpacingMs()) {
		if (random.uniform() < settings.droppedFrames && atMs > 0) continue;
		stampMs = Math.max(stampMs + 1, atMs + settings.jitterMs * random.uniform() ** 2);
		frames.timeMs.push(stampMs);

		let volume = 0;
		for (const beat of beats) volume += beatVolume(beat, atMs, settings.secondHump);
		if (atMs > durationMs / 2) volume *= settings.lateAmplitude;
		const change = amplitude * (disturbance(atMs) - volume);
		for (const [name, [level, strength]] of Object.entries(COLOURS)) {
			const excess = name === 'red' && settings.clippedRed ? 60 : 0;
			const light = settings.brightness * (level + excess + strength * change);
			frames[name].push(Math.min(255, Math.max(0, light + settings.noise * random.gaussian())));
		}
	}
	const beatTimesMs = beats.map((beat) => beat.timeMs).filter((at) => at >= 0 && at <= durationMs);
	return { frames, beatTimesMs };
}

/** A recording's frames one by one, as a live reading takes them. */
export function frameList({ timeMs, red, green, blue }) {
	return timeMs.map((atMs, at) => ({
		timeMs: atMs,
		red: red[at],
		green: green[at],
		blue: blue[at],
	}));
}
