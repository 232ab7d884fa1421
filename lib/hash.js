/** A 53-bit hash of `text` that fits a JavaScript number and an SQLite integer. Stored: never change it. */
export function hash53(text) {
	let low = 0x811c9dc5;
	let high = 0x9e3779b9;
	for (let i = 0; i < text.length; i += 1) {
		const code = text.charCodeAt(i);
		low = Math.imul(low ^ code, 0x85ebca6b);
		low ^= low >>> 15;
		high = Math.imul(high ^ code, 0xc2b2ae35) + low;
		high ^= high >>> 13;
	}
	return (Math.imul(high, 0x27d4eb2f) >>> 11) * 2 ** 32 + (low >>> 0);
}
