// Reads a zip's table of contents (PKWARE APPNOTE, section 4.3). fflate's streaming Unzip cannot be
// used: where sizes follow the data, as iOS writes them, it ends an entry at the first four bytes
// that look like a header, and large entries hold such bytes by chance.
import { strFromU8 } from 'fflate';
import { MAX_DIRECTORY_BYTES } from './limits';
import { exportProblem } from './problems';

const END = { signature: 0x06054b50, bytes: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, bytes: 20 };
const ZIP64_END = { signature: 0x06064b50, bytes: 56 };
const ENTRY = { signature: 0x02014b50, bytes: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, bytes: 30 };
const MAX_COMMENT_BYTES = 0xffff;
const IN_ZIP64_FIELD = 0xffffffff;
const ZIP64_FIELD_ID = 1;

/** Little-endian numbers from a part of the file. Reading past its end means a damaged zip. */
async function readPart(file, offset, length) {
	if (offset + length > file.size) throw exportProblem('damaged');
	const bytes = await file.read(offset, length);
	function uint(at, width) {
		if (at + width > bytes.length) throw exportProblem('damaged');
		let value = 0;
		for (let i = width - 1; i >= 0; i--) value = value * 256 + bytes[at + i];
		return value;
	}
	function expect({ signature }, at = 0) {
		if (uint(at, 4) !== signature) throw exportProblem('damaged');
	}
	return { bytes, uint, expect };
}

async function locateDirectory(file) {
	const length = Math.min(file.size, ZIP64_LOCATOR.bytes + END.bytes + MAX_COMMENT_BYTES);
	const tail = await readPart(file, file.size - length, length);
	let end = length - END.bytes;
	while (end >= 0 && tail.uint(end, 4) !== END.signature) end--;
	if (end < 0) throw exportProblem('cut_off');

	const locator = end - ZIP64_LOCATOR.bytes;
	if (locator < 0 || tail.uint(locator, 4) !== ZIP64_LOCATOR.signature) {
		return { size: tail.uint(end + 12, 4), offset: tail.uint(end + 16, 4) };
	}
	const record = await readPart(file, tail.uint(locator + 8, 8), ZIP64_END.bytes);
	record.expect(ZIP64_END);
	return { size: record.uint(40, 8), offset: record.uint(48, 8) };
}

/** Replaces, in order, each value that did not fit 32 bits with the one in the zip64 extra field. */
function widen(values, { uint }, from, to) {
	for (let at = from; at + 4 <= to; at += 4 + uint(at + 2, 2)) {
		if (uint(at, 2) !== ZIP64_FIELD_ID) continue;
		let taken = 0;
		return values.map((value) =>
			value === IN_ZIP64_FIELD ? uint(at + 4 + 8 * taken++, 8) : value
		);
	}
	return values;
}

/** Every entry. Names are read as Latin-1, so only their ASCII parts mean anything. */
export async function listZipEntries(file) {
	const { offset, size } = await locateDirectory(file);
	if (size > MAX_DIRECTORY_BYTES) throw exportProblem('wrong_zip');
	const directory = await readPart(file, offset, size);
	const { bytes, uint, expect } = directory;

	const entries = [];
	for (let at = 0; at < size;) {
		expect(ENTRY, at);
		const nameEnd = at + ENTRY.bytes + uint(at + 28, 2);
		const extraEnd = nameEnd + uint(at + 30, 2);
		const narrow = [uint(at + 24, 4), uint(at + 20, 4), uint(at + 42, 4)];
		const [unpackedBytes, packedBytes, headerOffset] = widen(narrow, directory, nameEnd, extraEnd);
		entries.push({
			name: strFromU8(bytes.subarray(at + ENTRY.bytes, nameEnd), true),
			isEncrypted: (uint(at + 8, 2) & 1) === 1,
			method: uint(at + 10, 2),
			crc: uint(at + 16, 4),
			unpackedBytes,
			packedBytes,
			headerOffset,
		});
		at = extraEnd + uint(at + 32, 2);
	}
	return entries;
}

/** Where an entry's packed bytes begin. */
export async function findEntryData(file, { headerOffset }) {
	const { uint, expect } = await readPart(file, headerOffset, LOCAL_HEADER.bytes);
	expect(LOCAL_HEADER);
	return headerOffset + LOCAL_HEADER.bytes + uint(26, 2) + uint(28, 2);
}
