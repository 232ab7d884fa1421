import { nativeError, quotaError } from '@/test/health/health-connect-mock';
import { asleep, at, pulse, resting, rmssd, times } from '@/test/health/samples';
import { createMirror, healthConnectStore } from '@/test/health/stores';

async function unread(samples, settings) {
	const store = healthConnectStore({ now: () => at(0, 8), pageSize: 3, ...settings });
	store.add(samples);
	await store.source.requestPermission();
	return { ...store, mirror: createMirror(store.source) };
}

async function synced(samples, settings) {
	const store = await unread(samples, settings);
	await store.mirror.catchUp();
	return store;
}

const daily = (count) => times(count, (day) => rmssd(`d${day}`, at(day, 6), 40));

it('asks to read four types and their history, and to write nothing', async () => {
	const [[permissions]] = (await unread([])).callsTo('requestPermission');
	expect(permissions.map(({ accessType, recordType }) => `${accessType} ${recordType}`)).toEqual([
		'read HeartRateVariabilityRmssd',
		'read RestingHeartRate',
		'read SleepSession',
		'read HeartRate',
		'read ReadHealthDataHistory',
	]);
});

it('spreads a series over one id, with its zone and its app’s name, for 90 days', async () => {
	const series = times(3, (i) => pulse('s', at(1, i), 60 + i, { offsetMinutes: -210 }));
	const { mirror } = await synced([...series, pulse('old', at(91, 0), 60)]);
	expect(mirror.samples()).toMatchObject(series.map((one) => ({ ...one, originName: 'Fitbit' })));
});

it('takes a whole session when no stage is known', async () => {
	const unknown = times(2, (i) => asleep('n', at(0, i), at(0, i + 1), { stage: 0 }));
	const { mirror } = await synced(unknown);
	expect(mirror.samples()).toMatchObject([{ start: at(0, 0), end: at(0, 2) }]);
});

it('keeps the last of several updates, and drops a night edited to awake', async () => {
	const { mirror, add } = await synced([
		resting('r', at(1, 9), 60),
		asleep('n', at(0, 0), at(0, 6)),
	]);
	add([resting('r', at(1, 9), 58)]);
	add([resting('r', at(1, 9), 56), asleep('n', at(0, 0), at(0, 6), { stage: 1 })]);
	await mirror.catchUp();
	expect(mirror.samples()).toMatchObject([{ externalId: 'r', value: 56 }]);
});

it('settles ids that were both written and deleted', async () => {
	const { mirror, add, remove } = await synced(daily(2), { pageSize: 10 });
	remove(['d0']);
	add(daily(2));
	remove(['d1']);
	await mirror.catchUp();
	expect(mirror.ids()).toEqual(['d0']);
});

it('finds what changed behind an expired token, also at an instant split over pages', async () => {
	const tied = times(8, (i) => rmssd(`t${i}`, at(2, 3), 40));
	const { mirror, add, remove, expireTokens } = await synced([...daily(6), ...tied]);
	remove(['d0', 'd3', 't4']);
	add([rmssd('new', at(1, 5), 50)]);
	expireTokens();
	await mirror.catchUp();
	expect(mirror.ids().join(' ')).toBe('d1 d2 d4 d5 new t0 t1 t2 t3 t5 t6 t7');
});

it('does not take a moment in the background for a refusal of history', async () => {
	const { mirror, failRead } = await unread(daily(40));
	failRead(nativeError('PERMISSION_ERROR'), { after: 2 });
	await mirror.catchUp();
	expect(mirror.ids()).toHaveLength(40);
});

it('does not take hidden history or an emptied store for deletions', async () => {
	const { mirror, phone, remove, expireTokens } = await synced(daily(40));
	phone.earliestMs = at(30, 0);
	expireTokens();
	await mirror.catchUp();
	remove(mirror.ids());
	expireTokens();
	await mirror.catchUp();
	expect(mirror.ids()).toHaveLength(40);
});

it('reads the last 29 days when older reads are refused', async () => {
	const { mirror } = await synced(daily(40), { earliestMs: at(30, 8), refusesOlder: true });
	expect(mirror.ids()).toHaveLength(29);
});

it.each([
	['page', /"pageToken":"[^"]+"/, '"pageToken":"stale"'],
	['changes', /"token":"[^"]+"/, '"token":"stale"'],
])('reads again when a saved %s token is no longer known', async (_, pattern, stale) => {
	const { mirror } = await unread(daily(8));
	await mirror.readPage();
	expect(mirror.anchor).toMatch(pattern);
	mirror.anchor = mirror.anchor.replace(pattern, stale);
	await mirror.catchUp();
	expect(mirror.ids()).toHaveLength(8);
});

it('skips a type revoked in mid-sync, and finishes it when it is granted again', async () => {
	const { mirror, phone } = await unread([...daily(8), resting('r', at(1, 9), 60)]);
	await mirror.readPage();
	phone.granted = ['resting_hr'];
	await mirror.catchUp();
	expect(mirror.ids()).toEqual(['d0', 'd1', 'd2', 'r']);
	phone.granted = ['resting_hr', 'hrv_rmssd'];
	await mirror.catchUp();
	expect(mirror.ids()).toHaveLength(9);
});

it('tells a revocation from a read in the background', async () => {
	const { mirror, phone, source } = await unread(daily(40));
	await mirror.readPage();
	phone.isInBackground = true;
	await expect(mirror.catchUp()).rejects.toMatchObject({ code: 'failed' });
	phone.isInBackground = false;
	await mirror.catchUp();
	expect(mirror.ids()).toHaveLength(40);
	phone.granted = [];
	await expect(mirror.catchUp()).rejects.toMatchObject({ code: 'denied' });
	expect(await source.permissionStatus()).toBe('denied');
});

it.each([
	['rate_limited', quotaError()],
	['rate_limited', nativeError('SERVICE_UNAVAILABLE', 'API call quota exceeded')],
	['unavailable', nativeError('SDK_VERSION_ERROR')],
	['failed', nativeError('IO_EXCEPTION')],
])('reports %s for %s', async (code, cause) => {
	const { mirror, failRead } = await unread([]);
	failRead(cause);
	await expect(mirror.catchUp()).rejects.toMatchObject({ code, cause });
});

it.each([
	[1, 'unavailable'],
	[2, 'install'],
])('asks nothing of the store at status %i', async (sdkStatus, availability) => {
	const { source, calls, mirror } = await unread([], { sdkStatus });
	expect(await source.availability()).toBe(availability);
	expect(await source.permissionStatus()).toBe('unknown');
	await expect(mirror.catchUp()).rejects.toMatchObject({ code: 'unavailable' });
	expect(calls).toEqual([]);
});
