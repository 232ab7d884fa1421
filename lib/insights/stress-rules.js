import { hrvAgainstBaseline, isBelow, isBelowUsualRange } from './facts';

const STRESSFUL_DAYS = 3;

/** The basic insight, which every day has. */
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
	const reading = `Your HRV this morning is ${hrvAgainstBaseline(today)}`;
	if (isBelowUsualRange(today)) {
		return {
			title: 'Go easy on yourself today',
			body: `${reading}, below your usual range. That often goes with stress or tiredness. Try five minutes of slow breathing, and leave room for breaks.`,
		};
	}
	if (isBelow(today.baselineHighMs, today.morningHrvMs)) {
		return {
			title: 'A calm start',
			body: `${reading}, above your usual range. It may be a good day for something demanding.`,
		};
	}
	return {
		title: 'A steady start',
		body: `${reading}, within your usual range. A short walk or a screen-free break helps to keep the day even.`,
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
