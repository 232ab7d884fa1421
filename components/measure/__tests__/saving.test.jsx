import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { listContextEntries } from '@/db/context-entries';
import { readAllowances } from '@/services/tier';
import { allReadings } from '@/test/data';
import {
	AGAIN,
	finish,
	HEART_RATE,
	HRV,
	pass,
	press,
	saveAndRepeat,
	takeReading,
} from './measuring';

async function spendHrvReadings() {
	const app = await takeReading(HRV);
	await saveAndRepeat(2);
	await press('Save reading');
	act(() => router.push('/measure'));
	await pass(20);
	return app;
}

it('acceptance 2: after three HRV readings the paywall opens and no camera starts', async () => {
	const app = await spendHrvReadings();
	expect(screen.getByText('None left today')).toBeOnTheScreen();
	expect(screen.getByText('3 of 3 left today')).toBeOnTheScreen();

	await press(HRV);
	expect(screen).toHavePathname('/paywall');
	act(() => router.back());
	await finish();
	expect(screen.getByText('No readings left today')).toBeOnTheScreen();
	expect(app.camera.sessions.opened).toBe(3);
});

it('acceptance 4: a reading saved with caffeine shows in History and on the Dashboard', async () => {
	const app = await takeReading(HRV);
	await press('Caffeine');
	await press('Save reading');
	const [{ rmssdMs, tags }] = await allReadings(app);
	expect(tags).toEqual(['caffeine']);
	expect(Math.abs(rmssdMs - 20)).toBeLessThan(5);
	const values = [new RegExp(`${Math.round(rmssdMs)} ms`), /62 bpm/];

	act(() => router.back());
	await pass(20);
	for (const text of values) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
	act(() => router.navigate('/history'));
	await pass(20);
	for (const text of [...values, /Caffeine/])
		expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
});

it('goes on into the reading that was asked for after a purchase', async () => {
	const app = await spendHrvReadings();
	await press(HRV);
	await act(() => app.settings.update({ isPremium: true }));
	act(() => router.back());
	await pass(20);
	await finish();
	expect(screen.getByText('HRV (RMSSD)')).toBeOnTheScreen();
	expect(app.camera.sessions.opened).toBe(4);
});

it('keeps a reading that is under way when premium lapses', async () => {
	const app = await takeReading(HEART_RATE, { isPremium: true });
	await saveAndRepeat(3);
	app.camera.set({ speed: 1 });
	await press(AGAIN);
	await pass(10_000);
	await act(() => app.settings.update({ isPremium: false }));
	await pass(31_000);
	await finish();

	await press(AGAIN);
	await pass(20);
	expect(await allReadings(app)).toHaveLength(5);
	expect(screen).toHavePathname('/paywall');
	expect(app.camera.sessions.opened).toBe(5);
});

it('offers to add the tag of a saved reading to the context log', async () => {
	const app = await takeReading(HRV);
	await press('Caffeine');
	await press('Save reading');
	await pass(20);
	await press('Add to log');
	await pass(20);

	const log = await app.db.read((sql) => listContextEntries(sql, '2026-03-10', '2026-03-10'));
	expect(log).toMatchObject([{ activities: [{ tag: 'caffeine' }] }]);
	expect(screen.queryByText('Add to log')).toBeNull();
});

it('saves once on a double tap', async () => {
	const app = await takeReading(HEART_RATE);
	const button = screen.getByText('Save reading');
	fireEvent.press(button);
	fireEvent.press(button);
	await pass(20);

	const readings = await allReadings(app);
	expect(readings).toHaveLength(1);
	expect(screen).toHavePathnameWithParams(`/reading?id=${readings[0].id}`);
	expect((await readAllowances(app)).hr_only).toBe(2);
	// One for the end of the reading, one for the save.
	expect(app.haptics.success).toHaveBeenCalledTimes(2);
});

it('shows a failed write and keeps the unsaved reading on screen', async () => {
	const app = await takeReading(HRV);
	const run = (source) => app.db.read((sql) => sql.exec(source));
	await run(`CREATE TRIGGER refuse BEFORE INSERT ON measurements
		BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
	fireEvent.changeText(screen.getByLabelText('Note'), 'Slept badly');
	await press('Save reading');

	expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
	expect(screen.getByText('62 bpm')).toBeOnTheScreen();
	expect(await allReadings(app)).toEqual([]);

	await run('DROP TRIGGER refuse');
	await press('Save reading');
	expect(await allReadings(app)).toMatchObject([{ note: 'Slept badly' }]);
});

it('refuses a note that is too long, beside its field', async () => {
	const app = await takeReading(HRV);
	fireEvent.changeText(screen.getByLabelText('Note'), 'x'.repeat(501));
	await press('Save reading');
	expect(screen.getByText(/500 characters at most/)).toBeOnTheScreen();
	expect(await allReadings(app)).toEqual([]);
});

it('asks before closing an unsaved result, which has used its quota', async () => {
	const app = await takeReading(HRV);
	fireEvent.press(screen.getByLabelText('Close'));
	await press('Keep');
	expect(screen.getByText('62 bpm')).toBeOnTheScreen();

	fireEvent.press(screen.getByLabelText('Close'));
	await press('Discard');
	expect(screen).toHavePathname('/');
	expect(await allReadings(app)).toEqual([]);
	expect((await readAllowances(app)).hrv_hr).toBe(2);
});

it('compares a heart rate with the usual once there are five like it', async () => {
	const app = await takeReading(HEART_RATE, { isPremium: true });
	for (let count = 1; count <= 5; count += 1) {
		await press('Resting');
		expect(screen.getByText(new RegExp(`^${count} of the 5 readings`))).toBeOnTheScreen();
		if (count === 5) app.camera.set({ pulse: { heartRateBpm: 68, rmssdMs: 20 } });
		await pass(60_000);
		await saveAndRepeat(1);
	}
	await press('Resting');
	expect(screen.getByText(/^6 above your usual resting reading/)).toBeOnTheScreen();
	await press('Standing');
	expect(screen.getByText(/^1 of the 5 readings/)).toBeOnTheScreen();
});
