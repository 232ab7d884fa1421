import { hrvAgainstBaseline, isBelow, isBelowUsualRange } from './facts';
import { raisedRestingRate } from './recovery-rules';

const STRESSFUL_DAYS = 3;

function placeInUsualRange(day) {
	if (isBelowUsualRange(day)) return 'below';
	return isBelow(day.baselineHighMs, day.morningHrvMs) ? 'above' : 'within';
}

const goEasy = (why) => ({
	title: 'Go easy on yourself today',
	body: `${why} Try five minutes of slow breathing, and leave room for breaks.`,
});

/** The basic insight, which every day has. It is a free user's only one, so it agrees with the score. */
export function dailyStress([today]) {
	if (today.morningHrvMs == null) {
		return {
			title: 'Take a quiet minute',
			body: 'Breathe in for 4 seconds and out for 6, ten times over. With a morning HRV reading, this card shows how your day compares with your usual.',
		};
	}
	if (today.baselineHrvMs == null) {
		return {
			title: 'Getting to know your usual',
			body: `Your HRV this morning is ${Math.round(today.morningHrvMs)} ms. It takes three mornings to learn your baseline. Until then, a few slow breaths are a good way to pause.`,
		};
	}
	const place = placeInUsualRange(today);
	const reading = `Your HRV this morning is ${hrvAgainstBaseline(today)}, ${place} your usual range`;
	if (place === 'below') return goEasy(`${reading}. That often goes with stress or tiredness.`);
	if (today.band === 'low') return goEasy(`${reading}, but your Recovery Score is low.`);

	const isFresh = place === 'above' && today.band !== 'moderate' && !raisedRestingRate([today]);
	const advice = isFresh
		? 'It may be a good day for something demanding.'
		: 'A short walk or a screen-free break helps to keep the day even.';
	return {
		title: place === 'above' ? 'A calm start' : 'A steady start',
		body: `${reading}. ${advice}`,
	};
}

export function stressfulWeek(days) {
	const count = days.filter(({ tags }) => tags.includes('stress')).length;
	if (count < STRESSFUL_DAYS) return null;
	const meditated = days.filter(({ tags }) => tags.includes('meditation')).length;
	const advice =
		meditated > 0
			? `You meditated on ${meditated} of those ${days.length}, so try keeping that time on the hard days too.`
			: 'Try setting ten minutes aside each day to walk, stretch or meditate.';
	return {
		title: 'A demanding week',
		body: `You logged stress on ${count} of the last ${days.length} days. ${advice}`,
	};
}
