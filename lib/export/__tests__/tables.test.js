import fc from 'fast-check';
import Papa from 'papaparse';

import { contextCsv, readingsCsv, summariesCsv } from '../tables';

const READING = {
	date: '2026-03-10',
	takenAt: Date.parse('2026-03-10T02:00:00Z'),
	offsetMinutes: 330,
	source: 'camera',
	kind: 'hrv_hr',
	rmssdMs: 48.123456789,
	sdnnMs: null,
	heartRateBpm: 61.5,
	qualityScore: 0.97,
	situation: null,
	rrIntervalsMs: [980.5, 1002],
	tags: ['caffeine', 'late_meal'],
	note: '',
	origin: 'com.example.watch',
	originName: 'Ana’s Watch',
};

function readBack(csv) {
	const { data, errors } = Papa.parse(csv, { header: true, delimiter: ',' });
	expect(errors).toEqual([]);
	return data;
}

const exportedNote = (note) => readBack(readingsCsv([{ ...READING, note }]))[0].note;

test('a reading reads back with every value, and without the name of its device', () => {
	expect(readBack(readingsCsv([READING]))).toEqual([
		{
			date: '2026-03-10',
			taken_at: '2026-03-10T07:30:00.000+05:30',
			source: 'camera',
			kind: 'hrv_hr',
			rmssd_ms: '48.123456789',
			sdnn_ms: '',
			heart_rate_bpm: '61.5',
			quality_score: '0.97',
			situation: '',
			check_reading: 'false',
			tags: 'caffeine; late_meal',
			note: '',
			rr_intervals_ms: '980.5 1002',
		},
	]);
});

test('an out-of-range reading is kept and marked', () => {
	const [row] = readBack(readingsCsv([{ ...READING, rmssdMs: 301 }]));
	expect(row).toMatchObject({ rmssd_ms: '301', check_reading: 'true' });
});

test('the timestamp names the same instant in every zone', () => {
	fc.assert(
		fc.property(fc.integer({ min: -720, max: 840 }), (offsetMinutes) => {
			const [row] = readBack(readingsCsv([{ ...READING, offsetMinutes }]));
			expect(Date.parse(row.taken_at)).toBe(READING.takenAt);
		})
	);
});

test.each(['a, b', 'said "hi"', 'one\ntwo\r\nthree', '😴 café', '<b>bold</b>', ' padded '])(
	'the note %j is unchanged',
	(note) => expect(exportedNote(note)).toBe(note)
);

test.each(['=1+1', '=1+1\nmore', '+1', '-2 kg', '@home', ' =1', '\t1', "'tis"])(
	'the note %j is marked as text',
	(note) => expect(exportedNote(note)).toBe(`'${note}`)
);

test('any note comes back by dropping one leading apostrophe', () => {
	const unit = fc.constantFrom(...'=+-@\'",; \t\r\na😴');
	fc.assert(
		fc.property(fc.string({ unit }), (note) => {
			const cell = exportedNote(note);
			expect(cell).not.toMatch(/^\s*[=+\-@]/);
			expect(cell.replace(/^'/, '')).toBe(note);
		})
	);
});

test('each activity has its own column, the user’s tags included', () => {
	const [row] = readBack(
		contextCsv([
			{
				date: '2026-03-10',
				sleepHours: 0,
				sleepQuality: null,
				sleepSource: 'manual',
				nothingToReport: false,
				activities: [
					{ tag: 'alcohol', intensity: 2 },
					{ tag: '=sauna, "hot"', intensity: null },
				],
				note: 'Late',
			},
		])
	);
	expect(row).toMatchObject({
		sleep_hours: '0',
		sleep_quality: '',
		nothing_to_report: 'false',
		activity_alcohol: '2',
		activity_workout: '',
		'activity_=sauna, "hot"': 'yes',
		note: 'Late',
	});
});

test('a daily summary keeps RMSSD and SDNN apart, and zero apart from missing', () => {
	const summary = { date: '2026-03-10', recoveryScore: 0, morningRmssdMs: null, morningSdnnMs: 41 };
	expect(readBack(summariesCsv([summary]))[0]).toMatchObject({
		recovery_score: '0',
		morning_rmssd_ms: '',
		morning_sdnn_ms: '41',
	});
});
