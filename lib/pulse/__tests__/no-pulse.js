import { createRandom } from '@/lib/random';
import { createWander, simulatePulse } from '../simulate';

const WAVES = {
	sine: Math.sin,
	square: (phase) => Math.tanh(8 * Math.sin(phase)),
	triangle: (phase) => Math.asin(Math.sin(phase)),
	rectified: (phase) => 2 * Math.abs(Math.sin(phase / 2)) - 1,
	dips: (phase) => -2 * Math.exp(3 * (Math.cos(phase) - 1)),
	flashes: (phase) => 2 * Math.exp(3 * (Math.cos(phase) - 1)),
};

function pickWave(random) {
	const waves = Object.values(WAVES);
	return waves[Math.floor(random.uniform(0, waves.length))];
}

/** Noise that keeps `memory` of its last value: white at 0, brown near 1. */
function noise(random, memory) {
	let level = 0;
	return () => (level = memory * level + random.gaussian());
}

/** Each returns the disturbance as a function of time, to be called once per frame. */
export const DISTURBANCES = {
	white: (random) => noise(random, 0),
	pink: (random) => {
		const parts = [0, 0.7, 0.95].map((memory) => [noise(random, memory), Math.sqrt(1 - memory)]);
		return () => parts.reduce((sum, [part, weight]) => sum + weight * part(), 0);
	},
	brown: (random) => noise(random, 0.999),
	flicker: (random) => {
		const wave = pickWave(random);
		const perMs = (2 * Math.PI * random.uniform(0.6, 6)) / 1000;
		const grain = random.uniform(0, 0.3);
		return (atMs) => wave(perMs * atMs) + grain * random.gaussian();
	},
	tapping: (random) => {
		const wave = pickWave(random);
		const perMs = (2 * Math.PI * random.uniform(0.8, 3.2)) / 1000;
		const [lag, force] = [createWander(random, 0.02, 0.2), createWander(random, 0.02, 0.3)];
		return (atMs) => (1 + 0.2 * force(atMs)) * wave(perMs * atMs + lag(atMs));
	},
	jostling: (random) => {
		const lowHz = random.uniform(0.3, 2);
		return createWander(random, lowHz, lowHz + random.uniform(0.5, 3));
	},
};

/** Frames that must give no result. Under tapping and jostling lies a real pulse, swamped. */
export function simulateNoPulse(name, { seed, durationMs, fps = 30 }) {
	const random = createRandom(seed);
	const disturbance = DISTURBANCES[name](random);
	const hasFinger = name === 'tapping' || name === 'jostling';
	const heartRateBpm = random.uniform(50, 100);
	const amplitude = hasFinger ? 1 : 0;
	const { frames } = simulatePulse({ seed, durationMs, fps, heartRateBpm, amplitude });
	const size = random.uniform(1.5, 6);
	frames.timeMs.forEach((atMs, index) => {
		const change = size * disturbance(atMs);
		frames.red[index] += change;
		frames.green[index] += 0.6 * change;
		frames.blue[index] += 0.2 * change;
	});
	return frames;
}
