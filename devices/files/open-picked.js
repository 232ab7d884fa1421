import { File, FileMode } from 'expo-file-system';
import { exportProblem } from '@/lib/health-export/problems';

function openHandle(uri) {
	try {
		return new File(uri).open(FileMode.ReadOnly);
	} catch (cause) {
		throw exportProblem('unreadable_file', { cause });
	}
}

export function openPicked({ uri, size: listedSize }) {
	const handle = openHandle(uri);
	return {
		// A provider that streams from the cloud gives a handle with no size, whose reads then fail.
		size: handle.size || listedSize || 0,
		async read(offset, length) {
			// The read is synchronous; without a real pause no touch would get through an import.
			await new Promise((resolve) => setTimeout(resolve));
			handle.offset = offset;
			return handle.readBytes(length);
		},
		close: () => handle.close(),
	};
}
