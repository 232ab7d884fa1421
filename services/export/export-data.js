import { listContextEntries } from '@/db/context-entries';
import { listReadingsWithBeats } from '@/db/export';
import { listReadings } from '@/db/measurements';
import { listSummaries } from '@/db/summaries';
import { todayOf } from '@/lib/clock';
import { FIRST_DAY, LAST_DAY } from '@/lib/days';
import { AppError } from '@/lib/errors';
import { describePeriod, reportHtml } from '@/lib/export/report';
import { contextCsv, readingsCsv, summariesCsv } from '@/lib/export/tables';
import { impactOverview } from '@/lib/impact';
import { loadAnalysisDays } from '@/services/impact/load-days';
import { requirePremium, requireRange } from '@/services/tier';

function requireRows(...lists) {
	if (lists.some((rows) => rows.length > 0)) return;
	throw new AppError(
		'nothing_to_export',
		'There is nothing of this kind to export for this period.'
	);
}

async function writeReport(sql, { range, days, title, units }) {
	const summaries = await listSummaries(sql, range.from, range.to);
	const entries = await listContextEntries(sql, range.from, range.to);
	const readings = await listReadings(sql, range.from, range.to);
	requireRows(summaries, entries);
	const impact = impactOverview((await loadAnalysisDays(sql, range.to, days)).days);
	return reportHtml({ title, range, units, impact, summaries, entries, readings });
}

const csvOf =
	(list, toText) =>
	async (sql, { range }) => {
		const rows = await list(sql, range.from, range.to);
		requireRows(rows);
		return toText(rows);
	};

const EXPORTS = {
	summary: { title: 'HRV and recovery summary', format: 'pdf', write: writeReport },
	readings: { title: 'Readings', format: 'csv', write: csvOf(listReadingsWithBeats, readingsCsv) },
	context: { title: 'Context log', format: 'csv', write: csvOf(listContextEntries, contextCsv) },
	days: { title: 'Daily summaries', format: 'csv', write: csvOf(listSummaries, summariesCsv) },
};

/**
 * Writes one file and hands it to the user.
 * @param {{ kind: keyof EXPORTS, days: ?number, via: 'mail' | 'share' }} request A CSV takes null
 *   `days` for everything stored.
 */
export async function exportData(app, { kind, days, via }) {
	requirePremium(app, 'Export is part of Premium.');
	const { format, write } = EXPORTS[kind];
	const title = `${EXPORTS[kind].title}${app.isDemo ? ' (demo data)' : ''}`;
	const range = days === null ? { from: FIRST_DAY, to: LAST_DAY } : requireRange(app, days);
	const units = app.settings.get();
	const content = await app.db.read((sql) => write(sql, { range, days, title, units }));
	const file = { name: `hrv-${kind}-${todayOf(app.clock)}.${format}`, format, content };
	if (via === 'share') return app.sharing.share(file);
	const period = days === null ? 'all days' : describePeriod(range);
	return app.sharing.mail(file, { subject: title, body: `Attached: ${title}, ${period}.` });
}
