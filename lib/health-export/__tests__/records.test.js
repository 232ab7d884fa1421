import fc from 'fast-check';
import { healthPageSchema } from '@/schemas/health';
import { exportXml, memoryFile, recordXml, simulateExport, stamp } from '@/test/health-export';
import { parseInstant } from '../fields';
import { createExportSource } from '../index';
import { readPages, readSamples } from './read-all';

const START = Date.parse('2026-07-01T05:00:00Z');
const TIMES = { startDate: stamp(START), endDate: stamp(START + 60_000) };
const hrv = (changes) =>
	recordXml('HeartRateVariabilitySDNN', { unit: 'ms', ...TIMES, value: 48.5, ...changes });
const sleep = (stage, changes) =>
	recordXml('SleepAnalysis', {
		...TIMES,
		value: `HKCategoryValueSleepAnalysis${stage}`,
		...changes,
	});
const read = (...records) => readSamples(exportXml(records));

test('reads each kind of record as what it is, and no other', async () => {
	const samples = await read(
		hrv(),
		recordXml('HeartRateVariabilityRMSSD', { unit: 's', ...TIMES, value: 0.04 }),
		recordXml('HeartRate', { unit: 'count/s', ...TIMES, value: 1.5 }),
		recordXml('RestingHeartRate', { unit: 'count/min', ...TIMES, value: 52 }),
		recordXml('HeartRateRecoveryOneMinute', { unit: 'count/min', ...TIMES, value: 30 }),
		recordXml('StepCount', { ...TIMES, value: 9, children: '<MetadataEntry key="a" value="b"/>' }),
		sleep('AsleepDeep')
	);
	expect(samples.map(({ type, value }) => [type, value])).toEqual([
		['hrv_sdnn', 48.5],
		['hrv_rmssd', 40],
		['hr', 90],
		['resting_hr', 52],
		['sleep_asleep', null],
	]);
	expect(samples[0]).toMatchObject({ start: START, end: START + 60_000, offsetMinutes: null });
});

test.each(['Asleep', 'AsleepUnspecified', 'AsleepCore', 'AsleepREM'])(
	'%s is sleep',
	async (stage) => {
		expect(await read(sleep(stage))).toHaveLength(1);
	}
);

test('time in bed and time awake are neither sleep nor a fault', async () => {
	const [page] = await readPages(memoryFile(exportXml(hrv(), sleep('InBed'), sleep('Awake'))));
	expect(page).toMatchObject({ samples: [{ type: 'hrv_sdnn' }], unreadable: 0 });
});

test("a record's own zone gives its offset, and does not pass to the next record", async () => {
	const zone = (name) => ({ children: `<MetadataEntry key="HKTimeZone" value="${name}"/>` });
	const samples = await read(
		sleep('Asleep', zone('America/Denver')),
		hrv(),
		hrv({ value: 1, ...zone('?') })
	);
	expect(samples.map((sample) => sample.offsetMinutes)).toEqual([-360, null, null]);
});

test.each([
	['a byte order mark', (xml) => `\ufeff${xml}`],
	['Windows line ends', (xml) => xml.replaceAll('\n', '\r\n')],
	['attributes over several lines', (xml) => xml.replaceAll('" ', '"\n   ')],
	['single quotes', (xml) => xml.replaceAll('"', "'")],
	['no DTD', (xml) => xml.slice(xml.indexOf('<HealthData'))],
	['a DTD that closes early', (xml) => xml.replace('\n>\n]>', ']>\n>\n]>')],
	['a decimal comma', (xml) => xml.replace('48.5', '48,5')],
	['U+000B', (xml) => xml.replace(' unit=', ' device="a\vb&#11;" unit=')],
	['a repeated attribute', (xml) => xml.replace(' <Record', '<Workout a="1" a="2"/><Record')],
	['the record twice', (xml) => xml.replace(hrv(), hrv() + hrv())],
	[
		'a copy in a Correlation',
		(xml) => xml.replace(hrv(), `<Correlation>${hrv()}</Correlation>${hrv()}`),
	],
	['a record in a comment', (xml) => xml.replace(hrv(), `${hrv()}<!-- ${hrv({ value: 9 })} -->`)],
])('reads the same with %s', async (_, change) => {
	expect(await readSamples(change(exportXml(hrv())))).toEqual(await read(hrv()));
});

