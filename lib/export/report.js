import { DISCLAIMER, EMERGENCY_ADVICE } from '@/constants/disclaimer';
import { palette } from '@/constants/palette';
import { formatDate } from '@/lib/format';
import { trendSeries } from '@/lib/trends/series';
import { markup } from './html';
import { reportChart } from './report-chart';
import { daysSection, habitsSection } from './report-tables';

// Dark on white, for paper.
const STYLE = markup`
	@page { size: A4; margin: 36pt; }
	body { margin: 0; font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${palette.background}; }
	h1 { margin: 0; font-size: 20pt; }
	h2 { margin: 14pt 0 0; font-size: 12pt; break-after: avoid; }
	p { margin: 2pt 0; }
	.muted { color: dimgray; font-size: 9pt; }
	.whole, tr { break-inside: avoid; page-break-inside: avoid; }
	svg { display: block; width: 100%; fill: ${palette.primary}; }
	svg text { fill: dimgray; font-size: 11px; }
	svg line { stroke: gainsboro; }
	.line, .baseline { fill: none; stroke: ${palette.primary}; stroke-width: 1.5; stroke-linejoin: round; }
	.baseline { stroke: dimgray; stroke-dasharray: 2 3; }
	.band { opacity: 0.16; }
	table { width: 100%; margin-top: 4pt; border-collapse: collapse; font-size: 9pt; }
	th, td { padding: 3pt 10pt 3pt 0; border-bottom: 0.5pt solid gainsboro; text-align: left; vertical-align: top; }
	.days td, th { white-space: nowrap; }
	.days td:last-child { width: 100%; }
	.log { white-space: pre-wrap; overflow-wrap: anywhere; }
`;

export function describePeriod({ from, to }) {
	return `${formatDate(from, 'MMM d, yyyy')} to ${formatDate(to, 'MMM d, yyyy')}`;
}

/** The page behind the PDF summary. It loads nothing, and all of the user's text is escaped. */
export function reportHtml({ title, range, units, impact, ...data }) {
	const charts = trendSeries(data.summaries, { advanced: true });
	return markup`<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style></head>
<body>
	<h1>${title}</h1>
	<p>${describePeriod(range)}</p>
	<p class="muted">Morning HRV is the first reading from 04:00 to 11:00. The Recovery Score (0 to 100) sets it
		and resting heart rate against the seven days before, and allows for sleep; 60 is a usual day.</p>
	<p class="muted">${DISCLAIMER} ${EMERGENCY_ADVICE}</p>
	${charts.map((series) => reportChart(series, range))}
	${habitsSection(impact)}
	${daysSection(data, units)}
</body>
</html>`.source;
}
