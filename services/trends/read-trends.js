import { listSummaries } from '@/db/summaries';
import { trendSeries } from '@/lib/trends/series';
import { isPremium, requireRange } from '@/services/tier';

/** The charts of the last `days` days. Baseline bands and the score's history are premium. */
export async function readTrends(app, days) {
	const { from, to } = requireRange(app, days);
	const summaries = await app.db.read((sql) => listSummaries(sql, from, to));
	return { from, to, series: trendSeries(summaries, { advanced: isPremium(app) }) };
}
