import { estimateImpacts, FULL_RANGE_DAYS, lifestyleInsights } from '@/lib/impact';
import { loadAnalysisDays } from './load-days';

/** The lifestyle insights of the last year. All are `premium`, which the caller must honour. */
export async function impactInsights(sql, { today }) {
	const { days } = await loadAnalysisDays(sql, today, FULL_RANGE_DAYS);
	return lifestyleInsights(estimateImpacts(days));
}
