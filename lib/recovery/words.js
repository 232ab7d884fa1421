import { MIN_BASELINE_DAYS } from './score';

const BAND_MEANINGS = {
	low: 'Well below your usual. An easy day may help.',
	moderate: 'A little below your usual.',
	good: 'In line with your usual.',
	optimal: 'Above your usual. A good day for effort.',
};
const WINDOW = 'between 04:00 and 11:00';

/** What to say under the ring of an assessed day: `{ title, text, progress }`. `title` is null with a score. */
export function describeDay({ band, hrv, baselineDays }) {
	if (band) return { title: null, text: BAND_MEANINGS[band], progress: 0 };
	if (hrv.baseline) {
		return {
			title: 'No reading this morning',
			text: `The score needs an HRV reading taken ${WINDOW}.`,
			progress: 0,
		};
	}
	return {
		title: `Building your baseline (${baselineDays}/${MIN_BASELINE_DAYS} days)`,
		text:
			baselineDays === MIN_BASELINE_DAYS
				? 'Your first score comes tomorrow.'
				: `Each day with an HRV reading ${WINDOW} counts.`,
		progress: baselineDays / MIN_BASELINE_DAYS,
	};
}
