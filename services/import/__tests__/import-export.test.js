import { listHeartRateDays } from '@/db/heart-rate-samples';
import { readSyncState, updateSyncState } from '@/db/sync-state';
import { FIRST_DAY, LAST_DAY } from '@/lib/days';
import { openMemoryDatabase } from '@/scripts/node/sqlite';
import { deleteReading, readReading } from '@/services/readings/stored-reading';
import { connectHealth } from '@/services/sync/connection';
import { runSync } from '@/services/sync/run-sync';
import { readAllowances } from '@/services/tier';
import { createTestApp } from '@/test/app';
import { addReading, allSummaries, expectSummariesFresh } from '@/test/data';
import { dumpDatabase } from '@/test/database';
import { exportXml, memoryFile, simulateExport, zipLikeIos } from '@/test/health-export';
import { importExport } from '../import-export';

const xmlOf = (options) => exportXml(...simulateExport(options).records());
const fileOf = (options) => memoryFile(xmlOf(options));
const totalOf = (added) => Object.values(added).reduce((sum, count) => sum + count, 0);
const TWO_BATCHES = { dayCount: 9, heartRatesPerDay: 450 };

/** The last day of `simulateExport`. */
const NOW = Date.parse('2026-11-01T22:30:00Z');
const openInParis = (options) =>
	createTestApp({ now: NOW, zone: 'Europe/Paris', premium: true, ...options });

async function appWithEarlierImport(options) {
	const app = await openInParis(options);
	await importExport(app, fileOf({ dayCount: 5, lastDay: '2026-10-26' }));
	return { app, before: await dumpDatabase(app) };
}

test('gives each day its values, across a change of the clocks and past 90 days', async () => {
	const app = await openInParis();
	const { records, expected } = simulateExport({ dayCount: 120 });
	const zip = zipLikeIos({ 'apple_health_export/export.xml': exportXml(...records()) });
	const { added } = await importExport(app, memoryFile(zip));

	expect(added).toEqual({ hr: 1440, hrv_sdnn: 360, resting_hr: 120, sleep_asleep: 360 });
	const summaries = await allSummaries(app);
	expect(summaries).toMatchObject(expected);
	expect(summaries.filter((day) => day.recoveryScore !== null)).toHaveLength(117);
});

test('the same file adds nothing, and a later export only its new days', async () => {
	const app = await openInParis();
	const first = { dayCount: 10, lastDay: '2026-10-22', offsetHours: 2 };
	await importExport(app, fileOf(first));
	expect(totalOf((await importExport(app, fileOf(first))).added)).toBe(0);

	const later = { dayCount: 20, watch: 'Apple Watch de Zoé' };
	expect(totalOf((await importExport(app, fileOf(later))).added)).toBe(10 * 19);
	const fresh = await openInParis();
	await importExport(fresh, fileOf(later));
	expect(await allSummaries(app)).toEqual(await allSummaries(fresh));
});

test("counts as a manual sync, and leaves the health store's place alone", async () => {
	const app = await openInParis({ premium: false });
	app.clock.now = () => NOW;
	const place = { anchor: 'a', resumeAnchor: 'b', connected: false, permission: 'denied' };
	await app.db.write((sql) => updateSyncState(sql, place));
	const { added } = await importExport(app, fileOf({ dayCount: 1 }));

	const state = await app.db.read(readSyncState);
	expect(state).toMatchObject({ ...place, lastSyncAt: NOW, lastAdded: added });
	expect(await readAllowances(app)).toMatchObject({ manual_sync: 0, auto_sync: 1 });
	await expect(importExport(app, fileOf({ dayCount: 2 }))).rejects.toMatchObject({
		code: 'premium_required',
	});
});

test('a file that is cut off at its very end changes nothing', async () => {
	const { app, before } = await appWithEarlierImport();
	const file = memoryFile(xmlOf(TWO_BATCHES).slice(0, -5));
	await expect(importExport(app, file)).rejects.toMatchObject({ code: 'export_cut_off' });
	expect(await dumpDatabase(app)).toEqual(before);
});

test('cancelling at any step changes nothing', async () => {
	const { app, before } = await appWithEarlierImport();
	const file = fileOf(TWO_BATCHES);
	const steps = [];
	await importExport(await openInParis(), file, { onProgress: (step) => steps.push(step) });
	expect(steps.map(({ phase }) => phase).join()).toMatch(/^(reading,){2,}saving,saving,saving$/);

	for (let last = 0; last < steps.length; last++) {
		const controller = new AbortController();
		let seen = 0;
		const onProgress = () => seen++ === last && controller.abort();
		await expect(
			importExport(app, file, { signal: controller.signal, onProgress })
		).rejects.toMatchObject({ code: 'cancelled' });
		expect(await dumpDatabase(app)).toEqual(before);
	}
});

test('a failure at any statement changes nothing, and the next try works', async () => {
	const connection = await openMemoryDatabase();
	const { app, before } = await appWithEarlierImport({ connection });
	const file = fileOf({ dayCount: 9 });
	let untilFailure = -1;
	for (const method of ['execAsync', 'runAsync', 'getAllAsync']) {
		const real = connection[method];
		connection[method] = (...args) =>
			untilFailure-- === 0 ? Promise.reject(new Error('database or disk is full')) : real(...args);
	}

	let failures = 0;
	for (;;) {
		untilFailure = failures;
		const error = await importExport(app, file).then(
			() => null,
			(failure) => failure
		);
		untilFailure = -1;
		if (!error) break;
		expect(error.code).toBe('disk_full');
		expect(await dumpDatabase(app)).toEqual(before);
		failures++;
	}
	expect(failures).toBeGreaterThan(15);
	expect(await allSummaries(app)).toHaveLength(11);
	await expectSummariesFresh(app);
});

