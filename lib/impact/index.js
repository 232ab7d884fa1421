export { buildAnalysisDays } from './analysis-days';
export { impactDetail } from './detail';
export { estimateImpacts } from './estimate';
export { lifestyleInsights } from './insights';
export { impactOverview, progressOverview } from './overview';
