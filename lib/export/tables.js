import { TAGS } from '@/constants/tags';
import { MINUTE_MS } from '@/lib/days';
import { needsCheck } from '@/lib/readings';

import { toCsv } from './csv';

/** ISO 8601 on the clock where the reading was taken, e.g. 2026-03-10T07:30:00.000+05:30. */
function localTimestamp({ takenAt, offsetMinutes }) {
	const clock = new Date(takenAt + offsetMinutes * MINUTE_MS).toISOString().slice(0, -1);
	const offset = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
	return `${clock}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}

/** Columns named after the row's own fields: `rmssdMs` is written as `rmssd_ms`. */
const fields = (...names) =>
	Object.fromEntries(
		names.map((name) => [name.replace(/[A-Z]/g, '_$&').toLowerCase(), (row) => row[name]])
	);

// A device's name can hold its owner's, so a reading's origin is left out.
const READING_COLUMNS = {
	...fields('date'),
	taken_at: localTimestamp,
	...fields('source', 'kind', 'rmssdMs', 'sdnnMs', 'heartRateBpm', 'qualityScore', 'situation'),
	check_reading: needsCheck,
	tags: ({ tags }) => tags.join('; '),
	...fields('note'),
	rr_intervals_ms: ({ rrIntervalsMs }) => rrIntervalsMs?.join(' '),
};

const SUMMARY_COLUMNS = fields(
	'date',
	'recoveryScore',
	'band',
	'hrvMeasure',
	'morningRmssdMs',
	'morningSdnnMs',
	'baselineHrvMs',
	'baselineLowMs',
	'baselineHighMs',
	'restingHrBpm',
	'restingHrSource',
	'baselineRestingHrBpm',
	'sleepHours'
);

export const readingsCsv = (readings) => toCsv(READING_COLUMNS, readings);

export const summariesCsv = (summaries) => toCsv(SUMMARY_COLUMNS, summaries);

/** Each tag has a column, holding its intensity, or "yes" when it was logged without one. */
export function contextCsv(entries) {
	const logged = entries.flatMap(({ activities }) => activities.map(({ tag }) => tag));
	const tagColumns = [...new Set([...TAGS, ...logged])].map((tag) => [
		`activity_${tag}`,
		({ activities }) => {
			const activity = activities.find((candidate) => candidate.tag === tag);
			return activity && (activity.intensity ?? 'yes');
		},
	]);
	const columns = {
		...fields('date', 'sleepHours', 'sleepQuality', 'sleepSource', 'nothingToReport'),
		...Object.fromEntries(tagColumns),
		...fields('note'),
	};
	return toCsv(columns, entries);
}
