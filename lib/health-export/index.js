import { openExport } from './open-export';
import { exportProblem } from './problems';
import { createRecordParser } from './record-parser';
import { createSampleReader, RECORD_TYPES } from './samples';

// A page ends at whichever comes first, so that progress and cancelling get their turn.
const PAGE_SAMPLES = 2000;
const PAGE_BYTES = 1024 * 1024;

function withReadErrors(file) {
	async function read(offset, length) {
		try {
			return await file.read(offset, length);
		} catch (cause) {
			throw exportProblem('unreadable_file', { cause });
		}
	}
	return { size: file.size, read };
}

function checkSomethingWasRead(counts) {
	if (counts.Read > 0) return;
	if (counts.Unreadable > 0) throw exportProblem('unreadable_records');
	throw exportProblem(counts.InBed > 0 ? 'only_in_bed' : 'no_samples');
}

/** One pass over the file: a function that gives its next page. */
async function startPass(file) {
	const nextChunk = await openExport(withReadErrors(file));
	const toSample = createSampleReader();
	const counts = { Read: 0, InBed: 0, Awake: 0, Unreadable: 0 };
	const samples = new Map();
	const parser = createRecordParser(RECORD_TYPES, (attributes, zoneName) => {
		const sample = toSample(attributes, zoneName);
		if (typeof sample === 'string') {
			counts[sample]++;
		} else {
			counts.Read++;
			samples.set(sample.externalId, sample);
		}
	});

	let progress = 0;
	let hasMore = true;
	return async () => {
		samples.clear();
		for (let bytes = 0; hasMore && bytes < PAGE_BYTES && samples.size < PAGE_SAMPLES;) {
			const chunk = await nextChunk();
			if (chunk) {
				parser.write(chunk.bytes);
				bytes += chunk.bytes.length;
				progress = chunk.fraction;
			} else {
				parser.end();
				checkSomethingWasRead(counts);
				hasMore = false;
			}
		}
		return { samples: [...samples.values()], hasMore, progress, unreadable: counts.Unreadable };
	};
}

/**
 * An Apple Health export (.zip or .xml) as a HealthSource. Pages also carry `progress` (0 to 1) and
 * `unreadable`, the number of heart and sleep records left out so far. A fault can show on the last
 * page, so nothing is to be trusted until `hasMore` is false.
 * @param {{ size: number, read: (offset: number, length: number) => Promise<Uint8Array> }} file
 */
export function createExportSource(file) {
	let nextPage = null;
	let pagesRead = 0;

	/** The anchor counts pages. One that goes back, or follows a failure, reads from the start. */
	async function readSince(anchor) {
		const wanted = Number(anchor) || 0;
		try {
			if (!nextPage || wanted < pagesRead) {
				nextPage = await startPass(file);
				pagesRead = 0;
			}
			let page;
			for (; pagesRead <= wanted; pagesRead++) page = await nextPage();
			return { ...page, deletedIds: [], snapshots: [], nextAnchor: String(pagesRead) };
		} catch (error) {
			nextPage = null;
			throw error;
		}
	}

	return { readSince, permissionStatus: async () => 'granted' };
}
