import { tagLabel } from '@/constants/tags';
import { formatDate, formatSleep, formatTime, formatWhole, MISSING } from '@/lib/format';
import { groupBy } from '@/lib/group';
import { factorLabel } from '@/lib/impact/factors';
import { evidenceLabel, signedPercent } from '@/lib/impact/wording';
import { MEASURE_LABELS, needsCheck } from '@/lib/readings';
import { BAND_LABELS } from '@/lib/recovery/score';
import { markup } from './html';

function table(headers, rows) {
	const body = rows.map(
		(cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`
	);
	return markup`<table>
		<thead><tr>${headers.map((header) => markup`<th>${header}</th>`)}</tr></thead>
		<tbody>${body}</tbody>
	</table>`;
}

/** The habits that have enough days to be judged. Null when none has. */
export function habitsSection({ rows: habits, logsEventsOnly }) {
	const rows = habits
		.filter((row) => row.effect != null)
		.map((row) => [
			factorLabel(row.tag),
			`${row.daysWith} / ${row.daysWithout}`,
			signedPercent(row.meanChange),
			`${signedPercent(row.effect)} (${signedPercent(row.low)} to ${signedPercent(row.high)})`,
			evidenceLabel(row),
		]);
	if (rows.length === 0) return null;
	const headers = ['Habit', 'Days with / without', 'Change', 'Adjusted (95% range)', 'Evidence'];
	return markup`<section class="whole">
		<h2>Habits and next-morning HRV</h2>
		<p class="muted">Adjusted for other habits, weekends and slow trends. These are associations, not causes.
			${logsEventsOnly && 'Days without a log count as “without”.'}</p>
		${table(headers, rows)}
	</section>`;
}

function logOf(entry, readings, clockFormat) {
	const activities = entry?.activities.map(
		({ tag, intensity }) => `${tagLabel(tag)}${intensity ? ` (${intensity}/3)` : ''}`
	);
	const remarks = readings.map((reading) => {
		const text = [needsCheck(reading) && 'Check reading', reading.note].filter(Boolean).join('. ');
		return `${formatTime(reading.timeOfDayMs, clockFormat)} ${text}`;
	});
	const lines = [activities?.join(', '), entry?.note, ...remarks].filter(Boolean);
	return markup`<div class="log">${lines.join('\n')}</div>`;
}

/** One row for each day that has a summary, a log, or a reading with a note or out of range. */
export function daysSection({ summaries, entries, readings }, { clockFormat, sleepFormat }) {
	const byDate = (rows) => groupBy(rows, ({ date }) => date);
	const [summaryOn, entryOn] = [byDate(summaries), byDate(entries)];
	const remarksOn = byDate(readings.filter((reading) => reading.note || needsCheck(reading)));
	const dates = [...new Set([...summaryOn.keys(), ...entryOn.keys(), ...remarksOn.keys()])];
	const rows = dates
		.sort()
		.reverse()
		.map((date) => {
			const day = summaryOn.get(date)?.[0] ?? {};
			return [
				formatDate(date, 'EEE, MMM d'),
				day.band ? `${day.recoveryScore} ${BAND_LABELS[day.band]}` : MISSING,
				formatWhole(day.morningHrvMs, `ms ${MEASURE_LABELS[day.hrvMeasure]}`),
				formatWhole(day.restingHrBpm, 'bpm'),
				formatSleep(day.sleepHours ?? null, sleepFormat),
				logOf(entryOn.get(date)?.[0], remarksOn.get(date) ?? [], clockFormat),
			];
		});
	if (rows.length === 0) return null;
	const headers = ['Day', 'Score', 'Morning HRV', 'Resting', 'Sleep', 'Activities and notes'];
	return markup`<section class="days"><h2>Day by day</h2>${table(headers, rows)}</section>`;
}
