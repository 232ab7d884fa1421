import { estimateImpacts, impactOverview, progressOverview } from '..';
import { simulateDays } from '../simulate';
import { fourBadDays, makeDays, numbersIn, rowFor } from './make-days';

describe('the plain figure', () => {
	test('four alcohol days, each followed by HRV 20% lower', () => {
		const [row] = estimateImpacts(fourBadDays());
		expect(row).toMatchObject({
			tag: 'alcohol',
			daysWith: 4,
			daysWithout: 23,
			meanChangeMs: -10,
			evidence: 'consistent',
		});
		expect(row.meanChange).toBeCloseTo(-0.2, 12);
		expect(row.effect).toBeCloseTo(-0.2, 2);
	});

	test('a tag is set against the next morning, and not across a missing date', () => {
		const days = makeDays(5, (i) => ({ hrvMs: 10 * (i + 1), tags: i % 2 ? ['travel'] : [] }));
		expect(estimateImpacts(days)[0]).toMatchObject({ meanWithMs: 40, meanWithoutMs: 30 });
		days.splice(2, 1);
		expect(estimateImpacts(days)[0]).toMatchObject({ meanWithMs: 50, meanWithoutMs: 20 });
	});

	test('three days are not judged', () => {
		const [row] = estimateImpacts(fourBadDays().slice(0, 20));
		expect(row).toMatchObject({ daysWith: 3, evidence: 'collecting', effect: null, low: null });
	});
});

describe('unlogged days', () => {
	test('are unknown for someone who has once had nothing to report', () => {
		const days = fourBadDays(['alcohol'], null);
		days[0].tags = [];
		expect(impactOverview(days)).toMatchObject({
			logsEventsOnly: false,
			rows: [{ daysWithout: 1, evidence: 'collecting' }],
		});
	});

	test('count as without for someone who logs only events', () => {
		expect(impactOverview(fourBadDays(['alcohol'], null))).toMatchObject({
			logsEventsOnly: true,
			rows: [{ daysWith: 4, daysWithout: 23, meanChangeMs: -10 }],
		});
	});

	test('are unknown once half the days are logged', () => {
		const days = makeDays(20, (i) => ({ tags: i % 2 ? null : ['workout'] }));
		expect(impactOverview(days)).toMatchObject({
			logsEventsOnly: false,
			rows: [{ daysWithout: 0 }],
		});
	});

	test.each([
		['before logging began', (i) => i >= 170],
		['after logging stopped', (i) => i < 30],
	])('the months %s are not days without', (_, isLogged) => {
		const days = makeDays(200, (i) => ({ tags: isLogged(i) ? ['caffeine'] : null }));
		expect(impactOverview(days).rows).toMatchObject([{ daysWithout: 0, nextStep: 'daily_habit' }]);
	});
});

describe('the adjusted effect', () => {
	const year = (options) =>
		estimateImpacts(simulateDays({ seed: 1, dayCount: 365, noiseSd: 0.1, ...options }));

	test('clears the late meals that come with alcohol', () => {
		const rows = year({ effects: { alcohol: -0.3 } });
		expect(rowFor(rows, 'alcohol').effect).toBeCloseTo(-0.3, 1);
		expect(rowFor(rows, 'late_meal').meanChange).toBeLessThan(-0.1);
		expect(rowFor(rows, 'late_meal').evidence).toBe('unclear');
	});

	test('finds a helpful habit', () => {
		const row = rowFor(year({ effects: { meditation: 0.15 } }), 'meditation');
		expect(row.evidence).toBe('consistent');
		expect(row.low).toBeGreaterThan(0.05);
	});

	test('keeps the effect of a habit that acts only by shortening sleep', () => {
		const rows = year({ effects: { short_sleep: -0.2 }, alcoholCostsHours: 2 });
		expect(rowFor(rows, 'short_sleep').effect).toBeCloseTo(-0.2, 1);
		expect(rowFor(rows, 'alcohol').evidence).toBe('consistent');
		expect(rowFor(rows, 'alcohol').effect).toBeLessThan(-0.1);
	});

	test('does not blame short sleep for the alcohol behind it', () => {
		const row = rowFor(year({ effects: { alcohol: -0.25 }, alcoholCostsHours: 2 }), 'short_sleep');
		expect(row.meanChange).toBeLessThan(-0.1);
		expect(row.evidence).not.toBe('consistent');
	});

	test('does not credit a new habit with a slow rise', () => {
		const days = simulateDays({ seed: 2, dayCount: 120, noiseSd: 0.1 }).map((day, i) => ({
			date: day.date,
			hrvMs: day.hrvMs && day.hrvMs * Math.exp(0.005 * i),
			tags: i >= 60 ? ['sauna'] : [],
		}));
		const [row] = estimateImpacts(days);
		expect(row.meanChange).toBeGreaterThan(0.2);
		expect(row.evidence).not.toBe('consistent');
	});

	test('is not swayed by one freak morning', () => {
		const days = makeDays(60, (i) => ({
			hrvMs: i === 11 ? 5 : 50 + (i % 3),
			tags: i % 5 ? [] : ['travel'],
		}));
		const [row] = estimateImpacts(days);
		expect(row.evidence).not.toBe('consistent');
		expect(Math.abs(row.effect)).toBeLessThan(0.05);
	});

	test('makes few claims about people whose habits do nothing', () => {
		const tables = Array.from({ length: 100 }, (_, seed) =>
			estimateImpacts(simulateDays({ seed, dayCount: 60 }))
		);
		const misled = tables.filter((rows) => rows.some((row) => row.evidence === 'consistent'));
		expect(misled.length).toBeLessThanOrEqual(5);
	});
});

