import { probit } from 'simple-statistics';

/** Mornings needed on each side, with and without, before a habit is judged. */
export const MIN_DAYS = 4;

const INTERVAL_MISS_RATE = 0.05;
// Half of the 5% that is promised, since no model of real HRV is exact.
const FALSE_CLAIM_RATE = 0.025;
// An insight is looked for every day, which gives chance many more tries than one look does.
const DAILY_LOOK_MARGIN = 0.6;

/** Student's two-sided critical value, by the Cornish-Fisher expansion around the normal one. */
function criticalValue(rate, freedom) {
	const z = probit(1 - rate / 2);
	return (
		z + (z ** 3 + z) / (4 * freedom) + (5 * z ** 5 + 16 * z ** 3 + 3 * z) / (96 * freedom ** 2)
	);
}

export const hasEnoughDays = ({ daysWith, daysWithout }) =>
	daysWith >= MIN_DAYS && daysWithout >= MIN_DAYS;

export const NOT_JUDGED = {
	effect: null,
	low: null,
	high: null,
	evidence: 'collecting',
	isFinding: false,
};

/**
 * An estimate with its 95% interval and its grade: `early` when the interval leaves out zero, and
 * `consistent` when it passes a stricter test shared among `comparisons`. `isFinding` marks those
 * strong enough to be announced. `toChange` turns the model's scale into the one shown.
 */
export function judge({ estimate, sd, freedom }, comparisons, toChange) {
	const strength = Math.abs(estimate) / sd;
	const alone = criticalValue(INTERVAL_MISS_RATE, freedom);
	const amongAll = criticalValue(FALSE_CLAIM_RATE / comparisons, freedom);
	const weakerGrade = strength >= alone ? 'early' : 'unclear';
	return {
		effect: toChange(estimate),
		low: toChange(estimate - alone * sd),
		high: toChange(estimate + alone * sd),
		evidence: strength >= amongAll ? 'consistent' : weakerGrade,
		isFinding: strength >= amongAll + DAILY_LOOK_MARGIN,
	};
}
