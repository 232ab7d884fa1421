import { recentDays } from './facts';
import { effortForToday, lowHrvStreak, raisedRestingRate, shortSleep } from './recovery-rules';
import { dailyStress, stressfulWeek } from './stress-rules';

export { INSIGHT_DAYS } from './facts';

// In display order. `check` takes the recent days, today first, and gives { title, body } or null.
const RULES = [
	{ ruleId: 'daily_stress', metric: 'stress', premium: false, check: dailyStress },
	{ ruleId: 'low_hrv_streak', metric: 'hrv', premium: true, check: lowHrvStreak },
	{ ruleId: 'raised_resting_rate', metric: 'rhr', premium: true, check: raisedRestingRate },
	{ ruleId: 'short_sleep', metric: 'sleep', premium: true, check: shortSleep },
	{ ruleId: 'effort_for_today', metric: 'hrv', premium: true, check: effortForToday },
	{ ruleId: 'stressful_week', metric: 'stress', premium: true, check: stressfulWeek },
];

/**
 * Every rule that holds on `today`. The first is always the basic stress insight.
 * @param {{ today: string, summaries: object[], entries: object[],
 *   describeSleep: (hours: number) => string }} input
 * @returns {{ ruleId: string, title: string, body: string, metric: string, premium: boolean }[]}
 */
export function findInsights({ describeSleep, ...data }) {
	const days = recentDays(data);
	return RULES.flatMap(({ check, ...rule }) => {
		const text = check(days, describeSleep);
		return text ? [{ ...rule, ...text }] : [];
	});
}
