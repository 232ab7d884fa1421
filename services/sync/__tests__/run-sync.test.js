import { editReading } from '@/services/readings/stored-reading';
import { readAllowances } from '@/services/tier';
import { at, pastWeek, pulse, resting, rmssd, sdnn, times } from '@/test/health/samples';
import { healthConnectStore, healthKitStore, localStore, STORES } from '@/test/health/stores';
import { openPhone, syncedPhone } from '@/test/health/sync-app';
import { connectHealth, disconnectHealth, readConnection } from '../connection';
import { syncOnOpen } from '../run-sync';
import { storePage } from '../store-page';

const samples = [rmssd('a', at(1, 6), 40), rmssd('b', at(0, 6), 42)];

describe.each(STORES)('with %s', (_, createStore) => {
	it('gives a free user one automatic and one manual sync a day, without duplicates', async () => {
		const phone = await syncedPhone(createStore, { samples, isPremium: false });
		expect(await syncOnOpen(phone.app)).toEqual({ added: {} });
		expect(await syncOnOpen(phone.app)).toBeNull();
		phone.store.failOnce(0);
		await expect(phone.sync()).rejects.toMatchObject({ code: 'failed' });
		await phone.sync();
		await expect(phone.sync()).rejects.toMatchObject({ code: 'premium_required' });
		phone.time.nowMs = at(-1, 0);
		await phone.sync();
		expect(await phone.ids()).toEqual(['a', 'b']);
	});

	it('keeps the tags and note of a reading that the store replaces', async () => {
		const phone = await syncedPhone(createStore, { samples: [resting('old', at(0, 1), 60)] });
		const labels = { tags: ['alcohol'], note: 'Late night' };
		await editReading(phone.app, { id: (await phone.readings())[0].id, labels });
		phone.store.remove(['old']);
		await phone.sync();
		phone.store.add([resting('new', at(0, 3), 57)]);
		await phone.sync();
		expect(await phone.readings()).toMatchObject([{ ...labels, heartRateBpm: 57 }]);
	});

	it('moves nothing that is read again after travel', async () => {
		const phone = await syncedPhone(createStore, {
			samples: [...samples, pulse('p', at(0, 1), 60)],
		});
		const before = await phone.contents();
		phone.time.offsetMinutes = -480;
		await disconnectHealth(phone.app);
		await connectHealth(phone.app);
		await phone.sync('connect');
		expect(await phone.contents()).toEqual(before);
	});
});

it.each([
	['HealthKit', healthKitStore],
	['Health Connect', healthConnectStore],
])('reads HRV from %s first again after a write failed amid heart rate', async (_, createStore) => {
	const backlog = times(6500, (i) => pulse(`p${i}`, at(1, 0) + i * 1000, 60));
	const phone = await openPhone(createStore, { samples: [samples[0], ...backlog] });
	const failLater = ({ sampleCount }) => sampleCount === 1001 && phone.failStatement(1);
	await expect(phone.sync('manual', failLater)).rejects.toThrow('disk I/O error');
	phone.store.add([samples[1]]);
	const counts = [];
	await phone.sync('manual', ({ sampleCount }) => counts.push(sampleCount));
	expect(counts.slice(0, 2)).toEqual([0, 1]);
});

it('passes over a HealthKit quantity that is no number', async () => {
	const odd = [rmssd('x', at(0, 5), NaN), pulse('y', at(0, 5), Infinity)];
	const phone = await syncedPhone(healthKitStore, { samples: [...odd, ...samples] });
	expect(await phone.ids()).toEqual(['a', 'b']);
});

it('stores a heart-rate record of more samples than fit one statement', async () => {
	const series = times(9000, (i) => pulse('day', at(1, 0) + i * 1000, 60));
	const phone = await syncedPhone(healthConnectStore, { samples: series });
	expect(await phone.heartRateDays()).toMatchObject([{ count: 9000 }]);
});