test('reads the same wherever the bytes are split, also inside a character', async () => {
	const xml = exportXml(
		recordXml('StepCount', TIMES),
		hrv({ sourceName: '小明 💍 Ring &amp; Co' })
	);
	const file = memoryFile(xml);
	for (const most of [1, 2, 3, 7, 100]) {
		const [page] = await readPages({ ...file, read: (at, n) => file.read(at, Math.min(n, most)) });
		expect(page.samples).toMatchObject([{ originName: '小明 💍 Ring & Co', value: 48.5 }]);
	}
});

test('counts the records that it cannot read, and keeps the rest', async () => {
	const faults = [
		...['', 'NaN', '-4', '1e999', '0x10', undefined].map((value) => hrv({ value })),
		hrv({ unit: 'kg' }),
		hrv({ startDate: 'yesterday' }),
		hrv({ endDate: stamp(START - 1000) }),
		sleep('Dozing'),
		sleep('Asleep', { endDate: stamp(START + 25 * 3_600_000) }),
	];
	const [page] = await readPages(memoryFile(exportXml(faults, hrv())));
	expect(page).toMatchObject({ samples: [{ value: 48.5 }], unreadable: faults.length });
});

describe('times', () => {
	test('the printed offset never changes the instant', () => {
		const seconds = fc.integer({ min: 1e9, max: 4e9 });
		fc.assert(
			fc.property(seconds, fc.integer({ min: -12, max: 14 }), (second, hours) => {
				expect(parseInstant(stamp(second * 1000, hours))).toBe(second * 1000);
			})
		);
	});

	test.each([
		['2026-07-01 10:30:00 +0530', START],
		['2026-07-01 01:30:00 -0330', START],
		['2026-07-01 3:00:00\u202fpm +1000', START],
		['2026-07-01 12:00:00 AM -0500', START],
		['2026-07-01T05:00:00Z', START],
		['2026-07-01 05:00:00', null],
		['2026-02-30 05:00:00 +0000', null],
		['2026-07-01 25:00:00 +0000', null],
		['1970-01-01 00:00:00 +0000', null],
	])('%s is %s', (text, instant) => expect(parseInstant(text)).toBe(instant));
});

describe('ids and origins', () => {
	test('a later export, in another season and with the watch renamed, repeats every id', async () => {
		const ids = async (options) =>
			(await read(...simulateExport(options).records())).map((sample) => sample.externalId);
		const first = await ids({ dayCount: 5, lastDay: '2026-10-20', offsetHours: 2 });
		const later = await ids({ dayCount: 15, lastDay: '2026-10-30', watch: 'Tocante' });
		expect(later).toEqual(expect.arrayContaining(first));
		expect(new Set(later).size).toBe(first.length * 3);
	});

	test('all Apple Watches are one origin, apart from the apps that run on them', async () => {
		const device = '&lt;&lt;HKDevice: 0x1&gt;, name:Apple Watch, model:Watch, software:11.1&gt;';
		const samples = await read(
			hrv({ value: 1 }),
			hrv({ value: 2, sourceName: 'Tocante', sourceVersion: '11.1', device }),
			hrv({ value: 3, sourceName: 'Tocante' }),
			hrv({ value: 4, sourceName: 'Breathing app', sourceVersion: '204', device })
		);
		const names = samples.map((sample) => sample.originName);
		expect(names).toEqual(['Apple Watch', 'Apple Watch', 'Apple Watch', 'Breathing app']);
		expect(new Set(samples.map((sample) => sample.origin)).size).toBe(2);
	});
});

describe('pages', () => {
	const { records } = simulateExport({ dayCount: 20, heartRatesPerDay: 240, stepsPerDay: 300 });
	const file = memoryFile(exportXml(...records()));

	test('follow the contract, with progress that rises to 1', async () => {
		const pages = await readPages(file);
		expect(pages.length).toBeGreaterThan(2);
		expect(pages.flatMap((page) => healthPageSchema.parse(page).samples)).toHaveLength(20 * 247);
		const progress = pages.map((page) => page.progress);
		expect(progress).toEqual([...progress].sort((a, b) => a - b));
		expect(progress.at(-1)).toBe(1);
	});

	test('the same anchor gives the same page, and the last one nothing more', async () => {
		const pages = await readPages(file);
		const source = createExportSource(file);
		expect(await source.readSince(pages[0].nextAnchor)).toEqual(pages[1]);
		expect(await source.readSince(null)).toEqual(pages[0]);
		const afterLast = await source.readSince(pages.at(-1).nextAnchor);
		expect(afterLast).toMatchObject({ samples: [], hasMore: false });
	});
});
