// Faults that other apps shipped on Health Connect. docs/sync.md links each numbered report.
import { MINUTE_MS } from '@/lib/days';
import { deleteReading } from '@/services/readings/stored-reading';
import { quotaError } from '@/test/health/health-connect-mock';
import { asleep, at, pastWeek, pulse, rmssd, times, TODAY } from '@/test/health/samples';
import { healthConnectStore } from '@/test/health/stores';
import { openPhone, syncedPhone } from '@/test/health/sync-app';
import { readConnection } from '../connection';
import { syncOnOpen } from '../run-sync';

const android = (samples, options) => syncedPhone(healthConnectStore, { samples, ...options });
const scoredWeek = [...pastWeek(rmssd, 50), rmssd('today', at(0, 7), 50)];
const everyMinute = (count, make) =>
	times(count, (i) => make(`n${i}`, at(0, 7) - i * MINUTE_MS, 60));

test('report 5: a back-filled sample arrives and moves the score', async () => {
	const phone = await android(scoredWeek);
	const before = await phone.today();
	phone.store.add([rmssd('earlier', at(0, 5), 45)]);
	await phone.sync();
	expect((await phone.today()).morningHrvMs).toBe(45);
	expect((await phone.today()).recoveryScore).toBeLessThan(before.recoveryScore);
});

test('report 10: every page is read, and an empty token ends them', async () => {
	const phone = await android(everyMinute(2500, rmssd), { lastPageToken: '' });
	expect(await phone.ids()).toHaveLength(2500);
});

test('report 11: a dialog that no longer appears leads to the settings', async () => {
	const { app, store, ids } = await openPhone(healthConnectStore, {
		samples: scoredWeek,
		willGrant: [],
	});
	expect(await readConnection(app)).toMatchObject({ isConnected: false, permission: 'denied' });
	await app.health.openSettings();
	expect(store.callsTo('openHealthConnectSettings')).toHaveLength(1);
	store.phone.granted = ['hrv_rmssd'];
	await syncOnOpen(app);
	expect((await readConnection(app)).isConnected).toBe(true);
	expect(await ids()).toHaveLength(8);
});

test('report 13: a partial grant syncs, and is not asked for again', async () => {
	const samples = [...scoredWeek, asleep('night', at(0, 0), at(0, 7)), pulse('p', at(0, 7), 64)];
	const phone = await android(samples, { willGrant: ['sleep_asleep', 'hr'] });
	await syncOnOpen(phone.app);
	expect(await phone.today()).toMatchObject({ sleepHours: 7, morningHrvMs: null });
	expect(await phone.heartRateDays()).toMatchObject([{ count: 1 }]);
	expect(phone.store.callsTo('requestPermission')).toHaveLength(1);
});

test('report 14: the settings of a missing Health Connect are never opened', async () => {
	const { app, store } = await openPhone(healthConnectStore, { sdkStatus: 1 });
	await expect(app.health.openSettings()).rejects.toMatchObject({ code: 'unavailable' });
	store.phone.sdkStatus = 2;
	await app.health.openSettings();
	expect(store.calls).toEqual([
		{ name: 'openUrl', args: ['market://details?id=com.google.android.apps.healthdata'] },
	]);
});

test('report 15: a rate limit keeps the progress and is no denial', async () => {
	const phone = await openPhone(healthConnectStore, { samples: scoredWeek, pageSize: 3 });
	phone.store.failRead(quotaError(), { after: 2 });
	await expect(phone.sync()).rejects.toMatchObject({ code: 'rate_limited' });
	expect(await phone.ids()).toHaveLength(3);
	expect(await phone.state()).toMatchObject({
		permission: 'granted',
		anchor: null,
		lastSyncAt: null,
	});
	const progress = [];
	await phone.sync('manual', ({ sampleCount }) => progress.push(sampleCount));
	expect(progress.at(-1)).toBe(5);
	expect(await phone.ids()).toHaveLength(8);
});

test('report 16: two records either side of a waking are one night', async () => {
	const phone = await android([
		asleep('a', at(1, 21), at(0, 2)),
		asleep('b', at(0, 3.5), at(0, 8)),
	]);
	expect((await phone.today()).sleepHours).toBe(9.5);
});

test('report 17: awake stages are not sleep', async () => {
	const edges = [0, 2, 2.5, 4, 4.25, 7.75, 8];
	const stages = [4, 1, 5, 3, 6, 7].map((stage, i) =>
		asleep('night', at(0, edges[i]), at(0, edges[i + 1]), { stage })
	);
	expect((await (await android(stages)).today()).sleepHours).toBe(7);
});

test('report 19: HRV without a resting rate scores', async () => {
	const phone = await android(scoredWeek);
	expect(await phone.today()).toMatchObject({ restingHrBpm: null, recoveryScore: 61 });
});

test('report 20: a free user’s manual sync gets the night that landed after waking', async () => {
	const phone = await android(pastWeek(rmssd, 50), { isPremium: false });
	phone.time.nowMs = at(0, 7);
	expect(await syncOnOpen(phone.app)).toEqual({ added: {} });
	phone.time.nowMs = at(0, 7.75);
	phone.store.add(times(80, (i) => rmssd(`n${i}`, at(0, 0) + i * 5 * MINUTE_MS, 50)));
	expect(await phone.sync('manual')).toEqual({ added: { hrv_rmssd: 80 } });
	expect((await phone.today()).recoveryScore).toBe(61);
});

test('report 21: a backlog of heart rate comes last, newest first, as one row a day', async () => {
	const samples = [...everyMinute(6000, pulse), ...scoredWeek, asleep('n', at(0, 0), at(0, 7))];
	const phone = await openPhone(healthConnectStore, { samples });
	const seen = [];
	await phone.sync('connect', () => seen.push(Promise.all([phone.today(), phone.heartRateDays()])));
	const [today, firstDays] = (await Promise.all(seen)).find(([, days]) => days.length > 0);
	expect(today).toMatchObject({ recoveryScore: 66, sleepHours: 7 });
	expect(firstDays.at(-1)).toMatchObject({ date: TODAY, count: 421 });
	const counts = (await phone.heartRateDays()).map(({ count }) => count);
	expect(counts).toEqual([1259, 1440, 1440, 1440, 421]);
	expect(await phone.ids()).toHaveLength(8);
});

test('report 23: a reading that the user deleted stays gone after the token expires', async () => {
	const phone = await android(scoredWeek);
	await deleteReading(phone.app, (await phone.readings()).at(-1).id);
	phone.store.expireTokens();
	await phone.sync();
	expect(await phone.ids()).toHaveLength(7);
	expect(await phone.today()).toBeNull();
});
