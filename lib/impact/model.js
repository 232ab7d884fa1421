import { SHORT_SLEEP } from './factors';
import { countSides, followed } from './mornings';
import { regress } from './regression';

const HABIT_PRIOR_SD = 0.2;
const WEEKEND_PRIOR_SD = 0.08;
// A tag seen once explains only its own morning, and clipping already limits that morning's pull.
const MIN_DAYS_TO_ADJUST = 2;

// Day 0, 1 January 1970, was a Thursday.
const isWeekend = ({ number }) => number % 7 === 2 || number % 7 === 3;

/** A term of the regression that is 1 where `sides` is true, and 0 where it is false or null. */
export const termOf = (sides, priorSd = HABIT_PRIOR_SD) => ({
	column: sides.map((side) => (side ? 1 : 0)),
	priorSd,
});

/** A term for the mornings whose side is unknown, so that they do not count as "without". */
export const unknownTermOf = (sides) => termOf(sides.map((side) => side === null));

/** A steady rise from the first morning to the last, such as getting fitter gives. */
function trendTermOf(numbers) {
	const span = numbers[numbers.length - 1] - numbers[0] + 1;
	return { column: numbers.map((number) => (number - numbers[0]) / span), priorSd: HABIT_PRIOR_SD };
}

/** Each factor with the side that each morning falls on, and the counts of both sides. */
export function tabulate(mornings, tags) {
	return tags.map((tag) => {
		const sides = mornings.map((morning) => followed(morning, tag));
		return { tag, sides, ...countSides(sides) };
	});
}

/**
 * Fits `terms` to `values`, adjusted for a steady trend, weekends, unlogged days and the factors in `others`.
 * Short sleep is never adjusted for: it comes after the day's habits, so holding it fixed would
 * hide the effect of those that shorten the night.
 */
export function fitAdjusted({ mornings, values, terms, others }) {
	const numbers = mornings.map(({ number }) => number);
	const adjustments = [
		trendTermOf(numbers),
		...others
			.filter(({ tag, daysWith }) => tag !== SHORT_SLEEP && daysWith >= MIN_DAYS_TO_ADJUST)
			.map(({ sides }) => termOf(sides)),
		termOf(mornings.map(isWeekend), WEEKEND_PRIOR_SD),
		termOf(mornings.map(({ tags }) => tags === null)),
	];
	return regress(numbers, values, [...terms, ...adjustments]).slice(0, terms.length);
}

/** Like `fitAdjusted`, for one factor's `terms`. Short sleep also gets a term for unknown nights. */
export function fitFactor({ factor, factors, terms = [termOf(factor.sides)], ...data }) {
	return fitAdjusted({
		...data,
		terms: factor.tag === SHORT_SLEEP ? [...terms, unknownTermOf(factor.sides)] : terms,
		others: factors.filter(({ tag }) => tag !== factor.tag),
	});
}
