const REACH_FRAMES = 7;

/** When each frame was exposed, in ms from the first frame's timestamp. */
export function steadyClock(timeMs) {
	const count = timeMs.length;
	const stamps = Float64Array.from(timeMs, (time) => time - timeMs[0]);
	let hurried = 0;
	for (let index = 1; index < count; index++) {
		if (stamps[index] - stamps[index - 1] < (0.75 * stamps[count - 1]) / count) hurried++;
	}
	const isJittery = hurried > 0.02 * count;
	return stamps.map((stamp, index) => {
		const reach = Math.min(isJittery ? REACH_FRAMES : 0, index, count - 1 - index);
		let sum = 0;
		for (let near = index - reach; near <= index + reach; near++) sum += stamps[near];
		return sum / (2 * reach + 1) + index * 1e-6;
	});
}
