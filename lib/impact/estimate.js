import { mean } from 'simple-statistics';
import { hasEnoughDays, judge, NOT_JUDGED } from './evidence';
import { SHORT_SLEEP } from './factors';
import { fitAdjusted, fitFactor, termOf } from './model';
import { prepareStudy } from './study';

/** The unadjusted means. A side with no mornings has none, and then there is no change. */
function compareMeans(mornings, sides) {
	const [meanWithMs, meanWithoutMs] = [true, false].map((side) => {
		const values = mornings.filter((_, i) => sides[i] === side).map(({ day }) => day.hrvMs);
		return values.length > 0 ? mean(values) : null;
	});
	const hasBoth = meanWithMs !== null && meanWithoutMs !== null;
	return {
		meanWithMs,
		meanWithoutMs,
		meanChange: hasBoth ? meanWithMs / meanWithoutMs - 1 : null,
		meanChangeMs: hasBoth ? meanWithMs - meanWithoutMs : null,
	};
}

/** The fit of each factor that has enough days. All habits share one; short sleep has its own. */
function fitFactors({ mornings, values, factors, habits }) {
	const fits = new Map();
	if (habits.length > 0) {
		const terms = habits.map(({ sides }) => termOf(sides));
		const others = factors.filter((factor) => !habits.includes(factor));
		fitAdjusted({ mornings, values, terms, others }).forEach((fit, i) => fits.set(habits[i], fit));
	}
	const sleep = factors.find((factor) => factor.tag === SHORT_SLEEP && hasEnoughDays(factor));
	if (sleep) fits.set(sleep, fitFactor({ mornings, values, factors, factor: sleep })[0]);
	return fits;
}

/** The table's rows for a prepared study: see `estimateImpacts`. */
export function estimateRows(study) {
	const fits = fitFactors(study);
	return study.factors.map((factor) => {
		const { tag, sides, daysWith, daysWithout } = factor;
		const inseparableFrom = study.twinsOf(factor);
		return {
			tag,
			daysWith,
			daysWithout,
			...compareMeans(study.mornings, sides),
			...(fits.has(factor) ? judge(fits.get(factor), study.comparisons, Math.expm1) : NOT_JUDGED),
			// How twins share their effect is set by the prior alone, so neither gets the blame.
			...(inseparableFrom.length > 0 && { evidence: 'unclear', isFinding: false }),
			inseparableFrom,
		};
	});
}

/**
 * How each tag goes with the next morning's HRV. Changes are fractions: -0.15 is 15% lower.
 * `meanChange` is the plain difference of means. `effect`, with its 95% interval from `low` to
 * `high`, allows for the other tags, weekends and drift, and is null while `evidence` is
 * `collecting`. Short sleep has a row when the days carry `sleepHours`.
 * @param {{ date: string, hrvMs: ?number, tags: ?string[], sleepHours?: ?number }[]} days
 *   in date order, from one measure and one source; `tags` is null on an unlogged day
 */
export const estimateImpacts = (days) => estimateRows(prepareStudy(days));
