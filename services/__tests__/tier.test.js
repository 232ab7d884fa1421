import { createTestApp, TODAY } from '@/test/app';
import { addReading, daysAgo, summaryOn } from '@/test/data';
import { deleteReading, editReading, readReading } from '../readings/stored-reading';
import { readAllowances, requireAllowance, requireRange, spendAllowance } from '../tier';

const FULL = { hrv_hr: 3, hr_only: 3, manual_sync: 1, auto_sync: 1 };
const REFUSED = { code: 'premium_required' };

async function spend(app, action, times = FULL[action]) {
	for (let count = 0; count < times; count += 1) {
		await requireAllowance(app, action);
		await app.db.write((sql) => spendAllowance(sql, app, action));
	}
}

test.each(Object.keys(FULL))('%s is counted apart, and refused once spent', async (action) => {
	const app = await createTestApp();
	await spend(app, action);
	expect(await readAllowances(app)).toEqual({ ...FULL, [action]: 0 });
	await expect(requireAllowance(app, action)).rejects.toMatchObject(REFUSED);
});

test('premium has no limit, and what it used counts if it ends that day', async () => {
	const app = await createTestApp({ premium: true });
	await spend(app, 'hr_only', 20);
	expect((await readAllowances(app)).hr_only).toBe(Infinity);
	await app.settings.update({ isPremium: false });
	expect(await readAllowances(app)).toEqual({ ...FULL, hr_only: 0 });
});

test.each(['America/Los_Angeles', 'Asia/Tokyo'])('counts reset at midnight in %s', async (zone) => {
	const app = await createTestApp({ zone });
	app.clock.set(app.clock.at(TODAY, '00:00'));
	await spend(app, 'hrv_hr');
	app.clock.set(app.clock.at(TODAY, '23:59'));
	expect((await readAllowances(app)).hrv_hr).toBe(0);
	app.clock.set(app.clock.at(daysAgo(-1), '00:00'));
	expect(await readAllowances(app)).toEqual(FULL);
});

test("a change of zone uses the device's day, and going back finds the old count", async () => {
	const app = await createTestApp({ now: `${TODAY}T20:00:00Z` });
	await spend(app, 'hrv_hr');
	app.clock.setZone('Asia/Tokyo');
	expect(await readAllowances(app)).toEqual(FULL);
	app.clock.setZone('America/New_York');
	expect((await readAllowances(app)).hrv_hr).toBe(0);
});

test('deleting a reading gives nothing back', async () => {
	const app = await createTestApp();
	await spend(app, 'hrv_hr');
	await deleteReading(app, await addReading(app, { rmssdMs: 50 }));
	expect((await readAllowances(app)).hrv_hr).toBe(0);
});

test('the free tier sees today and six days before, while the score uses older ones', async () => {
	const app = await createTestApp();
	const ids = [];
	for (const day of [7, 6, 1, 0])
		ids.push(await addReading(app, { date: daysAgo(day), rmssdMs: 50 }));
	const [old, edge] = ids;

	expect((await readReading(app, edge)).date).toBe(daysAgo(6));
	await expect(readReading(app, old)).rejects.toMatchObject(REFUSED);
	await expect(editReading(app, { id: old, labels: { note: 'x' } })).rejects.toMatchObject(REFUSED);
	await expect(deleteReading(app, old)).rejects.toMatchObject(REFUSED);
	expect(requireRange(app, 7)).toEqual({ from: daysAgo(6), to: TODAY });
	expect(() => requireRange(app, 8)).toThrow(/last 7 days/);
	expect((await summaryOn(app, TODAY)).recoveryScore).toBe(60);

	await app.settings.update({ isPremium: true });
	expect(await readReading(app, old)).toMatchObject({ date: daysAgo(7), note: '' });
});
