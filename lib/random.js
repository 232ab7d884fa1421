/**
 * A seeded generator (mulberry32) for simulations: the same seed gives the same numbers everywhere.
 * `uniform()` is in [0, 1), or in [low, high) when given bounds; `gaussian()` is standard normal.
 */
export function createRandom(seed) {
	let state = Math.imul(seed, 0x9e3779b1);

	function uniform(low = 0, high = 1) {
		state = (state + 0x6d2b79f5) | 0;
		let mixed = Math.imul(state ^ (state >>> 15), state | 1);
		mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
		return low + (((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32) * (high - low);
	}

	const gaussian = () =>
		Math.sqrt(-2 * Math.log(1 - uniform())) * Math.cos(2 * Math.PI * uniform());

	return { uniform, gaussian };
}
