import { createRandom } from '@/lib/random';
import { estimateImpacts, impactDetail } from '..';
import { simulateDays } from '../simulate';
import { fourBadDays, makeDays, rowFor } from './make-days';

/** 200 days with alcohol on about one in four. `describe` gets the last three days' intensities. */
function drinker(describe) {
	const { uniform, gaussian } = createRandom(4);
	const levels = Array.from({ length: 200 }, () =>
		uniform() < 0.25 ? Math.ceil(uniform(0, 3)) : 0
	);
	return makeDays(200, (i) => {
		const { change = 0, ...rest } = describe([1, 2, 3].map((back) => levels[i - back] ?? 0));
		return {
			hrvMs: 50 * (1 + change) * Math.exp(0.03 * gaussian()),
			tags: levels[i] ? ['alcohol'] : [],
			intensities: new Map(levels[i] ? [['alcohol', levels[i]]] : []),
			...rest,
		};
	});
}

const near = (value) => expect.closeTo(value, 1);
const effectsOf = (lines) => lines.map((line) => line.effect);

test('an unknown tag has no detail', () => {
	expect(impactDetail(fourBadDays(), 'constructor')).toBeNull();
});

test('the dots are the mornings that the row counts', () => {
	const days = fourBadDays();
	days[0].tags = null;
	const { dots } = impactDetail(days, 'alcohol');
	expect(dots.filter((dot) => dot.isAfter).map((dot) => dot.hrvMs)).toEqual([40, 40, 40, 40]);
	expect(dots.filter((dot) => !dot.isAfter)).toHaveLength(22);
});

test('a stronger dose shows a larger effect', () => {
	const { intensities } = impactDetail(
		drinker(([level]) => ({ change: -0.12 * level })),
		'alcohol'
	);
	expect(effectsOf(intensities)).toEqual([near(-0.12), near(-0.24), near(-0.36)]);
});

test('a tag without intensities has no such breakdown', () => {
	expect(impactDetail(fourBadDays(), 'alcohol').intensities).toEqual([]);
});

test("an effect is followed for three mornings, and the first is the table's", () => {
	const days = drinker(([first, second]) => ({
		change: (first ? 0.7 : 1) * (second ? 0.88 : 1) - 1,
	}));
	const { duration } = impactDetail(days, 'alcohol');
	expect(effectsOf(duration)).toEqual([estimateImpacts(days)[0].effect, near(-0.12), near(0)]);
	expect(duration.map((line) => line.evidence)).toEqual(['consistent', 'consistent', 'unclear']);
});

test('other outcomes are in their own units, and a missing one is not judged', () => {
	const days = drinker(([level]) => ({
		restingHrBpm: level ? 60 : 55,
		sleepHours: level ? 6.5 : 7.5,
	}));
	expect(impactDetail(days, 'alcohol').outcomes).toMatchObject([
		{ outcome: 'restingHrBpm', effect: near(5), evidence: 'consistent' },
		{ outcome: 'sleepHours', effect: near(-1), evidence: 'consistent' },
		{ outcome: 'recoveryScore', effect: null, evidence: 'collecting' },
	]);
});

test('companions are habits that come with the tag more than they do otherwise', () => {
	const { companions } = impactDetail(simulateDays({ seed: 1, dayCount: 365 }), 'alcohol');
	expect(companions.map(({ tag }) => tag)).toEqual(['late_meal']);
	expect(companions[0].share).toBeGreaterThan(companions[0].shareOtherwise + 0.3);
});

test('two tags that always come together get one joint effect', () => {
	expect(impactDetail(fourBadDays(['alcohol', 'late_meal']), 'late_meal')).toMatchObject({
		together: { effect: near(-0.2), evidence: 'consistent' },
		duration: [],
		outcomes: [],
	});
});

test('short sleep is not measured against sleep', () => {
	const days = simulateDays({ seed: 1, dayCount: 200 });
	const detail = impactDetail(days, 'short_sleep');
	expect(detail.row).toMatchObject(rowFor(estimateImpacts(days), 'short_sleep'));
	expect(detail.outcomes.map(({ outcome }) => outcome)).toEqual(['restingHrBpm', 'recoveryScore']);
});
