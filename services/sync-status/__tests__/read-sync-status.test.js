import { updateSyncState } from '@/db/sync-state';
import { health as noStore } from '@/devices/health';
import { createLocalHealthSource } from '@/devices/health/local';
import { DAY_MS, HOUR_MS } from '@/lib/days';
import { chooseHrvSource } from '@/services/days/refresh-days';
import { connectHealth } from '@/services/sync/connection';
import { runSync } from '@/services/sync/run-sync';
import { createTestApp } from '@/test/app';
import { readSyncStatus } from '../read-sync-status';

const IN_PARIS = { now: '2026-11-01T22:30:00Z', zone: 'Europe/Paris', premium: true };
const SIX_TODAY = Date.parse('2026-11-01T06:00:00+01:00');

function sample(type, daysAgo, value, origin = 'Watch') {
	const end = SIX_TODAY - daysAgo * DAY_MS;
	const start = type === 'sleep_asleep' ? end - 7 * HOUR_MS : end;
	return {
		externalId: `${origin} ${type} ${daysAgo}`,
		type,
		start,
		end,
		value,
		origin,
		originName: origin,
	};
}

async function synced(samples, options) {
	const app = await createTestApp({
		...IN_PARIS,
		health: createLocalHealthSource({ samples }),
		...options,
	});
	await connectHealth(app);
	await runSync(app, { trigger: 'connect' });
	return app;
}

test("gives each metric's latest sample, its week and what the last sync added", async () => {
	const app = await synced([
		...[0, 2, 7].map((daysAgo) => sample('hrv_rmssd', daysAgo, 40 + daysAgo)),
		sample('hrv_rmssd', -30, 99),
		sample('sleep_asleep', 1, null, 'Ring'),
		sample('hr', 0, 61),
	]);
	const { state, metrics, missingHrv } = await readSyncStatus(app);
	const week = (id) => metrics[id].days.map(({ hasData }) => (hasData ? '#' : '.')).join('');

	expect([state, missingHrv]).toEqual(['connected', null]);
	expect(['hrv', 'sleep', 'hr', 'resting_hr'].map(week)).toEqual([
		'....#.#',
		'.....#.',
		'......#',
		'.......',
	]);
	expect(metrics).toMatchObject({
		hrv: { latest: { date: '2026-11-01', value: 40, measure: 'RMSSD', originName: 'Watch' } },
		sleep: { added: 1, latest: { date: '2026-10-31', value: 7, originName: 'Ring' } },
		hr: { added: 1, latest: { timeOfDayMs: 6 * HOUR_MS, value: 61 } },
		resting_hr: { added: 0, latest: null },
	});
});

test('a free user sees when an old sample came, but not its value', async () => {
	const app = await synced([sample('hrv_sdnn', 7, 40)], { premium: false });
	expect((await readSyncStatus(app)).metrics.hrv.latest).toMatchObject({
		date: '2026-10-25',
		value: null,
	});
});

describe('a wearable without HRV', () => {
	const garmin = [sample('sleep_asleep', 0, null, 'Garmin'), sample('hr', 0, 60, 'Garmin')];
	const named = { originName: 'Garmin', sends: ['sleep', 'hr'] };

	test.each([
		['is named', [], named],
		['is named when the last HRV is from an earlier watch', [sample('hrv_sdnn', 30, 40)], named],
		['is not blamed for a few days without', [sample('hrv_sdnn', 3, 40)], null],
	])('%s', async (_, hrv, expected) => {
		expect((await readSyncStatus(await synced([...garmin, ...hrv]))).missingHrv).toEqual(expected);
	});

	test('is not blamed when HRV was not allowed', async () => {
		const app = await synced(garmin);
		app.health.grantedTypes = async () => ['hr', 'sleep_asleep'];
		expect(await readSyncStatus(app)).toMatchObject({
			missingHrv: null,
			metrics: { hrv: { isAllowed: false }, hr: { isAllowed: true } },
		});
	});
});

test('lists the HRV sources, the default first, and keeps a chosen one that has gone quiet', async () => {
	const app = await synced([
		sample('hrv_sdnn', 40, 90, 'Ring'),
		sample('hrv_sdnn', 0, 40),
		sample('hrv_sdnn', 1, 40),
	]);
	const listed = async () =>
		(await readSyncStatus(app)).hrvSources.options.map((o) => [o.originName, o.mornings]);
	expect(await listed()).toEqual([
		['Watch', 2],
		['Ring', 1],
	]);

	await chooseHrvSource(app, 'Ring');
	app.health.add(Array.from({ length: 20 }, (_, daysAgo) => sample('hrv_sdnn', daysAgo, 40)));
	await runSync(app, { trigger: 'manual' });
	expect(await listed()).toEqual([
		['Watch', 14],
		['Ring', 0],
	]);
});

test.each([
	[{ state: 'unavailable', canImport: true }, noStore, {}],
	[{ state: 'install', canImport: true }, { availability: async () => 'install' }, {}],
	[{ state: 'off', canImport: false, canDisconnect: false }, { name: 'Apple Health' }, {}],
	[{ state: 'denied' }, { permissionStatus: async () => 'denied' }, { permission: 'denied' }],
	[{ state: 'waiting', canDisconnect: true }, { hidesDenial: true }, { connected: true }],
])('reports %j', async (expected, health, stored) => {
	const app = await createTestApp({
		...IN_PARIS,
		health: { ...createLocalHealthSource(), ...health },
	});
	await app.db.write((sql) => updateSyncState(sql, { permission: 'unknown', ...stored }));
	expect(await readSyncStatus(app)).toMatchObject(expected);
});
