import { hasEnoughDays, MIN_DAYS } from './evidence';
import { countSides, followed } from './mornings';

/** What a factor lacks most, or null when it has enough days to be judged. */
function nextStepFor(factor, allMornings) {
	if (hasEnoughDays(factor)) return null;
	const logged = countSides(allMornings.map((morning) => followed(morning, factor.tag)));
	if (factor.daysWith < MIN_DAYS) return logged.daysWith >= MIN_DAYS ? 'measure' : 'log_with';
	if (logged.daysWithout >= MIN_DAYS) return 'measure';
	return factor.daysWith >= 3 * MIN_DAYS ? 'daily_habit' : 'log_without';
}

/**
 * How far each factor of a study is from being judged. It holds counts and no result.
 * `nextStep` is `log_with`, `log_without`, `measure` (the days are logged but the mornings after
 * them have no HRV), `daily_habit` (nearly every day has it), or null.
 */
export function trackProgress({ factors, allMornings }) {
	return factors.map((factor) => ({
		tag: factor.tag,
		daysWith: factor.daysWith,
		daysWithout: factor.daysWithout,
		nextStep: nextStepFor(factor, allMornings),
	}));
}

/** How much of the minimum a row has on its thinner side, from 0 to 1. */
export const shareCollected = ({ daysWith, daysWithout }) =>
	Math.min(daysWith, daysWithout, MIN_DAYS) / MIN_DAYS;
