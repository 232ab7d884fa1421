import { listReadings } from '@/db/measurements';
import { readAllowances } from '@/services/tier';
import { createTestApp, TODAY } from '@/test/app';
import { addReading, addSamples, daysAgo, expectSummariesFresh, sampleAt } from '@/test/data';
import { dumpDatabase } from '@/test/database';
import { deleteReading, editReading, readReading } from '../stored-reading';
import { saveReading } from '../take-reading';

const LABELS = { tags: ['caffeine'], note: "Robert'); DROP TABLE measurements;--" };
const readingsOf = (app) => app.db.read((sql) => listReadings(sql, daysAgo(6), TODAY));
const restart = async (app) => createTestApp({ bytes: await app.databaseBytes() });

let bytes, camera, synced, draft;
beforeAll(async () => {
	const app = await createTestApp();
	for (const day of [0, 1, 2]) await addReading(app, { date: daysAgo(day), rmssdMs: 50 + day });
	await addSamples(app, [sampleAt(app, 'hrv_rmssd', daysAgo(3), '06:00', 60)]);
	[synced, camera] = await readingsOf(app);
	const stored = await readReading(app, camera.id);
	draft = { ...stored, id: 'new', date: daysAgo(4), counted: false };
	bytes = await app.databaseBytes();
});

const save = (app) => saveReading(app, { draft, labels: LABELS });

test.each([
	['saving', save, { count: 5, labelled: 1 }],
	[
		'editing',
		(app) => editReading(app, { id: camera.id, labels: LABELS }),
		{ count: 4, labelled: 1 },
	],
	[
		'editing a synced reading',
		(app) => editReading(app, { id: synced.id, labels: LABELS }),
		{ count: 4, labelled: 1 },
	],
	['deleting', (app) => deleteReading(app, camera.id), { count: 3, labelled: 0 }],
	['deleting a synced reading', (app) => deleteReading(app, synced.id), { count: 3, labelled: 0 }],
])('a failure at any write of %s changes nothing, and a retry works', async (_, act, expected) => {
	const open = () => createTestApp({ bytes: bytes.slice() });
	const clean = await open();
	const before = await dumpDatabase(clean);
	await act(clean);
	const writeCount = clean.faults.writes - (await open()).faults.writes;
	expect(writeCount).toBeGreaterThan(1);

	for (let skip = 0; skip < writeCount; skip += 1) {
		const app = await open();
		app.faults.failWrite({ skip });
		await expect(act(app)).rejects.toThrow('disk I/O error');
		expect(await dumpDatabase(app)).toEqual(before);
		expect(await dumpDatabase(await restart(app))).toEqual(before);

		await act(app);
		const restarted = await restart(app);
		const readings = await readingsOf(restarted);
		const labelled = readings.filter(({ note }) => note === LABELS.note).length;
		expect({ count: readings.length, labelled }).toEqual(expected);
		await expectSummariesFresh(restarted);
	}
});

test('a full disk is named, and saving twice afterwards stores and counts one reading', async () => {
	const app = await createTestApp();
	app.faults.failWrite({ error: new Error('database or disk is full') });
	await expect(save(app)).rejects.toMatchObject({ code: 'disk_full' });
	await Promise.all([save(app), save(app)]);
	expect(await readingsOf(app)).toHaveLength(1);
	expect((await readAllowances(app)).hrv_hr).toBe(2);
});
