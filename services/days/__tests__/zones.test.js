import { shiftDay } from '@/lib/days';
import { createTestApp, TODAY } from '@/test/app';
import {
	addReading,
	addSamples,
	allReadings,
	allSummaries,
	daysAgo,
	expectSummariesFresh,
	sampleAt,
	summaryOn,
} from '@/test/data';

test.each([
	['America/Los_Angeles', '2026-03-08', 7],
	['America/Los_Angeles', '2026-11-01', 9],
	['Europe/Berlin', '2026-03-29', 7],
	['Europe/Berlin', '2026-10-25', 9],
	['Pacific/Auckland', '2026-09-27', 7],
	['Pacific/Auckland', '2026-04-05', 9],
	['Asia/Kathmandu', TODAY, 8],
	['Pacific/Kiritimati', TODAY, 8],
	['Pacific/Pago_Pago', TODAY, 8],
])(
	'in %s on %s the window follows the wall clock, and the night is %i h',
	async (zone, date, hours) => {
		const app = await createTestApp({ zone });
		for (const day of [-3, -2, -1, 0].map((days) => shiftDay(date, days))) {
			await addReading(app, { date: day, time: '03:59', rmssdMs: 99 });
			await addReading(app, { date: day, time: '04:00', rmssdMs: 50, sdnnMs: null });
		}
		await addSamples(app, [
			sampleAt(app, 'hrv_sdnn', date, '11:00', 70),
			sampleAt(app, 'sleep_asleep', shiftDay(date, -1), '23:00', null, {
				end: app.clock.at(date, '07:00'),
			}),
		]);
		expect(await summaryOn(app, date)).toMatchObject({
			morningRmssdMs: 50,
			morningSdnnMs: 70,
			sleepHours: hours,
			recoveryScore: 65,
		});
		expect(await allSummaries(app)).toHaveLength(4);
	}
);

test("a sample's own zone wins over the phone's", async () => {
	const app = await createTestApp();
	await addSamples(app, [
		sampleAt(app, 'hrv_sdnn', daysAgo(1), '21:00', 70, { offsetMinutes: 540 }),
	]);
	expect(await allSummaries(app)).toMatchObject([{ date: TODAY, morningHrvMs: 70 }]);
});

test('travel moves no past reading or night, even when the store sends them again', async () => {
	const app = await createTestApp({ zone: 'Asia/Tokyo' });
	const samples = [1, 2, 3].flatMap((day) => [
		sampleAt(app, 'hrv_rmssd', daysAgo(day), '06:00', 50 + day),
		sampleAt(app, 'resting_hr', daysAgo(day), '06:00', 55),
		sampleAt(app, 'sleep_asleep', daysAgo(day), '22:00', null, { hours: 7 }),
	]);
	await addSamples(app, samples);
	await addReading(app, { rmssdMs: 52 });
	const contents = async () => [await allReadings(app), await allSummaries(app)];
	const before = await contents();

	app.clock.setZone('America/Los_Angeles');
	await addSamples(app, samples);
	await expectSummariesFresh(app);
	expect(await contents()).toEqual(before);
	expect((await summaryOn(app, TODAY)).recoveryScore).toBe(65);
});