describe('awkward data', () => {
	test.each([[[]], [makeDays(1)], [makeDays(30)], [makeDays(30, () => ({ tags: null }))]])(
		'no tags give no rows (%#)',
		(days) => expect(estimateImpacts(days)).toEqual([])
	);

	test('constant HRV gives no effect and an open interval', () => {
		const [row] = estimateImpacts(makeDays(40, (i) => ({ tags: i % 3 ? [] : ['stress'] })));
		expect(row).toMatchObject({ meanChange: 0, effect: 0, evidence: 'unclear' });
		expect(row.low).toBeLessThan(0);
	});

	test('two identical tags name each other, and neither is blamed', () => {
		expect(estimateImpacts(fourBadDays(['alcohol', 'late_meal']))).toMatchObject([
			{ evidence: 'unclear', isFinding: false, inseparableFrom: ['late_meal'] },
			{ evidence: 'unclear', isFinding: false, inseparableFrom: ['alcohol'] },
		]);
	});

	test('30 tags on 30 days stay finite', () => {
		const extraTags = Array.from({ length: 30 }, (_, i) => `habit ${i}`);
		const rows = estimateImpacts(simulateDays({ seed: 3, dayCount: 30, extraTags }));
		expect(rows.length).toBeGreaterThanOrEqual(30);
		expect(numbersIn(rows).every(Number.isFinite)).toBe(true);
	});

	test.each(['__proto__', 'constructor', 'Sauna 🔥'])('%s is a tag like any other', (tag) => {
		expect(estimateImpacts(fourBadDays([tag]))).toEqual([
			{ ...estimateImpacts(fourBadDays())[0], tag },
		]);
	});

	test.each([0, -5, NaN, undefined])('an HRV of %s is a missing morning', (hrvMs) => {
		const days = fourBadDays();
		days[1].hrvMs = hrvMs;
		expect(estimateImpacts(days)[0]).toMatchObject({ daysWithout: 22, meanChangeMs: -10 });
	});
});

describe('progress', () => {
	test.each([
		['log_with', 10, (i) => ({ tags: i < 2 ? ['stress'] : [] })],
		['log_without', 8, (i) => ({ tags: i < 5 ? ['stress'] : [] })],
		['measure', 12, (i) => ({ hrvMs: null, tags: i < 5 ? ['stress'] : [] })],
		['daily_habit', 30, (i) => ({ tags: i > 0 ? ['stress'] : [] })],
		[null, 12, (i) => ({ tags: i < 5 ? ['stress'] : [] })],
	])('the next step can be %s', (nextStep, count, describe) => {
		expect(progressOverview(makeDays(count, describe)).rows[0].nextStep).toBe(nextStep);
	});

	test('holds counts and no result', () => {
		expect(progressOverview(fourBadDays()).rows).toEqual([
			{ tag: 'alcohol', daysWith: 4, daysWithout: 23, nextStep: null },
		]);
	});
});
