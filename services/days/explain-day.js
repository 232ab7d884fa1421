import { readHrvSource } from '@/db/hrv-source';
import { findReading } from '@/db/measurements';
import { factsByDate } from '@/db/summaries';
import { todayOf } from '@/lib/clock';
import { shiftDay } from '@/lib/days';
import { assessDay } from '@/lib/recovery/assess';
import { BASELINE_DAYS } from '@/lib/recovery/score';
import { firstVisibleDay } from '@/services/tier';

/** The day's assessment (see assessDay), with the `reading` behind today's HRV and resting rate. */
export async function explainDay(sql, date) {
	const facts = await factsByDate(sql, shiftDay(date, -BASELINE_DAYS), date);
	const day = assessDay(date, facts, (await readHrvSource(sql)).followedOrigin);
	const withReading = async (input) => ({
		...input,
		reading: input.today && (await findReading(sql, input.today.readingId)),
	});
	return { ...day, hrv: await withReading(day.hrv), restingHr: await withReading(day.restingHr) };
}

/** Today's explanation. `hrv.prior` holds the mornings that the tier may see; `lockedMornings` counts the rest. */
export async function explainToday(app) {
	const day = await app.db.read((sql) => explainDay(sql, todayOf(app.clock)));
	const prior = day.hrv.prior.filter(({ date }) => date >= firstVisibleDay(app));
	return {
		...day,
		hrv: { ...day.hrv, prior },
		lockedMornings: day.hrv.prior.length - prior.length,
	};
}
