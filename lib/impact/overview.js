import { estimateRows } from './estimate';
import { trackProgress } from './progress';
import { prepareStudy } from './study';

const GRADES = ['consistent', 'early', 'unclear', 'collecting'];

const byEvidenceThenSize = (a, b) =>
	GRADES.indexOf(a.evidence) - GRADES.indexOf(b.evidence) ||
	Math.abs(b.effect ?? 0) - Math.abs(a.effect ?? 0);

/** A study's rows, each with its progress, in the order of its factors. */
export function rowsWithProgress(study) {
	const progress = trackProgress(study);
	return estimateRows(study).map((row, i) => ({ ...row, ...progress[i] }));
}

/** The table: the best supported and largest effects first. */
export function impactOverview(days) {
	const study = prepareStudy(days);
	return {
		logsEventsOnly: study.logsEventsOnly,
		rows: rowsWithProgress(study).sort(byEvidenceThenSize),
	};
}

/** The table without results. Nothing is estimated, so not even the order gives one away. */
export function progressOverview(days) {
	const study = prepareStudy(days);
	return { logsEventsOnly: study.logsEventsOnly, rows: trackProgress(study) };
}
