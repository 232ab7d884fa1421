import { hasEnoughDays, MIN_DAYS } from './evidence';
import { listFactors, SHORT_SLEEP } from './factors';
import { tabulate } from './model';
import { hasHrv, pairMornings } from './mornings';

/** Two habits cannot be told apart until one has come without the other on enough days. */
function areInseparable(a, b) {
	if (Math.abs(a.daysWith - b.daysWith) >= MIN_DAYS) return false;
	const together = a.sides.filter((side, i) => side && b.sides[i]).length;
	return together >= MIN_DAYS && a.daysWith + b.daysWith - 2 * together < MIN_DAYS;
}

/** What every part of the analysis starts from: the measured mornings, and the factors on them. */
export function prepareStudy(days) {
	const { mornings: allMornings, logsEventsOnly } = pairMornings(days);
	const mornings = allMornings.filter(hasHrv);
	const factors = tabulate(mornings, listFactors(days));
	const judged = factors.filter(hasEnoughDays);
	const habits = judged.filter(({ tag }) => tag !== SHORT_SLEEP);

	return {
		allMornings,
		mornings,
		values: mornings.map(({ day }) => Math.log(day.hrvMs)),
		factors,
		habits,
		comparisons: judged.length,
		logsEventsOnly,
		/** The tags of the habits that `factor` cannot be told apart from. */
		twinsOf: (factor) =>
			habits.includes(factor)
				? habits
						.filter((other) => other !== factor && areInseparable(factor, other))
						.map(({ tag }) => tag)
				: [],
	};
}
