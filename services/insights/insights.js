import { listContextEntries } from '@/db/context-entries';
import { listDismissed, storeDismissed } from '@/db/insights';
import { listSummaries } from '@/db/summaries';
import { formatSleep } from '@/lib/format';
import { findInsights, INSIGHT_DAYS } from '@/lib/insights';
import { impactInsights } from '@/services/impact/impact-insights';
import { isPremium, limitsFor, requireRange } from '@/services/tier';

/** Advice is dismissed for its day. A finding about a tag holds for months, so it stays away. */
function isSame(insight, dismissed) {
	if (insight.ruleId !== dismissed.ruleId) return false;
	if (dismissed.date === insight.date) return true;
	return insight.tag === dismissed.tag && insight.title === dismissed.title;
}

/**
 * Today's insights that the tier may see and that were not dismissed. Dismissing the free one does
 * not bring another.
 */
export async function readInsights(app) {
	const { from, to: today } = requireRange(app, INSIGHT_DAYS);
	const { dismissed, lifestyle, ...data } = await app.db.read(async (sql) => ({
		summaries: await listSummaries(sql, from, today),
		entries: await listContextEntries(sql, from, today),
		lifestyle: isPremium(app) ? await impactInsights(sql, { today }) : [],
		dismissed: await listDismissed(sql, today),
	}));
	const describeSleep = (hours) => formatSleep(hours, app.settings.get().sleepFormat);
	return [...findInsights({ today, describeSleep, ...data }), ...lifestyle]
		.slice(0, limitsFor(app).insights)
		.map((insight) => ({ ...insight, date: today }))
		.filter((insight) => !dismissed.some((other) => isSame(insight, other)));
}

export function dismissInsight(app, insight) {
	return app.db.write((sql) => storeDismissed(sql, { ...insight, id: app.newId() }));
}
