// Each slice of a file is a round trip to the browser's main process, whatever its size.
const BLOCK_BYTES = 1024 * 1024;

/** Gives the screen a turn. A timer would be slowed to one a second in a tab that is not in view. */
function nextTask() {
	const { port1, port2 } = new MessageChannel();
	return new Promise((resolve) => {
		port1.onmessage = resolve;
		port2.postMessage(null);
	}).finally(() => port1.close());
}

export function openPicked({ uri, file }) {
	let block = new Uint8Array(0);
	let blockOffset = 0;
	return {
		size: file.size,
		async read(offset, length) {
			if (offset >= blockOffset && offset + length <= blockOffset + block.length) {
				await nextTask();
			} else {
				const slice = file.slice(offset, offset + Math.max(length, BLOCK_BYTES));
				block = new Uint8Array(await slice.arrayBuffer());
				blockOffset = offset;
			}
			return block.subarray(offset - blockOffset, offset - blockOffset + length);
		},
		close: () => URL.revokeObjectURL(uri),
	};
}
