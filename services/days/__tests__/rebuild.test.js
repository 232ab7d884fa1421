import fc from 'fast-check';
import { removeContextEntry } from '@/db/context-entries';
import { HOUR_MS } from '@/lib/days';
import { deleteReading } from '@/services/readings/stored-reading';
import { createTestApp } from '@/test/app';
import {
	addEntries,
	addReading,
	addSamples,
	allReadings,
	allSummaries,
	daysAgo,
	expectSummariesFresh,
	sampleAt,
} from '@/test/data';
import { chooseHrvSource, refreshDays } from '../refresh-days';

const date = fc.oneof(fc.nat(4), fc.nat(20)).map(daysAgo);
const time = fc.constantFrom(
	'00:30',
	'04:00',
	'06:00',
	'07:00',
	'11:00',
	'12:30',
	'17:30',
	'23:00'
);
const value = fc.integer({ min: 15, max: 320 });
const origin = fc.constantFrom('watch', 'ring');
const externalId = fc.nat(40);
const type = fc.constantFrom('hrv_rmssd', 'hrv_sdnn', 'resting_hr', 'sleep_asleep');
const sample = fc.record({ type, date, time, value, origin, externalId, hours: fc.nat(12) });
const idOf = (one) => `${one.type} ${one.externalId}`;

const step = (name, input, run) =>
	input.map((drawn) => ({ name, drawn, run: (app) => run(app, drawn) }));

const steps = fc.oneof(
	step('save', fc.record({ date, time, rmssdMs: fc.option(value) }), addReading),
	step('sync', fc.array(sample, { maxLength: 25, size: 'max' }), (app, samples) =>
		addSamples(
			app,
			samples.map((one) =>
				sampleAt(app, one.type, one.date, one.time, one.value, {
					origin: one.origin,
					hours: one.hours,
					externalId: idOf(one),
				})
			)
		)
	),
	step('sync deletions', fc.array(sample, { maxLength: 30, size: 'max' }), (app, samples) =>
		addSamples(app, [], samples.map(idOf))
	),
	step('log', fc.record({ date, sleepHours: fc.option(fc.nat(16)) }), (app, entry) =>
		addEntries(app, [entry])
	),
	step('delete a log', date, (app, day) =>
		app.db.write(async (sql) => {
			await removeContextEntry(sql, day);
			await refreshDays(sql, [day]);
		})
	),
	step('delete a reading', fc.nat(), async (app, index) => {
		const readings = await allReadings(app);
		await deleteReading(app, readings[index % readings.length]?.id ?? 'none');
	}),
	step('follow', fc.option(origin), chooseHrvSource),
	step('travel', fc.constantFrom('Asia/Tokyo', 'America/Denver'), (app, zone) =>
		app.clock.setZone(zone)
	)
);

test('any sequence of changes leaves the summaries as a full rebuild makes them', async () => {
	await fc.assert(
		fc.asyncProperty(fc.array(steps, { maxLength: 30, size: 'max' }), async (sequence) => {
			const app = await createTestApp({ premium: true });
			for (const { run } of sequence) await run(app);
			await expectSummariesFresh(app);
			await app.db.close();
		}),
		{ numRuns: 60 }
	);
});

// Each slot is 20 hours after the last, so that neighbours of 19 hours or more form one stretch.
const slot = fc.nat(13);
const link = fc.record({
	slot,
	hours: fc.constantFrom(2, 19, 19, 20, 24, 24),
	offsetMinutes: fc.constantFrom(-720, 0, 0, 840),
});
const addLinks = (app, links, removedSlots = []) =>
	addSamples(
		app,
		links.map(({ slot: index, hours, offsetMinutes }) => {
			const night = sampleAt(app, 'sleep_asleep', daysAgo(14), '22:00', null, { offsetMinutes });
			const start = night.start + index * 20 * HOUR_MS;
			return { ...night, externalId: `link ${index}`, start, end: start + hours * HOUR_MS };
		}),
		removedSlots.map((index) => `link ${index}`)
	);

test('sleep records chained for days are summed as a full rebuild sums them', async () => {
	const change = fc.oneof(
		step('add', link, (app, one) => addLinks(app, [one])),
		step('remove', slot, (app, index) => addLinks(app, [], [index])),
		step('save', fc.record({ date, rmssdMs: value }), addReading)
	);
	const start = fc.uniqueArray(link, { selector: (one) => one.slot, minLength: 10 });
	await fc.assert(
		fc.asyncProperty(start, fc.array(change, { minLength: 4 }), async (links, changes) => {
			const app = await createTestApp({ premium: true });
			await addLinks(app, links);
			for (const { run } of changes) {
				await run(app);
				await expectSummariesFresh(app);
			}
			await app.db.close();
		}),
		{ numRuns: 30 }
	);
});

test('a sleep record left running for days is not counted, and hides no night under it', async () => {
	const app = await createTestApp();
	const runaway = sampleAt(app, 'sleep_asleep', daysAgo(8), '23:00', null, { hours: 150 });
	const night = sampleAt(app, 'sleep_asleep', daysAgo(3), '23:00', null, { hours: 7 });
	await addSamples(app, [runaway]);
	await addSamples(app, [night]);
	await expectSummariesFresh(app);
	expect(await allSummaries(app)).toMatchObject([{ date: daysAgo(2), sleepHours: 7 }]);
});