test('is not called a failure when only the checkpoint after it finds no room', async () => {
	const connection = await openMemoryDatabase();
	const app = await openInParis({ connection });
	const { execAsync } = connection;
	// As in a browser, where the error of an automatic checkpoint comes out of the COMMIT.
	connection.execAsync = async (source) => {
		await execAsync(source);
		const [{ wal_autocheckpoint: pages }] = await connection.getAllAsync(
			'PRAGMA wal_autocheckpoint'
		);
		if (source.includes('wal_checkpoint') || (source.includes('COMMIT') && pages > 0))
			throw new Error('QuotaExceededError');
	};
	expect(totalOf((await importExport(app, fileOf({ dayCount: 1 }))).added)).toBe(19);
	expect(await allSummaries(app)).toHaveLength(1);
});

test('waits for a running sync', async () => {
	const app = await openInParis();
	await connectHealth(app);
	const release = app.health.hold();
	const sync = runSync(app, { trigger: 'manual' });
	const onProgress = jest.fn();
	const importing = importExport(app, fileOf({ dayCount: 1 }), { onProgress });
	await new Promise((resolve) => setTimeout(resolve, 20));
	expect(onProgress).not.toHaveBeenCalled();
	release();
	await Promise.all([sync, importing]);
	expect(await allSummaries(app)).toHaveLength(1);
});

test('is cancelled at once while it waits for a sync, and never starts', async () => {
	const app = await openInParis();
	await connectHealth(app);
	const release = app.health.hold();
	const sync = runSync(app, { trigger: 'manual' });
	const controller = new AbortController();
	const options = { signal: controller.signal, onProgress: jest.fn() };
	const importing = importExport(app, fileOf({ dayCount: 1 }), options);
	controller.abort();
	await expect(importing).rejects.toMatchObject({ code: 'cancelled' });
	release();
	await app.syncQueue(() => sync);
	expect(options.onProgress).not.toHaveBeenCalled();
});

test('the database stays free while the file is read', async () => {
	const app = await openInParis();
	const file = fileOf({ dayCount: 1 });
	const seen = [];
	async function read(offset, length) {
		seen.push(await allSummaries(app));
		return file.read(offset, length);
	}
	await importExport(app, { ...file, read });
	expect(seen).toEqual([[], []]);
});

describe('while an import is stored', () => {
	const file = fileOf(TWO_BATCHES);
	const saveReading = (app) => addReading(app, { date: '2026-10-30', time: '04:05', rmssdMs: 61 });
	const heartRateDays = (app) => app.db.read((sql) => listHeartRateDays(sql, FIRST_DAY, LAST_DAY));
	const contentsOf = async (app) => [await allSummaries(app), await heartRateDays(app)];

	/** Imports, and starts `act` once a part of the file has been stored. `order` is what ended when. */
	async function importBeside(app, act, options) {
		const order = [];
		const fractions = [];
		let acting;
		function onProgress({ phase, fraction }) {
			if (phase !== 'saving') return;
			fractions.push(fraction);
			if (fraction > 0) acting ??= act().finally(() => order.push('act'));
		}
		const result = await importExport(app, file, { ...options, onProgress }).catch(
			(error) => error
		);
		order.push('import');
		await acting;
		return { result, order, starts: fractions.filter((fraction) => fraction === 0).length };
	}

	test('a read does not wait for its end, nor set it back', async () => {
		const app = await openInParis();
		expect(await importBeside(app, () => allSummaries(app))).toMatchObject({
			order: ['act', 'import'],
			starts: 1,
		});
	});

	test('a save goes first, and both end as if one had followed the other', async () => {
		const app = await openInParis({ premium: false });
		const { result, order } = await importBeside(app, () => saveReading(app));
		expect(order).toEqual(['act', 'import']);

		const calm = await openInParis();
		await saveReading(calm);
		expect(result).toEqual(await importExport(calm, file));
		expect(await contentsOf(app)).toEqual(await contentsOf(calm));
		expect((await dumpDatabase(app)).quota_counters).toMatchObject([{ syncCount: 1 }]);
		await expectSummariesFresh(app);
	});

	test('a save is on disk, with nothing of the import, should the import never end', async () => {
		const app = await openInParis();
		const controller = new AbortController();
		const act = () => saveReading(app).then(() => controller.abort());
		const { result } = await importBeside(app, act, { signal: controller.signal });
		expect(result.code).toBe('cancelled');

		const restarted = await openInParis({ bytes: await app.databaseBytes() });
		expect(await dumpDatabase(restarted)).toMatchObject({
			measurements: [{ source: 'camera' }],
			heart_rate_samples: [],
		});
		await expectSummariesFresh(restarted);
	});

	test('a reading of the file that is opened and deleted stays deleted', async () => {
		const app = await openInParis();
		await importBeside(app, async () => {
			let row = null;
			while (!row) row = await app.db.read((sql) => sql.get('SELECT id FROM measurements'));
			await deleteReading(app, (await readReading(app, row.id)).id);
		});
		expect((await dumpDatabase(app)).measurements).toHaveLength(9 * 4 - 1);
	});

	test('a failed read that takes the transaction with it leaves no half of the file', async () => {
		const app = await openInParis();
		const failRead = (sql) => sql.exec('ROLLBACK; SELECT * FROM unreadable');
		await importBeside(app, () => expect(app.db.read(failRead)).rejects.toThrow());
		const calm = await openInParis();
		await importExport(calm, file);
		expect(await contentsOf(app)).toEqual(await contentsOf(calm));
	});
});
