export function openPicked({ uri, file }) {
	return {
		size: file.size,
		read: async (offset, length) =>
			new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
		close: () => URL.revokeObjectURL(uri),
	};
}
