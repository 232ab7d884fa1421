import { dayRange, shiftDay, weekdayOf } from '@/lib/days';
import { createRandom } from '@/lib/random';

/** Today's habits. Some run on from yesterday, drinks gather at weekends, and late meals follow. */
function drawHabits(uniform, yesterday, weekday, extraTags) {
	const had = (tag) => yesterday.includes(tag);
	const drinks = uniform() < (weekday >= 5 ? 0.5 : 0.1);
	const chances = [
		['alcohol', drinks ? 1 : 0],
		['late_meal', drinks ? 0.6 : 0.1],
		['caffeine', 0.55],
		['workout', had('workout') ? 0.3 : 0.5],
		['stress', had('stress') ? 0.5 : 0.1],
		['meditation', had('meditation') ? 0.7 : 0.1],
		['travel', had('travel') ? 0.75 : 0.025],
		['illness', had('illness') ? 0.8 : 0.008],
		...extraTags.map((tag) => [tag, 0.15]),
	];
	return chances.filter(([, chance]) => uniform() < chance).map(([tag]) => tag);
}

/**
 * A person whose true effects are known, as days for `estimateImpacts`. `effects` maps a tag to
 * its change in the next morning's HRV; `short_sleep` applies after a night under 6 hours, and
 * alcohol takes `alcoholCostsHours` from the night. `noiseSd` is the day-to-day SD of ln(HRV).
 * One morning in ten is unmeasured and one day in seven unlogged.
 */
export function simulateDays({
	seed,
	dayCount,
	effects = {},
	noiseSd = 0.22,
	alcoholCostsHours = 0,
	extraTags = [],
	lastDay = '2026-06-30',
}) {
	const { uniform, gaussian } = createRandom(seed);
	const changes = new Map(Object.entries(effects));
	let habits = [];
	let drift = 0.45 * gaussian();
	let carry = 0;

	return dayRange(shiftDay(lastDay, 1 - dayCount), lastDay).map((date) => {
		drift = 0.97 * drift + 0.11 * gaussian();
		carry = 0.4 * carry + 0.45 * gaussian();
		const badNight = uniform() < 0.04 ? -uniform(1.2, 3) : 0;
		const noise = noiseSd * (drift + carry + 0.62 * gaussian() + badNight);
		const sleepHours =
			7.2 + 0.8 * gaussian() - (habits.includes('alcohol') ? alcoholCostsHours : 0);
		const causes = sleepHours < 6 ? [...habits, 'short_sleep'] : habits;
		const hrvMs = causes.reduce(
			(ms, tag) => ms * (1 + (changes.get(tag) ?? 0)),
			55 * Math.exp(noise)
		);

		habits = drawHabits(uniform, habits, weekdayOf(date), extraTags);
		return {
			date,
			hrvMs: uniform() < 0.1 ? null : hrvMs,
			sleepHours,
			tags: uniform() < 1 / 7 ? null : habits,
		};
	});
}
