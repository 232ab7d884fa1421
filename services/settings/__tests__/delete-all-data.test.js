import { readSyncState, updateSyncState } from '@/db/sync-state';
import { makeDays } from '@/lib/impact/__tests__/make-days';
import { exportData } from '@/services/export/export-data';
import { dismissInsight, readInsights } from '@/services/insights/insights';
import { dumpDatabase } from '@/test/database';
import { deleteAllData } from '../delete-all-data';
import { openStockedApp } from './open-stocked-app';

const NOTE = 'argued with Marguerite';

async function openFullApp() {
	const app = await openStockedApp(makeDays(10), { note: NOTE, reminderTime: '07:30' });
	await app.db.write((sql) => updateSyncState(sql, { connected: true, anchor: 'somewhere' }));
	await dismissInsight(app, (await readInsights(app))[0]);
	await exportData(app, { kind: 'readings', days: null, via: 'share' });
	return app;
}

const allRows = async (app) => Object.values(await dumpDatabase(app)).flat();

const fileHoldsNote = async (app) =>
	Buffer.from(await app.connection.serializeAsync()).includes(NOTE);

/** Lists each statement from now on, and fails the one at `failAt`. */
function watchStatements({ connection }, failAt) {
	const statements = [];
	for (const method of ['execAsync', 'runAsync', 'getAllAsync']) {
		const call = connection[method];
		connection[method] = async (source, params) => {
			if (statements.push(source) - 1 === failAt) throw new Error('disk I/O error');
			return call(source, params);
		};
	}
	return statements;
}

test('leaves no row, no readable note and no export, and keeps the entitlement', async () => {
	const app = await openFullApp();
	expect(await fileHoldsNote(app)).toBe(true);
	expect(app.sharing.cached).toHaveLength(1);

	await deleteAllData(app);

	expect(await allRows(app)).toEqual([]);
	expect(await fileHoldsNote(app)).toBe(false);
	expect(app.sharing.cached).toEqual([]);
	expect(await app.db.read(readSyncState)).toMatchObject({ connected: false, anchor: null });
	expect(app.settings.get()).toMatchObject({ isPremium: true, reminderTime: '07:30' });
});

test('a failure at any statement deletes all or nothing, says which, and can be retried', async () => {
	const clean = await openFullApp();
	const planned = watchStatements(clean);
	await deleteAllData(clean);
	expect(planned.slice(-3)).toEqual(['COMMIT', 'VACUUM', 'PRAGMA wal_checkpoint(TRUNCATE)']);

	for (let failAt = 0; failAt < planned.length; failAt += 1) {
		const app = await openFullApp();
		const before = await allRows(app);
		const statements = watchStatements(app, failAt);
		const isCommitted = failAt > planned.indexOf('COMMIT');

		await expect(deleteAllData(app)).rejects.toThrow(
			isCommitted ? /traces may be left.*disk I\/O error/ : /Nothing was deleted.*disk I\/O error/
		);
		if (isCommitted) expect(statements.at(-1)).toBe(planned.at(-1));
		expect(await allRows(app)).toEqual(isCommitted ? [] : before);

		await deleteAllData(app);
		expect(await fileHoldsNote(app)).toBe(false);
	}
});

test('an export that cannot be removed stops it before any row is deleted', async () => {
	const app = await openFullApp();
	const before = await allRows(app);
	app.sharing.clear = () => Promise.reject(new Error('read-only cache'));
	await expect(deleteAllData(app)).rejects.toThrow(/Nothing was deleted.*read-only cache/);
	expect(await allRows(app)).toEqual(before);
});

test('waits for a running sync, so that it brings nothing back', async () => {
	const app = await openFullApp();
	app.syncQueue(async () => {
		await new Promise((resolve) => setTimeout(resolve, 20));
		await app.db.write((sql) => updateSyncState(sql, { anchor: 'later' }));
	});
	await deleteAllData(app);
	await app.syncQueue(() => {});
	expect(await allRows(app)).toEqual([]);
});
