import { hasEnoughDays, judge, MIN_DAYS, NOT_JUDGED } from './evidence';
import { SHORT_SLEEP } from './factors';
import { fitAdjusted, fitFactor, tabulate, termOf, unknownTermOf } from './model';
import { countSides, followed } from './mornings';
import { rowsWithProgress } from './overview';
import { prepareStudy } from './study';

const INTENSITIES = [1, 2, 3];
const LATER_MORNINGS = [2, 3];
const MAX_COMPANIONS = 3;
const MIN_COMPANION_SHARE = 0.4;
const MIN_COMPANION_EXCESS = 0.2;

// Dividing by `span` puts each outcome on the scale of ln(HRV), for which the priors are set.
const OUTCOMES = [
	{ outcome: 'restingHrBpm', span: 20 },
	{ outcome: 'sleepHours', span: 5 },
	{ outcome: 'recoveryScore', span: 100 },
];

/** One line of a breakdown. Three stand in each, so the test allows for three times the tries. */
function breakdownLine(study, counts, fit, toChange = Math.expm1) {
	const result = hasEnoughDays(counts) ? judge(fit, 3 * study.comparisons, toChange) : NOT_JUDGED;
	return { ...counts, ...result };
}

/** Habits that come with the factor often, and clearly more often than on other days. */
function findCompanions({ factors }, factor) {
	const shareOn = (side, other) => {
		const { daysWith, daysWithout } = countSides(
			other.sides.filter((_, i) => factor.sides[i] === side)
		);
		return { days: daysWith, share: daysWith / Math.max(1, daysWith + daysWithout) };
	};
	return factors
		.filter((other) => other !== factor)
		.map((other) => {
			const { days, share } = shareOn(true, other);
			return {
				tag: other.tag,
				daysTogether: days,
				share,
				shareOtherwise: shareOn(false, other).share,
			};
		})
		.filter(
			({ daysTogether, share, shareOtherwise }) =>
				daysTogether >= MIN_DAYS - 1 &&
				share >= MIN_COMPANION_SHARE &&
				share - shareOtherwise >= MIN_COMPANION_EXCESS
		)
		.sort((a, b) => b.share - a.share)
		.slice(0, MAX_COMPANIONS);
}

/** The effect at each intensity. Empty when the tag was never given one. */
function splitByIntensity(study, factor) {
	const levels = study.mornings.map(({ intensities }) => intensities?.get(factor.tag) ?? null);
	if (levels.every((level) => level === null)) return [];
	const groups = [...INTENSITIES, null].map((intensity) =>
		factor.sides.map((side, i) => side && levels[i] === intensity)
	);
	const fits = fitFactor({ ...study, factor, terms: groups.map((sides) => termOf(sides)) });
	return INTENSITIES.map((intensity, i) => {
		const counts = { daysWith: countSides(groups[i]).daysWith, daysWithout: factor.daysWithout };
		return { intensity, ...breakdownLine(study, counts, fits[i]) };
	});
}

/** The second and third mornings after, with the companions' own later mornings allowed for. */
function followLaterMornings(study, factor, companions) {
	const morningOn = new Map(study.allMornings.map((morning) => [morning.number, morning]));
	const delayedSides = (tag) =>
		LATER_MORNINGS.map((morningsAfter) =>
			study.mornings.map(({ number }) => {
				const first = morningOn.get(number - morningsAfter + 1);
				return first ? followed(first, tag) : null;
			})
		);
	const own = delayedSides(factor.tag);
	const others = companions
		.filter(({ tag }) => tag !== SHORT_SLEEP)
		.flatMap(({ tag }) => delayedSides(tag));
	const terms = [...own, factor.sides, ...others].map((sides) => termOf(sides));
	const fits = fitFactor({ ...study, factor, terms: [...terms, ...own.map(unknownTermOf)] });
	return LATER_MORNINGS.map((morningsAfter, i) => ({
		morningsAfter,
		...breakdownLine(study, countSides(own[i]), fits[i]),
	}));
}

/** The same comparison for another daily figure, in that figure's own unit. */
function compareOutcome(study, tag, { outcome, span }) {
	const mornings = study.allMornings.filter(({ day }) => Number.isFinite(day[outcome]));
	const factors = tabulate(
		mornings,
		study.factors.map((factor) => factor.tag)
	);
	const factor = factors.find((candidate) => candidate.tag === tag);
	const counts = countSides(factor.sides);
	const values = mornings.map(({ day }) => day[outcome] / span);
	const [fit] = hasEnoughDays(counts) ? fitFactor({ mornings, values, factors, factor }) : [];
	return { outcome, ...breakdownLine(study, counts, fit, (estimate) => estimate * span) };
}

/** The effect of the factor and the habits that cannot be told from it, taken as one. */
function estimateTogether(study, factor, twins) {
	const others = study.factors.filter(({ tag }) => tag !== factor.tag && !twins.includes(tag));
	const [fit] = fitAdjusted({ ...study, terms: [termOf(factor.sides)], others });
	return judge(fit, study.comparisons, Math.expm1);
}

/**
 * Everything about one tag, or null when `days` never mention it. `row` is its row of the table,
 * which is also the first of `duration`. The breakdowns are empty until the tag can be judged by
 * itself; for one that cannot be told from another, `together` is their joint effect.
 */
export function impactDetail(days, tag) {
	const study = prepareStudy(days);
	const factor = study.factors.find((candidate) => candidate.tag === tag);
	if (!factor) return null;

	const row = rowsWithProgress(study).find((candidate) => candidate.tag === tag);
	const companions = findCompanions(study, factor);
	const detail = {
		row,
		companions,
		logsEventsOnly: study.logsEventsOnly,
		dots: study.mornings
			.map(({ day }, i) => ({ date: day.date, hrvMs: day.hrvMs, isAfter: factor.sides[i] }))
			.filter(({ isAfter }) => isAfter !== null),
		together: null,
		intensities: [],
		duration: [],
		outcomes: [],
	};
	if (!hasEnoughDays(factor)) return detail;
	if (row.inseparableFrom.length > 0) {
		return { ...detail, together: estimateTogether(study, factor, row.inseparableFrom) };
	}
	return {
		...detail,
		intensities: splitByIntensity(study, factor),
		duration: [{ morningsAfter: 1, ...row }, ...followLaterMornings(study, factor, companions)],
		outcomes: OUTCOMES.filter(({ outcome }) => tag !== SHORT_SLEEP || outcome !== 'sleepHours').map(
			(outcome) => compareOutcome(study, tag, outcome)
		),
	};
}
