import { File, FileMode } from 'expo-file-system';
import { exportProblem } from '@/lib/health-export/problems';

const TRIES_PER_READ = 4;
// Whatever its options, the picker on iOS hands over a copy in the app's own temporary folder.
const IOS_COPY = /^file:.*\/Containers\/Data\/Application\/[^/]+\/tmp\//;

function openHandle(uri) {
	try {
		return new File(uri).open(FileMode.ReadOnly);
	} catch (cause) {
		throw exportProblem('unreadable_file', { cause });
	}
}

function deleteIfCopy(uri) {
	try {
		if (IOS_COPY.test(uri)) new File(uri).delete();
	} catch {
		// iOS empties that folder when it sees fit, and may have done so already.
	}
}

export function openPicked({ uri, size: listedSize }) {
	let handle = openHandle(uri);

	// On Android the library keeps no hold on a document's descriptor, so any garbage collection can
	// close it under the handle.
	function readAt(offset, length, triesLeft = TRIES_PER_READ) {
		try {
			handle.offset = offset;
			return handle.readBytes(length);
		} catch (error) {
			if (triesLeft === 1) throw error;
			handle.close();
			handle = openHandle(uri);
			return readAt(offset, length, triesLeft - 1);
		}
	}

	return {
		// A provider that streams from the cloud gives a handle with no size, whose reads then fail.
		size: handle.size || listedSize || 0,
		async read(offset, length) {
			// The read is synchronous; without a real pause no touch would get through an import.
			await new Promise((resolve) => setTimeout(resolve));
			return readAt(offset, length);
		},
		close() {
			handle.close();
			deleteIfCopy(uri);
		},
	};
}
