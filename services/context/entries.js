import { listEntryDates } from '@/db/context-entries';
import { isBlank } from '@/lib/context-log';
import { AppError } from '@/lib/errors';
import { contextEntrySchema } from '@/schemas/context-entry';
import { parseInput } from '@/schemas/parse';
import { refreshDays } from '@/services/days/refresh-days';
import { firstVisibleDay } from '@/services/tier';
import { BLANK_ENTRY, changeEntry, loadLoggableEntry } from './stored-entry';

/** The day's `entry`, with the calendar's `firstDay` and the `entryDates` from there on. */
export async function readLogDay(app, date) {
	const firstDay = firstVisibleDay(app);
	return app.db.read(async (sql) => ({
		entry: await loadLoggableEntry(sql, app, date),
		entryDates: await listEntryDates(sql, firstDay),
		firstDay,
	}));
}

async function replaceEntry(app, date, fields) {
	await app.db.write(async (sql) => {
		await changeEntry(sql, app, await loadLoggableEntry(sql, app, date), fields);
		await refreshDays(sql, [date]);
	});
}

export async function saveContextEntry(app, input) {
	const { date, ...fields } = parseInput(contextEntrySchema, input);
	if (isBlank(fields)) {
		throw new AppError(
			'invalid_input',
			'Add sleep, an activity or a note, or choose "Nothing to report".'
		);
	}
	await replaceEntry(app, date, fields);
}

/** Synced sleep stays, and takes the place of hours that were typed over it. */
export const deleteContextEntry = (app, date) => replaceEntry(app, date, BLANK_ENTRY);
