import { strFromU8 } from 'fflate';
import { streamRange, streamZipEntry } from './byte-streams';
import { MAX_EXPORT_BYTES } from './limits';
import { exportProblem } from './problems';
import { listZipEntries } from './zip-directory';

const HEAD_BYTES = 64 * 1024;
const MAX_CANDIDATES = 20;
const EXPORT_ROOT = /<(!DOCTYPE\s+)?HealthData\b/;

async function readHead(next) {
	let head = '';
	while (head.length < HEAD_BYTES) {
		const chunk = await next();
		if (!chunk) break;
		head += strFromU8(chunk.bytes.subarray(0, HEAD_BYTES), true);
	}
	return head;
}

// The XML's name is in the phone's language, so it is found by what it holds.
async function openZipped(file) {
	const candidates = (await listZipEntries(file))
		.filter(({ name }) => /\.xml$/i.test(name) && !name.includes('__MACOSX/'))
		.sort((a, b) => b.unpackedBytes - a.unpackedBytes)
		.slice(0, MAX_CANDIDATES);
	for (const entry of candidates) {
		if (!EXPORT_ROOT.test(await readHead(await streamZipEntry(file, entry)))) continue;
		if (entry.unpackedBytes > MAX_EXPORT_BYTES) throw exportProblem('too_large');
		return streamZipEntry(file, entry);
	}
	throw exportProblem('wrong_zip');
}

/** The stream of an export's XML, whether the file is the zip or the XML, and whatever its name. */
export async function openExport(file) {
	if (file.size === 0) throw exportProblem('empty');
	if (file.size > MAX_EXPORT_BYTES) throw exportProblem('too_large');

	const head = await readHead(streamRange(file, 0, file.size));
	if (/^PK[\x03\x05]/.test(head)) return openZipped(file);
	if (EXPORT_ROOT.test(head)) return streamRange(file, 0, file.size);
	if (head.trim() === '') throw exportProblem('empty');
	throw exportProblem(head.includes('<ClinicalDocument') ? 'clinical_file' : 'wrong_file');
}
