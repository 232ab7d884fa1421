import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import {
	EXPORT_HEAD,
	exportXml,
	memoryFile,
	recordXml,
	simulateExport,
	zipLikeIos,
} from '@/test/health-export';
import { MAX_ELEMENT_CHARS, MAX_EXPORT_BYTES } from '../limits';
import { readPages, readSamples } from './read-all';

const RECORDS = [...simulateExport({ dayCount: 2 }).records()];
const XML = exportXml(RECORDS);
const CDA = `<?xml version="1.0"?><ClinicalDocument>${'<entry/>'.repeat(5000)}</ClinicalDocument>`;
const ZIP = zipLikeIos({ 'apple_health_export/export.xml': XML });
const DIRECTORY_AT = ZIP.indexOf('PK\x01\x02');
const WHEN = { startDate: '2026-07-01 06:00:00 +0100' };

function patched(at, value) {
	const zip = Buffer.from(ZIP);
	zip.writeUInt32LE(value, at);
	return zip;
}

/** ZIP with its sizes and offsets moved to the 64-bit fields. */
function zip64(unpackedBytes = Buffer.byteLength(XML)) {
	const wide = (...numbers) => Buffer.from(BigUint64Array.from(numbers, BigInt).buffer);
	const entry = Buffer.from(ZIP.subarray(DIRECTORY_AT, -22));
	const extra = Buffer.concat([
		Buffer.of(1, 0, 24, 0),
		wide(unpackedBytes, entry.readUInt32LE(20), 0),
	]);
	entry.fill(0xff, 20, 28).fill(0xff, 42, 46).writeUInt16LE(extra.length, 30);
	const size = entry.length + extra.length;
	return Buffer.concat([
		ZIP.subarray(0, DIRECTORY_AT),
		entry,
		extra,
		Buffer.from('PK\x06\x06'),
		wide(44, 0),
		Buffer.alloc(4),
		wide(1, 1, size, DIRECTORY_AT),
		Buffer.from('PK\x06\x07\0\0\0\0'),
		wide(DIRECTORY_AT + size),
		Buffer.of(1, 0, 0, 0),
		Buffer.from(ZIP.subarray(-22)).fill(0xff, 8, 20),
	]);
}

test.each([
	['as iOS writes it', ZIP],
	['in zip64', zip64()],
	['without compression', zipSync({ 'Export.XML': strToU8(XML) }, { level: 0 })],
	[
		'under a translated name, among larger files',
		zipLikeIos({
			'apple_health_export/export_cda.xml': CDA,
			'__MACOSX/apple_health_export/._导出.xml': `\0\x05${XML} `,
			'apple_health_export/workout-routes/route.gpx': `<gpx>${CDA}</gpx>`,
			'apple_health_export/electrocardiograms/ecg.csv': 'Name,Zoé',
			'apple_health_export/导出.xml': XML,
		}),
	],
	[
		'whose packed bytes look like zip headers',
		zipLikeIos(
			{ 'export.xml': exportXml('<!-- PK\x07\x08 PK\x03\x04 -->', RECORDS) },
			{ level: 0 }
		),
	],
])('reads a zip %s', async (_, zip) => {
	const samples = await readSamples(zip);
	expect(samples).toHaveLength(38);
	expect(samples).toEqual(await readSamples(XML));
});

test.each([
	['no bytes', '', 'empty'],
	['only blank lines', '\n\n', 'empty'],
	['a spreadsheet', 'date,hrv\n2026-01-01,50', 'wrong_file'],
	['other XML that mentions the root', '<a><HealthData/></a>', 'wrong_file'],
	['the clinical copy', CDA, 'clinical_file'],
	['a zip of other things', zipLikeIos({ 'export_cda.xml': CDA, 'a.txt': 'a' }), 'wrong_zip'],
	['a zip of nothing', zipSync({}), 'wrong_zip'],
	['a zip with a password', patched(DIRECTORY_AT + 8, 0x80009), 'locked_zip'],
	['a zip with a wrong checksum', patched(DIRECTORY_AT + 16, 1), 'damaged'],
	['a zip that unpacks past the limit', zip64(MAX_EXPORT_BYTES + 1), 'too_large'],
	['half a zip', ZIP.subarray(0, ZIP.length / 2), 'cut_off'],
	['half the XML', XML.slice(0, XML.length / 2), 'cut_off'],
	['half the XML, zipped', zipLikeIos({ 'export.xml': XML.slice(0, 4000) }), 'cut_off'],
	['a block of zeros', exportXml(RECORDS[0], '\0'.repeat(512), RECORDS[1]), 'damaged'],
	[
		'a stray & that swallows records',
		exportXml('<Me a="&"/>', RECORDS, '<Me a="&lt;"/>'),
		'damaged',
	],
	['endless nesting', EXPORT_HEAD + '<a>'.repeat(100), 'damaged'],
	['a huge element', exportXml(`<Me a="${'x'.repeat(MAX_ELEMENT_CHARS)}"/>`), 'element_too_large'],
	['only steps', exportXml(recordXml('StepCount', { ...WHEN, value: 1 })), 'no_samples'],
	[
		'only time in bed',
		exportXml(recordXml('SleepAnalysis', { ...WHEN, value: 'HKCategoryValueSleepAnalysisInBed' })),
		'only_in_bed',
	],
	['only bad records', exportXml(recordXml('HeartRate', WHEN)), 'unreadable_records'],
])('refuses %s', async (_, content, kind) => {
	await expect(readSamples(content)).rejects.toMatchObject({ code: `export_${kind}` });
});

