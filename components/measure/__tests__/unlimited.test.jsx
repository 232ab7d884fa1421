// The count itself is the tier's business: services/readings/__tests__/unlimited.test.js takes 200.
import { AppState } from 'react-native';
import { allReadings } from '@/test/data';
import { HEART_RATE, pass, press, saveAndRepeat, takeReading } from './measuring';

const READINGS = 12;
/** Past the toast and the time for which an unused read stays cached. */
const QUIET_MS = 61_000;

it('holds exactly the same after each premium reading in a row as after the first', async () => {
	const app = await takeReading(HEART_RATE, { isPremium: true });
	const held = () => ({
		listeners: AppState.addEventListener.mock.results.filter(
			({ value }) => value.remove.mock.calls.length === 0
		).length,
		sessions: app.camera.sessions.open,
		screenLocks: app.awake.size,
	});
	async function standingTimers() {
		await pass(QUIET_MS);
		await pass(QUIET_MS);
		return jest.getTimerCount();
	}
	const atFirst = { ...held(), sessions: 0, screenLocks: 0 };
	const timersAtFirst = await standingTimers();

	for (let taken = 1; taken < READINGS; taken += 1) {
		await saveAndRepeat(1);
		expect(held()).toEqual(atFirst);
	}
	expect(await standingTimers()).toBe(timersAtFirst);
	await press('Save reading');

	expect(await allReadings(app)).toHaveLength(READINGS);
	expect(app.camera.sessions).toMatchObject({ opened: READINGS, open: 0 });
	expect(app.awake.size).toBe(0);
});
