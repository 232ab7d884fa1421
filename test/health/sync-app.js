// The real sync services and SQL over one of the stores in ./stores.
import { createDatabase } from '@/db/connection';
import { listHeartRateDays } from '@/db/heart-rate-samples';
import { listReadings } from '@/db/measurements';
import { listSleepIntervals } from '@/db/sleep-intervals';
import { listSummaries } from '@/db/summaries';
import { readSyncState } from '@/db/sync-state';
import { FIRST_DAY, LAST_DAY } from '@/lib/days';
import { openMemoryDatabase } from '@/scripts/node/sqlite';
import { createApp } from '@/services/create-app';
import { connectHealth } from '@/services/sync/connection';
import { runSync } from '@/services/sync/run-sync';
import { at, TODAY } from './samples';

/** A connection whose `failStatement(n)` rejects the nth statement from now, and no other. */
async function openFaultyConnection() {
	const connection = await openMemoryDatabase();
	let statementsLeft = Infinity;
	for (const name of ['execAsync', 'runAsync', 'getAllAsync']) {
		const call = connection[name];
		connection[name] = (...args) =>
			--statementsLeft === 0 ? Promise.reject(new Error('disk I/O error')) : call(...args);
	}
	return { connection, failStatement: (count) => (statementsLeft = count) };
}

/** A phone in UTC at 08:00 today, which has just answered the request for access. */
export async function openPhone(createStore, { samples = [], isPremium = true, ...settings } = {}) {
	const time = { nowMs: at(0, 8), offsetMinutes: 0 };
	const clock = { now: () => time.nowMs, offsetMinutesAt: () => time.offsetMinutes };
	const store = createStore({ now: clock.now, ...settings });
	store.add(samples);
	const { connection, failStatement } = await openFaultyConnection();
	const db = await createDatabase(connection);
	let idCount = 0;
	const app = createApp({
		db,
		clock,
		health: store.source,
		newId: () => `id-${++idCount}`,
		settings: { get: () => ({ isPremium }) },
	});
	await connectHealth(app);

	const all = (list) => db.read((sql) => list(sql, FIRST_DAY, LAST_DAY));
	const phone = {
		app,
		store,
		time,
		failStatement,
		sync: (trigger = 'manual', onProgress) => runSync(app, { trigger, onProgress }),
		state: () => db.read(readSyncState),
		readings: () => all(listReadings),
		ids: async () => (await phone.readings()).map(({ externalId }) => externalId).sort(),
		heartRateDays: () => all(listHeartRateDays),
		today: async () => (await all(listSummaries)).find(({ date }) => date === TODAY) ?? null,
		/** Everything that a sync makes, without the ids that the app itself gave out. */
		contents: async () => ({
			readings: (await phone.readings())
				.map(({ id, createdAt, updatedAt, ...reading }) => reading)
				.sort((a, b) => a.externalId.localeCompare(b.externalId)),
			sleep: (await db.read(listSleepIntervals)).map((one) => `${one.startMs} ${one.endMs}`).sort(),
			heartRate: await phone.heartRateDays(),
			summaries: await all(listSummaries),
		}),
	};
	return phone;
}

export async function syncedPhone(createStore, options) {
	const phone = await openPhone(createStore, options);
	await phone.sync('connect');
	return phone;
}