test('names the line of a fault', async () => {
	const xml = `<HealthData>\n${recordXml('StepCount', WHEN)}<Record type=oops>\n</HealthData>`;
	await expect(readSamples(xml)).rejects.toThrow('This file is damaged (line 3). Export it');
});

test('refuses a file past the limit without reading it', async () => {
	const file = { size: MAX_EXPORT_BYTES + 1, read: jest.fn() };
	await expect(readPages(file)).rejects.toThrow('larger than the limit of 8 GB');
	expect(file.read).not.toHaveBeenCalled();
});

test('stops early in an element that never ends', async () => {
	const head = memoryFile(`${EXPORT_HEAD}<Me a="`);
	const read = jest.fn(async (at, n) => (at === 0 ? head.read(at, n) : Buffer.alloc(n, 'x')));
	await expect(readPages({ size: 2 ** 32, read })).rejects.toThrow('limit of 1 MB');
	expect(read.mock.calls.length).toBeLessThan(12);
});

test('a long run of other records is not one large element', async () => {
	const steps = '<Record type="Steps" />\n     '.repeat(MAX_ELEMENT_CHARS / 4);
	expect(await readSamples(exportXml(steps, RECORDS))).toHaveLength(38);
});

test('says so when the file cannot be read', async () => {
	const file = { size: 10, read: () => Promise.reject(new Error('NotReadableError')) };
	await expect(readPages(file)).rejects.toMatchObject({ code: 'export_unreadable_file' });
});

test('never expands an entity', async () => {
	const xml = `<!DOCTYPE HealthData [<!ENTITY a "ha"><!ENTITY b "&a;&a;">]><HealthData>
		${recordXml('HeartRate', { ...WHEN, sourceName: '&b;', value: 60 })}</HealthData>`;
	expect(await readSamples(xml)).toMatchObject([{ originName: '&b;' }]);
});

describe('fuzz', () => {
	const REFUSAL = { name: 'AppError', code: expect.stringMatching(/^export_/) };
	const outcome = (bytes) => readSamples(bytes).catch((error) => error);
	const mutations = (content) =>
		fc
			.array(fc.tuple(fc.nat(content.length - 1), fc.nat(255)), { minLength: 1, maxLength: 4 })
			.map((edits) => {
				const bytes = Buffer.from(content);
				for (const [at, byte] of edits) bytes[at] = byte;
				return bytes;
			});

	test.each([
		['zip', ZIP],
		['zip64', zip64()],
	])('a changed %s is refused or read exactly', async (_, zip) => {
		const clean = await readSamples(zip);
		const holds = async (bytes) => {
			const result = await outcome(bytes);
			expect(result).toMatchObject(Array.isArray(result) ? clean : REFUSAL);
		};
		await fc.assert(fc.asyncProperty(mutations(zip), holds), { numRuns: 300 });
	});

	test('changed XML is refused, or loses no more than the records that were hit', async () => {
		const holds = async (bytes) => {
			const result = await outcome(bytes);
			if (Array.isArray(result)) expect(result.length).toBeGreaterThanOrEqual(38 - 4);
			else expect(result).toMatchObject(REFUSAL);
		};
		await fc.assert(fc.asyncProperty(mutations(Buffer.from(XML)), holds), { numRuns: 300 });
	});

	test.each([
		['XML', Buffer.from(XML.trimEnd())],
		['zip', ZIP],
	])('%s cut off anywhere is refused', async (_, bytes) => {
		const holds = async (length) =>
			expect(await outcome(bytes.subarray(0, length))).toMatchObject(REFUSAL);
		await fc.assert(fc.asyncProperty(fc.nat(bytes.length - 1), holds));
	});
});
