import { MIN_DAYS } from './evidence';
import { factorLabel, SHORT_SLEEP } from './factors';
import { joinWords, percentOf } from './wording';

// A hair under 10%, so that exactly 10% counts whatever the rounding.
const NOTABLE_DROP = 0.1 - 1e-9;
const MAX_NAMED = 5;

const hasNotableDrop = ({ daysWith, meanChange }) =>
	daysWith >= MIN_DAYS && meanChange !== null && meanChange <= -NOTABLE_DROP;

/** Announced only when the adjusted effect is strong and the plain figure points the same way. */
const isAnnounced = (row) => row.isFinding && Math.sign(row.effect) === Math.sign(row.meanChange);

const metricOf = (tag) =>
	(tag === SHORT_SLEEP && 'sleep') || (tag === 'stress' && 'stress') || 'hrv';

function findingFor({ tag, meanChange, effect, daysWith }) {
	const direction = effect < 0 ? 'lower' : 'higher';
	return {
		ruleId: `lifestyle:${tag}`,
		title: `${factorLabel(tag)} is associated with ${direction} HRV`,
		body:
			`Your HRV averaged ${percentOf(meanChange)} ${direction} on the ${daysWith} mornings after it. ` +
			`Allowing for your other habits, the difference is about ${percentOf(effect)}, ` +
			'and it is unlikely to be chance.',
		metric: metricOf(tag),
		premium: true,
		tag,
	};
}

function watchListFor(rows) {
	const named = rows
		.slice(0, MAX_NAMED)
		.map(
			(row) =>
				`${factorLabel(row.tag)} (${percentOf(row.meanChange)} lower, ${row.daysWith} mornings)`
		);
	const rest = rows.slice(MAX_NAMED).map((row) => factorLabel(row.tag));
	return {
		ruleId: 'lifestyle-watch',
		title: 'Worth watching',
		body:
			`${joinWords([...named, ...rest])} ${rows.length > 1 ? 'are' : 'is'} associated with lower ` +
			'next-morning HRV so far. This may be chance, or another habit on the same days. ' +
			'Keep logging to find out.',
		metric: 'hrv',
		premium: true,
		tag: rows[0].tag,
	};
}

/**
 * The insights for the rows of `estimateImpacts`: one for each finding, helpful or harmful, then
 * one shared card for every other tag followed by 10% lower HRV on 4 or more mornings.
 * `tag` names the screen to open; on the shared card it is the tag with the largest drop.
 */
export function lifestyleInsights(rows) {
	const findings = rows.filter(isAnnounced).sort((a, b) => Math.abs(b.effect) - Math.abs(a.effect));
	const watched = rows
		.filter((row) => hasNotableDrop(row) && !isAnnounced(row))
		.sort((a, b) => a.meanChange - b.meanChange);
	return [...findings.map(findingFor), ...(watched.length > 0 ? [watchListFor(watched)] : [])];
}
