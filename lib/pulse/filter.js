/** Every signal is resampled to this rate before it is filtered. */
export const SAMPLE_HZ = 60;
export const SAMPLE_MS = 1000 / SAMPLE_HZ;

/** Coefficients of a second-order Butterworth section, by the bilinear transform. */
function butterworth(type, cornerHz) {
	const warped = Math.tan((Math.PI * cornerHz) / SAMPLE_HZ);
	const scale = 1 / (1 + Math.SQRT2 * warped + warped ** 2);
	const outer = type === 'lowpass' ? warped ** 2 * scale : scale;
	return {
		outer,
		middle: type === 'lowpass' ? 2 * outer : -2 * outer,
		feedback1: 2 * (warped ** 2 - 1) * scale,
		feedback2: (1 - Math.SQRT2 * warped + warped ** 2) * scale,
	};
}

function runSection(samples, { outer, middle, feedback1, feedback2 }) {
	let state1 = 0;
	let state2 = 0;
	for (let index = 0, count = samples.length; index < count; index++) {
		const input = samples[index];
		const output = outer * input + state1;
		state1 = middle * input - feedback1 * output + state2;
		state2 = outer * input - feedback2 * output;
		samples[index] = output;
	}
}

/** A filtered copy of `samples`. It runs forwards and backwards, so that no beat moves in time. */
export function bandPass(samples, { lowHz, highHz }) {
	const filtered = samples.slice();
	for (let pass = 0; pass < 2; pass++) {
		runSection(filtered, butterworth('highpass', lowHz));
		runSection(filtered, butterworth('lowpass', highHz));
		filtered.reverse();
	}
	return filtered;
}
