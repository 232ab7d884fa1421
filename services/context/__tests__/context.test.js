import { createTestApp, TODAY } from '@/test/app';
import {
	addEntries,
	addReading,
	addSamples,
	daysAgo,
	expectSummariesFresh,
	sampleAt,
	summaryOn,
} from '@/test/data';
import { addActivities } from '../add-activities';
import { readLogGaps, saveCheckIn } from '../check-in';
import { deleteContextEntry, readLogDay, saveContextEntry } from '../entries';
import { readCustomTags } from '../tags';
import { readUnloggedTags } from '../unlogged-tags';

const entryOn = async (app, date) => (await readLogDay(app, date)).entry;
const doing = (...tags) => tags.map((tag) => ({ tag, intensity: null }));

test('synced sleep counts until it is typed over, and again after a delete', async () => {
	const app = await createTestApp();
	await addSamples(app, [sampleAt(app, 'sleep_asleep', daysAgo(1), '23:00', null, { hours: 8 })]);
	await saveContextEntry(app, { date: TODAY, sleepQuality: 4 });
	const { id } = await entryOn(app, TODAY);
	await addActivities(app, { date: TODAY, tags: ['stress'] });
	expect(await entryOn(app, TODAY)).toMatchObject({
		sleepHours: null,
		syncedSleepHours: 8,
		sleepQuality: 4,
	});

	await saveContextEntry(app, { date: TODAY, sleepHours: 0 });
	expect(await entryOn(app, TODAY)).toMatchObject({ id, sleepHours: 0 });
	expect(await summaryOn(app, TODAY)).toMatchObject({ sleepHours: 0, sleepSource: 'manual' });

	await deleteContextEntry(app, TODAY);
	expect((await entryOn(app, TODAY)).id).toBeNull();
	expect(await summaryOn(app, TODAY)).toMatchObject({ sleepHours: 8, sleepSource: 'health' });
	await expectSummariesFresh(app);
});

test('future days, hidden days and blank entries are refused', async () => {
	const app = await createTestApp();
	const save = (date, note = 'x') => saveContextEntry(app, { date, note });
	await expect(save(daysAgo(-1))).rejects.toThrow(/future/);
	await expect(save(TODAY, ' ')).rejects.toThrow(/Nothing to report/);
	await expect(readLogDay(app, 'soon')).rejects.toThrow(/not a date/);
	for (const call of [
		save,
		(date) => readLogDay(app, date),
		(date) => deleteContextEntry(app, date),
	]) {
		await expect(call(daysAgo(7))).rejects.toMatchObject({ code: 'premium_required' });
	}
	await save(daysAgo(6));
	expect((await readLogDay(app, TODAY)).entryDates).toEqual([daysAgo(6)]);
});

test('premium logs any past day', async () => {
	const app = await createTestApp({ premium: true });
	await saveContextEntry(app, { date: daysAgo(400), nothingToReport: true });
	expect((await entryOn(app, daysAgo(400))).nothingToReport).toBe(true);
});

test('a tag keeps its first spelling, and goes with its last entry', async () => {
	const app = await createTestApp();
	await saveContextEntry(app, { date: daysAgo(1), activities: doing("Sauna's", "SAUNA'S") });
	await saveContextEntry(app, {
		date: TODAY,
		activities: doing("sauna's", 'LATE meal'),
		nothingToReport: true,
	});
	expect(await entryOn(app, TODAY)).toMatchObject({
		activities: doing("Sauna's", 'late_meal'),
		nothingToReport: false,
	});

	await deleteContextEntry(app, TODAY);
	expect(await readCustomTags(app)).toEqual(["Sauna's"]);
	await deleteContextEntry(app, daysAgo(1));
	expect(await readCustomTags(app)).toEqual([]);
});

test('a check-in keeps the rest of both entries, and is all or nothing', async () => {
	const app = await createTestApp();
	await addReading(app, { rmssdMs: 50 });
	await addEntries(app, [
		{ date: daysAgo(1), sleepHours: 6, sleepQuality: 2, note: 'Late' },
		{ date: TODAY, tags: ['caffeine'], note: 'Early' },
	]);
	const both = () => Promise.all([entryOn(app, daysAgo(1)), entryOn(app, TODAY)]);
	const before = await both();
	const answers = { date: TODAY, sleepHours: 7.5, sleepQuality: 4, activities: doing('Sauna') };

	for (let skip = 0; skip < 6; skip += 1) {
		app.faults.failWrite({ skip });
		await expect(saveCheckIn(app, answers)).rejects.toThrow();
		expect(await both()).toEqual(before);
		expect(await readCustomTags(app)).toEqual([]);
	}

	await saveCheckIn(app, answers);
	expect(await both()).toEqual([
		{ ...before[0], activities: doing('Sauna') },
		{ ...before[1], sleepHours: 7.5, sleepQuality: 4 },
	]);
	expect((await summaryOn(app, TODAY)).sleepHours).toBe(7.5);
});

test('an unanswered half of a check-in makes no entry', async () => {
	const app = await createTestApp();
	await expect(saveCheckIn(app, { date: TODAY })).rejects.toThrow(/Add your sleep/);
	await saveCheckIn(app, { date: TODAY, sleepHours: 7 });
	expect((await readLogDay(app, TODAY)).entryDates).toEqual([TODAY]);
});

test('missed days start at the first entry, and sleep alone leaves a day missed', async () => {
	const app = await createTestApp();
	expect(await readLogGaps(app)).toEqual({
		needsSleep: true,
		needsYesterday: true,
		missedDays: [],
	});
	await addEntries(app, [
		{ date: daysAgo(4), sleepHours: 7 },
		{ date: daysAgo(3), tags: ['travel'] },
	]);
	await saveCheckIn(app, { date: TODAY, sleepQuality: 3, nothingToReport: true });
	expect(await readLogGaps(app)).toEqual({
		needsSleep: false,
		needsYesterday: false,
		missedDays: [daysAgo(2), daysAgo(4)],
	});
});

test("a reading's tag that the log holds in another spelling is not offered again", async () => {
	const app = await createTestApp();
	await saveContextEntry(app, { date: TODAY, activities: doing('sauna') });
	const tags = ['Sauna', 'caffeine'];
	expect(await readUnloggedTags(app, { date: TODAY, tags })).toEqual(['caffeine']);
});

test('an entry that a flight west has left in the future can be edited and deleted', async () => {
	const app = await createTestApp({ zone: 'Pacific/Auckland' });
	await saveContextEntry(app, { date: TODAY, note: 'Packing' });
	app.clock.setZone('Pacific/Honolulu');

	await saveContextEntry(app, { date: TODAY, note: 'Landed' });
	expect((await entryOn(app, TODAY)).note).toBe('Landed');
	await deleteContextEntry(app, TODAY);
	await expect(entryOn(app, TODAY)).rejects.toThrow(/future/);
});
