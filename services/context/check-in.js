import { firstEntryDate, listContextEntries } from '@/db/context-entries';
import { todayOf } from '@/lib/clock';
import { hasSleep, isLogged } from '@/lib/context-log';
import { dayRange, shiftDay } from '@/lib/days';
import { AppError } from '@/lib/errors';
import { checkInSchema } from '@/schemas/context-entry';
import { parseInput } from '@/schemas/parse';
import { refreshDays } from '@/services/days/refresh-days';
import { changeEntry, loadEntry, loadLoggableEntry } from './stored-entry';

/** As far back as every tier can log. */
const MISSED_DAYS_BACK = 6;

/** Today's entry, which holds last `night`, and the entry of `yesterday`. */
export function readCheckIn(app) {
	const today = todayOf(app.clock);
	return app.db.read(async (sql) => ({
		night: await loadEntry(sql, today),
		yesterday: await loadEntry(sql, shiftDay(today, -1)),
	}));
}

/** Saves sleep to `date` and activities to the day before, keeping the rest of both entries. */
export async function saveCheckIn(app, input) {
	const answers = parseInput(checkInSchema, input);
	const { date, sleepHours, sleepQuality, activities, nothingToReport } = answers;
	const dayBefore = shiftDay(date, -1);
	await app.db.write(async (sql) => {
		const night = await loadLoggableEntry(sql, app, date);
		const yesterday = await loadLoggableEntry(sql, app, dayBefore);
		if (!hasSleep(answers) && !isLogged(answers) && !hasSleep(night) && !isLogged(yesterday)) {
			throw new AppError(
				'invalid_input',
				'Add your sleep or an activity, or choose "Nothing to report".'
			);
		}
		await changeEntry(sql, app, night, { sleepHours, sleepQuality });
		await changeEntry(sql, app, yesterday, { activities, nothingToReport });
		await refreshDays(sql, [dayBefore, date]);
	});
}

/** What is still to log. `missedDays` lie before yesterday and since the first entry, newest first. */
export function readLogGaps(app) {
	const today = todayOf(app.clock);
	const from = shiftDay(today, -MISSED_DAYS_BACK);
	return app.db.read(async (sql) => {
		const entries = await listContextEntries(sql, from, today);
		const began = (await firstEntryDate(sql)) ?? today;
		const logged = entries.filter(isLogged).map(({ date }) => date);
		return {
			needsSleep: !entries.some((entry) => entry.date === today && hasSleep(entry)),
			needsYesterday: !logged.includes(shiftDay(today, -1)),
			missedDays: dayRange(from, shiftDay(today, -2))
				.filter((date) => date >= began && !logged.includes(date))
				.reverse(),
		};
	});
}
