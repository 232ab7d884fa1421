import { readFileSync } from 'node:fs';
import { openMemoryDatabase } from '@/scripts/node/sqlite';
import { readReading } from '@/services/readings/stored-reading';
import { createTestApp, TODAY } from '@/test/app';
import { expectSummariesFresh, summaryOn } from '@/test/data';
import { dumpDatabase } from '@/test/database';
import { createDatabase } from '../connection';
import { migrate } from '../migrate';
import { MIGRATIONS } from '../migrations';

/** A file written in the first released format. It is never made again. */
const formatOne = () => new Uint8Array(readFileSync('db/__tests__/format-1.sqlite'));
const openFormatOne = () => createTestApp({ bytes: formatOne() });
const versionOf = async ({ db }) =>
	(await db.read((sql) => sql.get('PRAGMA user_version'))).user_version;
const schemaOf = ({ db }) =>
	db.read((sql) => sql.all('SELECT name, sql FROM sqlite_schema ORDER BY name'));

test('a database of format 1 opens whole, with the tables of a new one', async () => {
	const app = await openFormatOne();
	const counts = Object.entries(await dumpDatabase(app)).map(([name, rows]) => [name, rows.length]);
	expect(Object.fromEntries(counts)).toEqual({
		context_entries: 1,
		custom_tags: 1,
		daily_summaries: 4,
		heart_rate_days: 1,
		heart_rate_samples: 1,
		hrv_source: 1,
		insights: 1,
		measurements: 5,
		origins: 1,
		quota_counters: 1,
		sleep_intervals: 1,
		sync_state: 1,
		synced_edits: 1,
	});
	expect(await versionOf(app)).toBe(MIGRATIONS.length);
	expect(await schemaOf(app)).toEqual(await schemaOf(await createTestApp()));

	const reading = await readReading(app, 'id-1');
	expect(reading).toMatchObject({ date: TODAY, rmssdMs: 50, tags: ['caffeine'], note: 'Café' });
	expect(reading.rrIntervalsMs).toHaveLength(20);
	expect(await summaryOn(app, TODAY)).toMatchObject({ recoveryScore: 65, sleepHours: 7 });
	await expectSummariesFresh(app);
});

test('missing migrations are applied in order, once', async () => {
	const app = await openFormatOne();
	const later = [...MIGRATIONS, 'CREATE TABLE later (n)', 'INSERT INTO later VALUES (1)'];
	await migrate(app.db, later);
	await migrate(app.db, later);
	expect((await dumpDatabase(app)).later).toEqual([{ n: 1 }]);
	expect(await versionOf(app)).toBe(later.length);
});

test.each([
	['the only one', ['DELETE FROM measurements; SELECT * FROM missing']],
	['the second of two', ['DELETE FROM measurements', 'SELECT * FROM missing']],
])('a failed migration changes nothing when it is %s', async (_, later) => {
	const app = await openFormatOne();
	const before = await dumpDatabase(app);
	await expect(migrate(app.db, [...MIGRATIONS, ...later])).rejects.toMatchObject({
		code: 'migration_failed',
		message: expect.stringContaining('no such table: missing'),
	});
	const restarted = await createTestApp({ bytes: await app.databaseBytes() });
	expect(await dumpDatabase(restarted)).toEqual(before);
	expect(await versionOf(restarted)).toBe(MIGRATIONS.length);
});

test('a newer database is refused, closed and left as it was', async () => {
	const connection = await openMemoryDatabase(formatOne());
	await connection.execAsync(
		`PRAGMA journal_mode = WAL; PRAGMA user_version = ${MIGRATIONS.length + 1}`
	);
	const before = Buffer.from(await connection.serializeAsync());
	const closeAsync = jest.fn(async () => {});
	await expect(createDatabase({ ...connection, closeAsync })).rejects.toMatchObject({
		code: 'newer_database',
	});
	expect(closeAsync).toHaveBeenCalledTimes(1);
	expect(before.equals(await connection.serializeAsync())).toBe(true);
});
