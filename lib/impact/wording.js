import { formatCount, formatSigned } from '@/lib/format';
import { MIN_DAYS } from './evidence';
import { factorLabel, SHORT_SLEEP, SHORT_SLEEP_HOURS } from './factors';

// An interval inside this on both sides rules out any change worth acting on.
const SMALL_CHANGE = 0.05;

/** The size of a change, without its sign: -0.204 is "20%". */
export const percentOf = (change) => `${Math.round(Math.abs(change) * 100)}%`;

export const signedPercent = (change) => `${formatSigned(change * 100)}%`;

/** "A", "A and B", "A, B and C". */
export const joinWords = (words) =>
	words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words[words.length - 1]}` : words[0];

export const describeSides = ({ daysWith, daysWithout }) =>
	`${formatCount(daysWith, 'day')} with, ${daysWithout} without`;

export const describeRange = ({ low, high }, format) => `likely ${format(low)} to ${format(high)}`;

/** What a series key stands for, as in "camera RMSSD". */
export const seriesName = (seriesKey) =>
	seriesKey.replace(
		/^(\w+):(\w+).*$/s,
		(_, source, measure) => `${source} ${measure.toUpperCase()}`
	);

const EVIDENCE_LABELS = {
	consistent: 'Consistent pattern',
	early: 'Early sign',
	unclear: 'No clear link',
	collecting: 'Collecting',
};

export const twinNames = (row) => joinWords(row.inseparableFrom.map(factorLabel));

/** A row's evidence in a few words. */
export const evidenceLabel = (row) =>
	row.inseparableFrom?.length > 0
		? `Can't be told from ${twinNames(row)}`
		: EVIDENCE_LABELS[row.evidence];

/** What a judged row means, in a sentence or two. */
export function explainEvidence(row) {
	const label = factorLabel(row.tag);
	const link = `associated with ${row.effect < 0 ? 'lower' : 'higher'} HRV`;
	if (row.inseparableFrom.length > 0) {
		return `${label} and ${twinNames(row)} nearly always come together, so they can't be told apart. Log ${MIN_DAYS} days with only one of them.`;
	}
	if (row.evidence === 'consistent')
		return `${label} is ${link}, and this is unlikely to be chance.`;
	if (row.evidence === 'early') return `${label} is ${link} so far, but this may still be chance.`;
	if (Math.abs(row.meanChange) >= SMALL_CHANGE && row.effect / row.meanChange < 0.5) {
		return 'Most of this difference goes away once your other habits and normal ups and downs are allowed for.';
	}
	if (row.low > -SMALL_CHANGE && row.high < SMALL_CHANGE) {
		return `Any link with your HRV is probably smaller than ${percentOf(SMALL_CHANGE)}.`;
	}
	return 'The difference is within your normal ups and downs. A real one often takes months of logging to show.';
}

/** What to do next for a factor that cannot be judged yet. */
export function describeNextStep({ tag, nextStep, daysWith, daysWithout }) {
	const missing = MIN_DAYS - (nextStep === 'log_with' ? daysWith : daysWithout);
	const more = (unit) => formatCount(missing, `more ${unit}`);
	if (nextStep === 'measure') return 'Take an HRV reading on the mornings after the days you log.';
	if (tag === SHORT_SLEEP) {
		const length =
			nextStep === 'log_with'
				? `under ${SHORT_SLEEP_HOURS} h`
				: `of ${SHORT_SLEEP_HOURS} h or more`;
		return `Needs ${more('night')} ${length}. Keep logging your sleep.`;
	}
	if (nextStep === 'log_with') return `Needs ${more('day')} with it. Log it when it happens.`;
	const ask = `Log ${more('day')} without it.`;
	return nextStep === 'daily_habit' ? `A daily habit can't be judged. ${ask}` : ask;
}
