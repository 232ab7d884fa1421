import { SHORT_SLEEP_HOURS } from '@/lib/impact/factors';
import { hrvAgainstBaseline, isBelow, isBelowUsualRange } from './facts';

const LOW_HRV_DAYS = 3;
const RAISED_RESTING_BPM = 5;

const BAND_ADVICE = {
	low: ['Make today a rest day', 'Keep to gentle movement, and aim for an early night.'],
	moderate: ['Keep the effort easy', 'Easy exercise suits today better than a hard session.'],
	good: ['Train as planned', 'Your usual routine should sit well today.'],
	optimal: ['Ready for more', 'If you feel like it, this is a good day for a hard session.'],
};

export function lowHrvStreak(days) {
	const streak = days.slice(0, LOW_HRV_DAYS);
	if (!streak.every((day) => isBelow(day.morningHrvMs, day.baselineHrvMs))) return null;
	return {
		title: `HRV below baseline ${LOW_HRV_DAYS} days running`,
		body: `This morning it is ${hrvAgainstBaseline(days[0])}. Consider lighter training and more rest until it comes back.`,
	};
}

export function raisedRestingRate([{ restingHrBpm, baselineRestingHrBpm }]) {
	if (restingHrBpm == null || baselineRestingHrBpm == null) return null;
	if (isBelow(restingHrBpm - baselineRestingHrBpm, RAISED_RESTING_BPM)) return null;
	return {
		title: 'Resting heart rate is up',
		body: `It is ${Math.round(restingHrBpm)} bpm today against a baseline of ${Math.round(baselineRestingHrBpm)} bpm. Drink enough water and make time to rest.`,
	};
}

export function shortSleep([today, yesterday], describeSleep) {
	if (![today, yesterday].every((day) => isBelow(day.sleepHours, SHORT_SLEEP_HOURS))) return null;
	return {
		title: 'Two short nights',
		body: `You slept ${describeSleep(today.sleepHours)} last night and ${describeSleep(yesterday.sleepHours)} the night before. A consistent bedtime makes longer nights easier.`,
	};
}

/** Advice for the score's band. It never urges training while another rule asks for rest. */
export function effortForToday(days) {
	const { recoveryScore, band } = days[0];
	if (recoveryScore == null) return null;
	const needsRest =
		band !== 'low' && (isBelowUsualRange(days[0]) || lowHrvStreak(days) || raisedRestingRate(days));
	const [title, advice] = BAND_ADVICE[needsRest ? 'moderate' : band];
	const score = `Your Recovery Score is ${recoveryScore} (${band})`;
	return {
		title,
		body: `${score}${needsRest ? ', but other signs point to rest' : ''}. ${advice}`,
	};
}
