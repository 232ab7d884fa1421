import { sealedError } from '@/test/health/healthkit-mock';
import { asleep, at, pulse, resting, rmssd, sdnn, times } from '@/test/health/samples';
import { createMirror, healthKitStore } from '@/test/health/stores';

async function watchWith(samples, settings) {
	const store = healthKitStore({ now: () => at(0, 8), ...settings });
	store.add(samples);
	await store.source.requestPermission();
	const mirror = createMirror(store.source);
	await mirror.catchUp();
	return { ...store, mirror };
}

it('reads heart rate last and for 90 days, and the rest whole', async () => {
	const { mirror } = await watchWith([
		pulse('old pulse', at(91, 8), 60),
		pulse('pulse', at(89, 8), 60),
		asleep('sleep', at(900, 0), at(900, 6)),
		resting('resting', at(900, 12), 55),
		sdnn('sdnn', at(900, 6), 40),
	]);
	const ids = mirror.samples().map((sample) => sample.externalId);
	expect(ids).toEqual(['sdnn', 'resting', 'sleep', 'pulse']);
});

it('counts only the asleep values of sleep', async () => {
	const stages = times(7, (stage) => asleep(`${stage}`, at(0, stage), at(0, stage + 1), { stage }));
	expect((await watchWith(stages)).mirror.ids()).toEqual(['1', '3', '4', '5']);
});

it.each([
	['Asia/Kathmandu', at(0, 18.25) + 59_999, 345],
	['America/New_York', at(0, 5), -300],
	['America/New_York', at(180, 5), -240],
	['Not/A_Zone', at(0, 5), null],
	[undefined, at(0, 5), null],
])('turns the zone %s into an offset', async (timeZone, start, offsetMinutes) => {
	const { mirror } = await watchWith([sdnn('a', start, 40, { timeZone })]);
	expect(mirror.samples()).toMatchObject([{ offsetMinutes }]);
});

it('treats an old and a new Apple Watch as one source', async () => {
	const origins = ['com.apple.health.AAAA', 'com.apple.health.BBBB', 'com.apple.Health'];
	const { mirror } = await watchWith(
		origins.map((origin) => sdnn(origin, at(0, 5), 40, { origin }))
	);
	expect(mirror.samples().map((sample) => sample.origin)).toEqual([
		'com.apple.health',
		'com.apple.health',
		'com.apple.Health',
	]);
});

it('keeps everything while reading is refused, and catches up once it is allowed', async () => {
	const { mirror, phone, add } = await watchWith(
		[sdnn('a', at(1, 6), 40), rmssd('b', at(1, 6), 30)],
		{
			refusedTypes: ['hrv_rmssd'],
		}
	);
	phone.refusedTypes = ['hrv_sdnn', 'hrv_rmssd'];
	add([sdnn('c', at(0, 6), 40)]);
	await mirror.catchUp();
	expect(mirror.ids()).toEqual(['a']);
	phone.refusedTypes = [];
	await mirror.catchUp();
	expect(mirror.ids()).toEqual(['a', 'b', 'c']);
});

it('finds a recent deletion that HealthKit has forgotten', async () => {
	const store = await watchWith([resting('gone', at(2, 12), 70), resting('kept', at(1, 12), 55)]);
	store.remove(['gone']);
	store.forgetDeletions();
	await store.mirror.catchUp();
	expect(store.mirror.ids()).toEqual(['kept']);
});

it('deletes nothing when history is limited, and reads what a lifted limit uncovers', async () => {
	const samples = [sdnn('a', at(40, 6), 40), sdnn('b', at(4, 6), 40), sdnn('c', at(0, 6), 40)];
	const { mirror, phone } = await watchWith(samples, { earliestMs: at(30, 0) });
	phone.earliestMs = at(1, 0);
	await mirror.catchUp();
	expect(mirror.ids()).toEqual(['b', 'c']);
	phone.earliestMs = null;
	await mirror.catchUp();
	expect(mirror.ids()).toEqual(['a', 'b', 'c']);
});

it('reads a type again when its anchor is damaged', async () => {
	const { mirror, add } = await watchWith([sdnn('a', at(1, 6), 40)]);
	mirror.anchor = mirror.anchor.replace('anchor:1', '???');
	add([sdnn('b', at(0, 6), 40)]);
	await mirror.catchUp();
	expect(mirror.ids()).toEqual(['a', 'b']);
});

it('goes on after a system update adds RMSSD, and reads it once asked', async () => {
	const { mirror, phone, add, source } = await watchWith([], { hasRmssd: false });
	phone.hasRmssd = true;
	add([sdnn('a', at(0, 6), 40), rmssd('b', at(0, 6), 30)]);
	await mirror.catchUp();
	expect([await source.permissionStatus(), mirror.ids()]).toEqual(['granted', ['a']]);
	await source.requestPermission();
	await mirror.catchUp();
	expect(mirror.ids()).toEqual(['a', 'b']);
});

it('says at once that the phone is locked, and gives up on a store that stays sealed', async () => {
	const { mirror, phone, callsTo, failRead } = await watchWith([]);
	phone.isLocked = true;
	await expect(mirror.catchUp()).rejects.toMatchObject({ code: 'locked' });
	expect(callsTo('wait')).toEqual([]);
	phone.isLocked = false;
	failRead(sealedError(), { times: 3 });
	await expect(mirror.catchUp()).rejects.toMatchObject({ code: 'locked' });
	expect(callsTo('wait')).toEqual([[1000], [2000]]);
});

it('asks nothing of a device without Health', async () => {
	const { source, calls } = healthKitStore({ hasHealth: false });
	expect(await source.availability()).toBe('unavailable');
	expect(await source.requestPermission()).toBe('unknown');
	await expect(source.readSince(null)).rejects.toMatchObject({ code: 'unavailable' });
	expect(calls).toEqual([]);
});

it('opens the Health app for its settings', async () => {
	const { source, callsTo } = healthKitStore({});
	await source.openSettings();
	expect(callsTo('openUrl')).toEqual([['x-apple-health://']]);
});
