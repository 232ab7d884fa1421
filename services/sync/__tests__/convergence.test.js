import fc from 'fast-check';
import { HOUR_MS } from '@/lib/days';
import { expectSummariesFresh } from '@/test/data';
import { asleep, at, pastWeek, pulse, resting, rmssd } from '@/test/health/samples';
import { healthKitStore, STORES } from '@/test/health/stores';
import { openPhone, syncedPhone } from '@/test/health/sync-app';
import { updateSyncState } from '@/db/sync-state';

const MAKERS = [
	rmssd,
	resting,
	pulse,
	(id, start, value, more) => asleep(id, start, start + (value / 10) * HOUR_MS, more),
];
const whole = (min, max) => fc.integer({ min, max });
const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });

// Few ids and instants, so that updates, deletions and ties are common.
const write = step('write', {
	key: whole(0, 23),
	daysAgo: whole(1, 6),
	hour: fc.constantFrom(0, 5, 6, 14, 22),
	value: whole(30, 80),
	origin: fc.constantFrom('ring', 'watch'),
});
const steps = fc.array(
	fc.oneof(
		{ weight: 8, arbitrary: write },
		{ weight: 2, arbitrary: step('remove', { key: whole(0, 23) }) },
		step('sync'),
		step('failRead', { after: whole(0, 10) }),
		step('failWrite', { after: whole(3, 50) }),
		step('repeat'),
		step('expire')
	),
	{ minLength: 15, maxLength: 60, size: 'max' }
);

// A store may hide its oldest records, so a deletion is provable only after one that remains.
const OLDEST = MAKERS.map((make, i) => make(`oldest${i}`, at(7, 1), 50));

/** Runs a sync that may fail, and holds a failed one to its promise. */
async function trySync(phone) {
	const { anchor, lastSyncAt } = await phone.state();
	phone.time.nowMs += 1000;
	return async () => {
		const hasFailed = await phone.sync().then(
			() => false,
			() => true
		);
		phone.failStatement(Infinity);
		if (hasFailed) expect(await phone.state()).toMatchObject({ anchor, lastSyncAt });
		return hasFailed;
	};
}

async function play(phone, held, { kind, key, daysAgo, hour, value, origin, after }) {
	const { store, app } = phone;
	if (kind === 'write') {
		const sample = MAKERS[key % MAKERS.length](`k${key}`, at(daysAgo, hour), value, { origin });
		held.set(key, sample);
		return store.add([sample]);
	}
	if (kind === 'remove') {
		held.delete(key);
		return store.remove([`k${key}`]);
	}
	if (kind === 'repeat') return app.db.write((sql) => updateSyncState(sql, { resumeAnchor: null }));
	if (kind === 'expire') return store.expireTokens?.();
	const sync = await trySync(phone);
	if (kind === 'failRead') store.failOnce(after);
	if (kind === 'failWrite') phone.failStatement(after);
	return sync();
}

describe.each(STORES)('with %s', (_, createStore) => {
	it('ends any history of changes, pages, repeats and failures like one clean sync', async () => {
		const property = fc.asyncProperty(steps, whole(1, 6), async (history, pageSize) => {
			const phone = await openPhone(createStore, { samples: OLDEST, pageSize });
			const held = new Map();
			for (const next of history) await play(phone, held, next);
			while (await (await trySync(phone))());

			const samples = [...OLDEST, ...held.values()].reverse();
			const clean = await syncedPhone(createStore, { samples });
			expect(await phone.contents()).toEqual(await clean.contents());
			await Promise.all([phone.app.db.close(), clean.app.db.close()]);
		});
		await fc.assert(property, { numRuns: 15 });
	});
});

it('loses nothing, and leaves no summary stale, when any one statement of a sync fails', async () => {
	const later = [...pastWeek(rmssd, 50), ...MAKERS.map((make, i) => make(`n${i}`, at(0, 5), 50))];
	async function phoneWithNews() {
		const phone = await syncedPhone(healthKitStore, { samples: OLDEST, isPremium: false });
		phone.store.remove(['oldest0', 'oldest2', 'oldest3']);
		phone.store.add(later);
		return phone;
	}
	const clean = await phoneWithNews();
	await clean.sync();
	const expected = await clean.contents();

	let failures = 0;
	for (let hasFailed = true; hasFailed; failures += 1) {
		const phone = await phoneWithNews();
		const sync = await trySync(phone);
		phone.failStatement(failures + 1);
		hasFailed = await sync();
		// The free tier's one manual sync is still there.
		if (hasFailed) {
			await expectSummariesFresh(phone.app);
			await phone.sync();
		}
		expect(await phone.contents()).toEqual(expected);
		await phone.app.db.close();
	}
	expect(failures).toBeGreaterThan(30);
});
