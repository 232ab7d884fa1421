import { describeConnection } from '../connection-copy';

const FLOWING = { isAllowed: true, latest: { date: '2026-11-01' } };

test.each([
	['unavailable', FLOWING, 'Not available', []],
	['install', FLOWING, 'Not connected', ['install']],
	['off', FLOWING, 'Not connected', ['connect']],
	['denied', FLOWING, 'Not connected', ['settings', 'connect']],
	['waiting', FLOWING, 'Not connected', ['settings', 'sync']],
	['connected', FLOWING, 'Connected', ['sync']],
	['connected', { ...FLOWING, isAllowed: false }, 'Connected', ['sync', 'settings']],
	['connected', { ...FLOWING, latest: null }, 'Connected', ['sync', 'settings']],
])('%s with %j is "%s" and offers %j', (state, hrv, label, actions) => {
	const status = { state, storeName: 'Health Connect', metrics: { hrv } };
	expect(describeConnection(status)).toMatchObject({ label, actions });
});

test("a store that hides a refusal gets the Health app's steps", () => {
	const { steps } = describeConnection({ state: 'waiting', hidesDenial: true, metrics: {} });
	expect(steps[0]).toContain('Health app');
});
