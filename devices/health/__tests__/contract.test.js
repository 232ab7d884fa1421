import { AppError } from '@/lib/errors';
import { asleep, at, pulse, resting, rmssd, times } from '@/test/health/samples';
import { createMirror, STORES } from '@/test/health/stores';

describe.each(STORES)('%s as a HealthSource', (_, createStore) => {
	const open = () => createStore({ now: () => at(0, 8), pageSize: 3 });
	const mornings = (count) => times(count, (day) => rmssd(`m${day}`, at(day, 6), 40 + day));

	async function connected(samples) {
		const store = open();
		store.add(samples);
		await store.source.requestPermission();
		return { store, mirror: createMirror(store.source) };
	}

	it('is unknown and unreadable until the user is asked', async () => {
		const { source } = open();
		expect(await source.availability()).toBe('available');
		expect(await source.permissionStatus()).toBe('unknown');
		await expect(source.readSince(null)).rejects.toMatchObject({ code: 'denied' });
		expect(await source.requestPermission()).toBe('granted');
		expect(await source.permissionStatus()).toBe('granted');
		expect((await source.grantedTypes()) === null).toBe(source.hidesDenial);
	});

	it('finishes on an empty store', async () => {
		const { mirror } = await connected([]);
		await mirror.catchUp();
		expect(mirror.ids()).toEqual([]);
	});

	it('gives each type with its times, value and origin', async () => {
		const origin = { origin: 'com.example.ring' };
		const samples = [
			rmssd('a', at(0, 5), 41.5, origin),
			resting('b', at(1, 12), 55, origin),
			asleep('c', at(1, 23), at(0, 6), origin),
			pulse('d', at(0, 7) + 120, 72, origin),
		];
		const { mirror } = await connected(samples);
		await mirror.catchUp();
		expect(mirror.samples()).toMatchObject(samples);
	});

	it('pages through everything', async () => {
		const { mirror } = await connected(mornings(10));
		await mirror.catchUp();
		expect(mirror.ids()).toHaveLength(10);
		expect(Math.max(...mirror.pages.map((page) => page.samples.length))).toBe(3);
	});

	it('brings late, back-dated and deleted samples without reading everything again', async () => {
		const { store, mirror } = await connected(mornings(10));
		await mirror.catchUp();
		store.add([rmssd('late', at(200, 5), 33)]);
		store.remove(['m4']);
		mirror.pages = [];
		await mirror.catchUp();
		expect(mirror.ids()).toContain('late');
		expect(mirror.ids()).not.toContain('m4');
		expect(mirror.pages.flatMap((page) => page.samples).length).toBeLessThan(4);
	});

	it('resumes from the anchor of any page', async () => {
		const { store, mirror } = await connected([...mornings(7), pulse('p', at(0, 7), 60)]);
		await mirror.catchUp();
		for (const [index, page] of mirror.pages.entries()) {
			const resumed = createMirror(store.source);
			resumed.anchor = page.nextAnchor;
			await resumed.catchUp();
			const earlier = mirror.pages.slice(0, index + 1).flatMap(({ samples }) => samples);
			const ids = new Set([...earlier.map((sample) => sample.externalId), ...resumed.ids()]);
			expect([...ids].sort()).toEqual(mirror.ids());
		}
	});

	it('does not finish without HRV that arrived while heart rate was being read', async () => {
		const { store, mirror } = await connected(times(9, (i) => pulse(`p${i}`, at(1, i), 60)));
		while (mirror.ids().length === 0) await mirror.readPage();
		store.add([rmssd('fresh', at(0, 6), 50)]);
		await mirror.catchUp();
		expect(mirror.ids()).toContain('fresh');
	});

	it.each([0, 1, 2, 3])('fails with a message after %i reads, then goes on', async (reads) => {
		const { store, mirror } = await connected(mornings(12));
		store.failOnce(reads);
		const error = await mirror.catchUp().catch((thrown) => thrown);
		expect(error).toBeInstanceOf(AppError);
		expect(error).toMatchObject({ code: 'failed', message: expect.stringContaining('try again') });
		await mirror.catchUp();
		expect(mirror.ids()).toHaveLength(12);
	});

	it.each(['{"cut', '{"otherStore":{"hr":{}}}', ''])(
		'starts over on the anchor %j',
		async (bad) => {
			const { mirror } = await connected(mornings(4));
			mirror.anchor = bad;
			await mirror.catchUp();
			expect(mirror.ids()).toHaveLength(4);
		}
	);
});