it('runs one sync at a time, and counts each against the quota in turn', async () => {
	const phone = await syncedPhone(localStore, { samples, isPremium: false });
	const outcomes = await Promise.allSettled([phone.sync(), phone.sync()]);
	expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

it('keeps the old anchor during a slow sync, which a disconnect ends', async () => {
	const phone = await syncedPhone(localStore, { samples });
	const before = await phone.state();
	phone.store.add([rmssd('c', at(0, 7), 40)]);
	const release = phone.store.source.hold();
	let running;
	await new Promise((started) => (running = phone.sync('manual', started)));
	expect(await phone.state()).toEqual(before);
	await disconnectHealth(phone.app);
	release();
	await expect(running).rejects.toMatchObject({ code: 'not_connected' });
	expect(await phone.ids()).toEqual(['a', 'b']);
	expect(await syncOnOpen(phone.app)).toBeNull();
});

it.each([
	['a sync', (phone) => expect(phone.sync()).rejects.toMatchObject({ code: 'denied' })],
	['opening the app', (phone) => syncOnOpen(phone.app)],
])('sees a revocation on %s, and keeps the data', async (_, notice) => {
	const phone = await syncedPhone(healthConnectStore, { samples, isPremium: false });
	await syncOnOpen(phone.app);
	phone.store.phone.granted = [];
	await notice(phone);
	expect(await readConnection(phone.app)).toMatchObject({
		permission: 'denied',
		isConnected: false,
	});
	expect(await phone.ids()).toEqual(['a', 'b']);
});

it('calls HealthKit not connected until data arrives, and charges nothing meanwhile', async () => {
	const options = { samples, refusedTypes: ['hrv_rmssd'], isPremium: false };
	const { app, store } = await syncedPhone(healthKitStore, options);
	await syncOnOpen(app);
	expect((await readConnection(app)).isConnected).toBe(false);
	store.phone.refusedTypes = [];
	await syncOnOpen(app);
	expect((await readConnection(app)).isConnected).toBe(true);
	expect((await readAllowances(app)).auto_sync).toBe(1);
});

it('keeps the heart rate that it had read when a later page fails', async () => {
	const backlog = times(9, (i) => pulse(`p${i}`, at(1, i), 60));
	const phone = await openPhone(localStore, { samples: backlog, pageSize: 1 });
	phone.store.failOnce(7);
	await expect(phone.sync()).rejects.toMatchObject({ code: 'failed' });
	expect(await phone.heartRateDays()).toMatchObject([{ count: 7 }]);
	expect(await phone.sync()).toEqual({ added: { hr: 2 } });
});

it('applies heart-rate pages that share a transaction in their order', async () => {
	const backlog = times(5, (i) => pulse(`p${i}`, at(1, i), 60));
	const phone = await openPhone(localStore, { samples: backlog, pageSize: 1 });
	await phone.sync('manual', ({ sampleCount }) => {
		if (sampleCount === 4) phone.store.add([pulse('p5', at(1, 5), 60)]);
		if (sampleCount === 5) phone.store.add([pulse('p4', at(1, 9), 90)]);
	});
	expect(await phone.heartRateDays()).toMatchObject([{ count: 6, maxBpm: 90 }]);
});

describe('storing a page', () => {
	const FULL = { origin: 'o', originName: 'O', offsetMinutes: 0 };
	const store = (phone, page, options) =>
		phone.app.db.write((sql) => storePage(sql, phone.app, { deletedIds: [], ...page }, options));

	it('reports only the days that changed', async () => {
		const phone = await openPhone(localStore);
		const week = pastWeek(rmssd, 50, FULL);
		await store(phone, { samples: week });
		const page = { samples: [{ ...week[0], value: 70 }, ...week.slice(1)] };
		expect((await store(phone, page)).changedDates).toEqual(['2027-01-05']);
	});

	it('lets a snapshot remove only the store’s own samples of its type and span', async () => {
		const phone = await openPhone(localStore);
		await store(phone, { samples: [rmssd('imported', at(1, 6), 40, FULL)] }, { imported: true });
		const own = [
			rmssd('gone', at(1, 0), 40),
			rmssd('after', at(0, 0), 40),
			sdnn('other', at(1, 6), 40),
		];
		await store(phone, { samples: own.map((sample) => ({ ...sample, ...FULL })) });
		const snapshots = [{ type: 'hrv_rmssd', fromMs: at(1, 0), toMs: at(0, 0), externalIds: [] }];
		await store(phone, { samples: [], snapshots });
		expect(await phone.ids()).toEqual(['after', 'imported', 'other']);
	});

	it('passes over samples without a value', async () => {
		const empty = [rmssd('x', at(0, 5), null), pulse('y', at(0, 5), null)];
		const phone = await syncedPhone(localStore, { samples: [...empty, ...samples] });
		expect(await phone.ids()).toEqual(['a', 'b']);
	});
});
