export { buildAnalysisDays } from './analysis-days';
export { impactDetail } from './detail';
export { estimateImpacts } from './estimate';
export { lifestyleInsights } from './insights';
export { impactOverview, progressOverview } from './overview';

export const FULL_RANGE_DAYS = 365;
/** The ranges that can be analysed, in days. A week cannot hold four mornings on each side. */
export const IMPACT_RANGES = [30, 90, FULL_RANGE_DAYS];
