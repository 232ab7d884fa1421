// Faults that other apps shipped on HealthKit. docs/sync.md links each numbered report.
import { chooseHrvSource } from '@/services/days/refresh-days';
import { draftReading, saveReading } from '@/services/readings/take-reading';
import { readAllowances } from '@/services/tier';
import { IDENTIFIERS, sealedError } from '@/test/health/healthkit-mock';
import { asleep, at, pastWeek, resting, sdnn, times } from '@/test/health/samples';
import { healthKitStore } from '@/test/health/stores';
import { openPhone, syncedPhone } from '@/test/health/sync-app';
import { readConnection } from '../connection';

const iphone = (samples, options) => syncedPhone(healthKitStore, { samples, ...options });
const twoSamples = [sdnn('a', at(1, 6), 40), sdnn('b', at(0, 6), 42)];

test('report 1: the write status "denied" does not stop reading', async () => {
	const phone = await iphone(twoSamples);
	expect(phone.store.kit.authorizationStatusFor(IDENTIFIERS.hrv_sdnn)).toBe(1);
	expect(await phone.ids()).toEqual(['a', 'b']);
	expect((await readConnection(phone.app)).isConnected).toBe(true);
});

test('report 2: a store still sealed at a cold start is retried', async () => {
	const phone = await openPhone(healthKitStore, { samples: twoSamples, isPremium: false });
	phone.store.failRead(sealedError());
	await phone.sync('connect');
	expect(await phone.ids()).toEqual(['a', 'b']);
	expect((await phone.state()).permission).toBe('granted');
	expect(await readAllowances(phone.app)).toMatchObject({ manual_sync: 1, auto_sync: 1 });
});

test('report 3: a plain error on page two keeps page one and the last sync time', async () => {
	const phone = await iphone([], { pageSize: 1 });
	const { anchor, lastSyncAt } = await phone.state();
	phone.time.nowMs = at(0, 9);
	phone.store.add(twoSamples);
	phone.store.failRead(new Error('The operation could not be completed'), { after: 1 });
	await expect(phone.sync()).rejects.toMatchObject({ code: 'failed' });
	expect(await phone.ids()).toEqual(['a']);
	expect(await phone.state()).toMatchObject({ anchor, lastSyncAt });
});

test.each([true, false])('report 4: only our types are requested (RMSSD: %s)', async (hasRmssd) => {
	const { store } = await iphone([], { hasRmssd });
	const toRead = Object.values(IDENTIFIERS).filter((id) => hasRmssd || !id.endsWith('RMSSD'));
	expect(store.callsTo('requestAuthorization')).toEqual([[{ toRead }]]);
});

test('report 6: a late resting rate, then its replacement, is one row', async () => {
	const phone = await iphone(twoSamples);
	phone.time.nowMs = at(0, 19);
	phone.store.add([resting('first', at(0, 0), 61, { end: at(0, 8) })]);
	await phone.sync();
	expect((await phone.today()).restingHrBpm).toBe(61);
	phone.store.remove(['first']);
	phone.store.add([resting('second', at(0, 0), 57, { end: at(0, 18) })]);
	await phone.sync();
	expect(await phone.ids()).toEqual(['a', 'b', 'second']);
	expect((await phone.today()).restingHrBpm).toBe(57);
});

test('report 7: a night whose insert fails comes with the next sync', async () => {
	const phone = await iphone(twoSamples);
	const before = await phone.state();
	const exec = (source) => phone.app.db.write((sql) => sql.exec(source));
	await exec(`CREATE TRIGGER broken BEFORE INSERT ON sleep_intervals
		BEGIN SELECT RAISE(ABORT, 'insert failed'); END`);
	phone.store.add([asleep('night', at(0, 0), at(0, 7))]);
	await expect(phone.sync()).rejects.toThrow('insert failed');
	expect(await phone.state()).toEqual(before);
	await exec('DROP TRIGGER broken');
	await phone.sync();
	expect((await phone.today()).sleepHours).toBe(7);
});

test('report 8: one night from two sources counts once', async () => {
	const phone = await iphone(
		['watch', 'ring'].map((origin) => asleep(origin, at(0, 0), at(0, 6), { origin }))
	);
	expect(await phone.today()).toMatchObject({ sleepHours: 6, sleepSource: 'health' });
});

test('report 9: an unstaged span and the stages inside it count once', async () => {
	const stages = times(3, (i) => asleep(`s${i}`, at(0, 2 * i), at(0, 2 * i + 2), { stage: 3 + i }));
	const phone = await iphone([asleep('span', at(0, 0), at(0, 7), { stage: 1 }), ...stages]);
	expect((await phone.today()).sleepHours).toBe(7);
});

test('report 18: SDNN alone scores, and a camera reading is compared on its SDNN', async () => {
	const watchOnly = await iphone([...pastWeek(sdnn, 50), sdnn('today', at(0, 7), 51)]);
	const { recoveryScore } = await watchOnly.today();
	expect(recoveryScore).toBeGreaterThan(60);

	const phone = await iphone(pastWeek(sdnn, 50));
	const result = { heartRateBpm: 60, rmssdMs: 20, sdnnMs: 51, rrIntervalsMs: [], rrTimesMs: [] };
	const draft = draftReading(phone.app, 'hrv_hr', result, {
		startedAt: at(0, 7),
		endedAt: at(0, 7),
	});
	await saveReading(phone.app, { draft });
	expect(await phone.today()).toMatchObject({
		hrvMeasure: 'sdnn',
		morningHrvMs: 51,
		recoveryScore,
	});
});

test('report 22: the score follows one of two writers, and the user can pick', async () => {
	const phone = await iphone([
		...pastWeek(sdnn, 40, { origin: 'watch' }),
		...pastWeek(sdnn, 90, { origin: 'strap' }).slice(0, 5),
		sdnn('strap today', at(0, 5), 90, { origin: 'strap' }),
		sdnn('watch today', at(0, 7), 40, { origin: 'watch' }),
	]);
	const near = (valueMs) => ({ morningHrvMs: valueMs, baselineHrvMs: expect.closeTo(valueMs, 0) });
	expect(await phone.today()).toMatchObject(near(40));
	await chooseHrvSource(phone.app, 'strap');
	expect(await phone.today()).toMatchObject(near(90));
});
