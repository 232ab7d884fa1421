// A stream is `async () => ({ bytes, fraction }) | null`, where `fraction` is the share read so far.
import { Inflate, ZipPassThrough } from 'fflate';
import { MAX_EXPORT_BYTES } from './limits';
import { exportProblem } from './problems';
import { findEntryData } from './zip-directory';

const CHUNKS_PER_READ = 4;
const PLAIN_CHUNK_BYTES = 64 * 1024;
// An export packs about 25 to 1, and no input can pack better than about 1,000 to 1.
const PACKED_CHUNK_BYTES = 4 * 1024;
const STORED = 0;
const DEFLATED = 8;

/** Each read of the file is also the screen's turn, so one yields only a few hundred kB of XML. */
export function streamRange(file, offset, length, chunkBytes = PLAIN_CHUNK_BYTES) {
	let block = new Uint8Array(0);
	let given = 0;
	return async () => {
		if (given === length) return null;
		if (block.length === 0) {
			block = await file.read(
				offset + given,
				Math.min(CHUNKS_PER_READ * chunkBytes, length - given)
			);
			if (block.length === 0) throw exportProblem('cut_off');
		}
		const bytes = block.subarray(0, chunkBytes);
		block = block.subarray(bytes.length);
		given += bytes.length;
		return { bytes, fraction: given / length };
	};
}

function inflated(nextPacked) {
	let bytes;
	const inflater = new Inflate((output) => (bytes = output));
	return async () => {
		const packed = await nextPacked();
		if (!packed) return null;
		try {
			inflater.push(packed.bytes, packed.fraction === 1);
		} catch (cause) {
			throw exportProblem('damaged', { cause });
		}
		return { bytes, fraction: packed.fraction };
	};
}

function verified(next, { crc }) {
	// fflate offers its CRC-32 only through its zip writer.
	const checksum = new ZipPassThrough('');
	checksum.ondata = () => {};
	return async () => {
		const chunk = await next();
		checksum.push(chunk?.bytes ?? new Uint8Array(0), !chunk);
		if (checksum.size > MAX_EXPORT_BYTES) throw exportProblem('too_large');
		if (!chunk && checksum.crc >>> 0 !== crc) throw exportProblem('damaged');
		return chunk;
	};
}

/** The unpacked bytes of a zip entry. A wrong checksum rejects the last call. */
export async function streamZipEntry(file, entry) {
	const { method, isEncrypted, packedBytes } = entry;
	if (isEncrypted || ![STORED, DEFLATED].includes(method)) throw exportProblem('locked_zip');
	const offset = await findEntryData(file, entry);
	if (offset + packedBytes > file.size) throw exportProblem('damaged');

	const next =
		method === STORED
			? streamRange(file, offset, packedBytes)
			: inflated(streamRange(file, offset, packedBytes, PACKED_CHUNK_BYTES));
	return verified(next, entry);
}
