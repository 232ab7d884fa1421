import fc from 'fast-check';
import { inverse, Matrix } from 'ml-matrix';
import { sum } from 'simple-statistics';
import { estimateImpacts, impactDetail, lifestyleInsights } from '..';
import { createWhitener, decayBetween, NOISE_MIXES } from '../noise';
import { makeDays, numbersIn, rowFor } from './make-days';

const TAGS = ['alcohol', 'stress', '__proto__', 'constructor'];
const between = (min, max) =>
	fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
const anyDays = fc
	.array(
		fc.record({
			hrvMs: fc.option(between(1, 300)),
			tags: fc.option(fc.subarray(TAGS)),
			sleepHours: fc.option(between(0, 16)),
			restingHrBpm: fc.option(between(20, 250)),
			recoveryScore: fc.option(between(0, 100)),
			intensities: fc
				.option(fc.integer({ min: 1, max: 3 }))
				.map((level) => new Map([['alcohol', level]])),
		}),
		{ maxLength: 60, size: 'max' }
	)
	.map((days) => makeDays(days.length, (i) => days[i]));

const holds = (check) => fc.assert(fc.property(anyDays, check), { numRuns: 40 });

function expectSameEffects(rows, expected) {
	expect(rows).toHaveLength(expected.length);
	for (const { tag, effect, high } of expected) {
		expect(rowFor(rows, tag).effect ?? 0).toBeCloseTo(effect ?? 0, 2);
		expect(rowFor(rows, tag).high ?? 0).toBeCloseTo(high ?? 0, 1);
	}
}

test('every number is finite, and every effect lies inside its interval', () => {
	holds((days) => {
		const rows = estimateImpacts(days);
		const details = rows.map(({ tag }) => impactDetail(days, tag));
		expect(numbersIn([rows, details]).every(Number.isFinite)).toBe(true);
		expect(JSON.stringify(lifestyleInsights(rows))).not.toMatch(/NaN|undefined|null|Infinity/);
		for (const row of rows) {
			const isJudged = row.daysWith >= 4 && row.daysWithout >= 4;
			expect(row.evidence !== 'collecting').toBe(isJudged);
			expect(row.low < row.effect && row.effect < row.high).toBe(isJudged);
			if (['early', 'consistent'].includes(row.evidence))
				expect(row.low * row.high).toBeGreaterThan(0);
		}
	});
});

test("a person's level of HRV changes no effect", () => {
	holds((days) => {
		const doubled = days.map((day) => ({ ...day, hrvMs: day.hrvMs && day.hrvMs * 2 }));
		expectSameEffects(estimateImpacts(doubled), estimateImpacts(days));
	});
});

test("a tag's name changes no effect", () => {
	const swap = (tag) => (TAGS.includes(tag) ? TAGS[TAGS.length - 1 - TAGS.indexOf(tag)] : tag);
	holds((days) => {
		const renamed = days.map((day) => ({ ...day, tags: day.tags && day.tags.map(swap) }));
		const rows = estimateImpacts(renamed).map((row) => ({ ...row, tag: swap(row.tag) }));
		expectSameEffects(rows, estimateImpacts(days));
	});
});

test('the filter agrees with inverting the whole covariance, across gaps', () => {
	const mornings = fc.uniqueArray(fc.tuple(fc.nat(60), between(-1, 1)), {
		minLength: 1,
		selector: ([day]) => day,
	});
	fc.assert(
		fc.property(mornings, fc.constantFrom(...NOISE_MIXES), (pairs, mix) => {
			const days = pairs.map(([day]) => day).sort((a, b) => a - b);
			const values = pairs.map(([, value]) => value);
			const covarianceAt = (gap) => mix.drift * 0.97 ** gap + mix.carry * 0.5 ** gap + (gap === 0);
			const covariance = days.map((a) => days.map((b) => covarianceAt(Math.abs(a - b))));
			const exact = Matrix.rowVector(values)
				.mmul(inverse(covariance))
				.mmul(Matrix.columnVector(values));
			const surprises = createWhitener(decayBetween(days), mix).whiten(values);
			expect(sum(surprises.map((surprise) => surprise ** 2))).toBeCloseTo(exact.get(0, 0), 9);
		})
	);
});
