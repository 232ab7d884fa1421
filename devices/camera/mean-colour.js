const BYTES_PER_PIXEL = 4;
/** Every fourth row and column of 640 x 480: enough to average the sensor's noise away. */
const PIXELS_READ = 160 * 120;

/**
 * Mean `{ red, green, blue }` (0 to 255, fractional) of four-byte pixels in RGBA or BGRA order.
 * Padding at the end of a row is skipped, and a larger picture is sampled more sparsely.
 */
export function meanColour(bytes, { width, height, bytesPerRow, isBgra }) {
	'worklet';
	const step = Math.max(1, Math.round(Math.sqrt((width * height) / PIXELS_READ)));
	let first = 0;
	let second = 0;
	let third = 0;
	for (let row = 0; row < height; row += step) {
		const rowEnd = row * bytesPerRow + width * BYTES_PER_PIXEL;
		for (let at = row * bytesPerRow; at < rowEnd; at += step * BYTES_PER_PIXEL) {
			first += bytes[at];
			second += bytes[at + 1];
			third += bytes[at + 2];
		}
	}
	const count = Math.ceil(height / step) * Math.ceil(width / step);
	return {
		red: (isBgra ? third : first) / count,
		green: second / count,
		blue: (isBgra ? first : third) / count,
	};
}
