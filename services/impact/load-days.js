import { listContextEntries } from '@/db/context-entries';
import { listSummaries } from '@/db/summaries';
import { shiftDay } from '@/lib/days';
import { buildAnalysisDays } from '@/lib/impact';

/** The days behind the last `rangeDays` mornings, which includes the eve of the first. */
export async function loadAnalysisDays(sql, today, rangeDays) {
	const from = shiftDay(today, -rangeDays);
	const [summaries, entries] = await Promise.all([
		listSummaries(sql, from, today),
		listContextEntries(sql, from, today),
	]);
	return buildAnalysisDays({ summaries, entries, from, to: today });
}
