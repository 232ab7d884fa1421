import { typedSleepByDate } from '@/db/context-entries';
import { readHrvSource, writeHrvSource } from '@/db/hrv-source';
import { listScoreInputs } from '@/db/measurements';
import { listSleepIntervals } from '@/db/sleep-intervals';
import {
	factsByDate,
	latestWearableFacts,
	listStoredDates,
	replaceSummaries,
} from '@/db/summaries';
import { dayRange, FIRST_DAY, LAST_DAY, shiftDay } from '@/lib/days';
import { groupBy } from '@/lib/group';
import { assessDay, summaryOf } from '@/lib/recovery/assess';
import { factsOfDay } from '@/lib/recovery/facts';
import { BASELINE_DAYS } from '@/lib/recovery/score';
import { originsOf, rankOrigins, SOURCE_CHOICE_DAYS } from '@/lib/recovery/source';
import { chainedNights, sleepHoursByNight } from '@/lib/sleep';

/** Covers any zone's offset, and enough of a chain of sleep records to show that it is one. */
const SLEEP_MARGIN_DAYS = 3;

const sortedDays = (dates) => [...new Set(dates)].sort();

/** The sleep that the sorted `dates` depend on. A chain can run any distance, so near one it is all. */
async function readSleepAround(sql, dates) {
	const fromMs = Date.parse(shiftDay(dates[0], -SLEEP_MARGIN_DAYS));
	const toMs = Date.parse(shiftDay(dates.at(-1), SLEEP_MARGIN_DAYS));
	const nearby = await listSleepIntervals(sql, fromMs, toMs);
	return chainedNights(nearby).length === 0 ? nearby : listSleepIntervals(sql);
}

/** `[date, facts]` for each of `dates`, from their `sleep` and the stored readings and log. */
async function gatherFacts(sql, dates, sleep) {
	const [inputs, typed] = await Promise.all([
		listScoreInputs(sql, dates),
		typedSleepByDate(sql, dates),
	]);
	const readings = groupBy(inputs, ({ date }) => date);
	const synced = sleepHoursByNight(sleep);
	return dates.map((date) => [
		date,
		factsOfDay(readings.get(date) ?? [], {
			typedSleepHours: typed.get(date),
			syncedSleepHours: synced.get(date),
		}),
	]);
}

function storeSummaries(sql, dates, facts, followedOrigin) {
	const summaries = dates
		.filter((date) => facts.get(date))
		.map((date) => ({
			...summaryOf(assessDay(date, facts, followedOrigin), facts.get(date)),
			hasWearableMorning: originsOf(facts.get(date)).length > 0,
			facts: facts.get(date),
		}));
	return replaceSummaries(sql, dates, summaries);
}

/** The wearable apps that the score could follow, as `[origin, mornings]`, the default first. */
export async function rankHrvSources(sql) {
	return rankOrigins(await latestWearableFacts(sql, SOURCE_CHOICE_DAYS));
}

/** Scores every day again when the app to follow is no longer the one they were scored with. */
async function followSource(sql, { chosenOrigin, followedOrigin }) {
	const origin = chosenOrigin ?? (await rankHrvSources(sql))[0]?.[0] ?? null;
	if (origin === followedOrigin) return;
	await writeHrvSource(sql, { followedOrigin: origin });
	const facts = await factsByDate(sql, FIRST_DAY, LAST_DAY);
	await storeSummaries(sql, [...facts.keys()], facts, origin);
}

/**
 * Recomputes the summaries of `changedDates` and of the days whose baselines hold them. Call it in
 * the transaction that changed a reading, a night or typed sleep.
 */
export async function refreshDays(sql, changedDates) {
	if (changedDates.length === 0) return;
	const sleep = await readSleepAround(sql, sortedDays(changedDates));
	const dates = sortedDays([...changedDates, ...chainedNights(sleep)]);
	const affected = [
		...new Set(dates.flatMap((date) => dayRange(date, shiftDay(date, BASELINE_DAYS)))),
	];
	const [stored, gathered, source] = await Promise.all([
		factsByDate(sql, shiftDay(dates[0], -BASELINE_DAYS), affected.at(-1)),
		gatherFacts(sql, dates, sleep),
		readHrvSource(sql),
	]);
	await storeSummaries(sql, affected, new Map([...stored, ...gathered]), source.followedOrigin);
	await followSource(sql, source);
}

/** Makes every summary again from the readings and the log. */
export async function rebuildAllDays(sql) {
	const nights = sleepHoursByNight(await listSleepIntervals(sql));
	await refreshDays(sql, [...(await listStoredDates(sql)), ...nights.keys()]);
}

/** Makes the score follow `chosenOrigin`, or the default when that is null. */
export function chooseHrvSource(app, chosenOrigin) {
	return app.db.write(async (sql) => {
		await writeHrvSource(sql, { chosenOrigin });
		await followSource(sql, await readHrvSource(sql));
	});
}
