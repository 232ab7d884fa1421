import { TAGS } from '@/constants/tags';
import { listContextEntries, removeContextEntry, upsertContextEntries } from '@/db/context-entries';
import { insertCustomTags, listCustomTags, removeUnusedTags } from '@/db/custom-tags';
import { todayOf } from '@/lib/clock';
import { isBlank, matchTag } from '@/lib/context-log';
import { AppError } from '@/lib/errors';
import { daySchema } from '@/schemas/day';
import { parseInput } from '@/schemas/parse';
import { requireVisibleDay } from '@/services/tier';

export const BLANK_ENTRY = {
	sleepHours: null,
	sleepQuality: null,
	activities: [],
	nothingToReport: false,
	note: '',
};

/** The entry as the user left it: `sleepHours` is never synced sleep. With no entry, `id` is null. */
export async function loadEntry(sql, date) {
	const [row] = await listContextEntries(sql, date, date);
	if (!row) return { ...BLANK_ENTRY, date, id: null, syncedSleepHours: null };
	const { sleepSource, ...entry } = row;
	return { ...entry, sleepHours: sleepSource === 'manual' ? entry.sleepHours : null };
}

/** `loadEntry` for a day that may be logged. One after today must have data, as after a flight west. */
export async function loadLoggableEntry(sql, app, date) {
	requireVisibleDay(app, parseInput(daySchema, date));
	const entry = await loadEntry(sql, date);
	if (date > todayOf(app.clock) && entry.id === null && entry.syncedSleepHours === null) {
		throw new AppError('invalid_input', 'A day in the future cannot be logged.');
	}
	return entry;
}

/** `activities` under the spelling that each tag already has, each once. New tags are stored. */
async function registerTags(sql, activities) {
	const known = [...TAGS, ...(await listCustomTags(sql))];
	const byTag = new Map();
	for (const activity of activities) {
		const tag = matchTag(activity.tag, [...known, ...byTag.keys()]);
		if (!byTag.has(tag)) byTag.set(tag, { ...activity, tag });
	}
	await insertCustomTags(
		sql,
		[...byTag.keys()].filter((tag) => !known.includes(tag))
	);
	return [...byTag.values()];
}

/**
 * Stores `changes` over the `stored` entry, and removes an entry that is left blank. A caller that
 * changes sleep also calls `refreshDays`.
 */
export async function changeEntry(sql, app, stored, changes) {
	const entry = { ...stored, ...changes, id: stored.id ?? app.newId() };
	entry.activities = await registerTags(sql, entry.activities);
	if (entry.activities.length > 0) entry.nothingToReport = false;
	if (isBlank(entry)) await removeContextEntry(sql, entry.date);
	else await upsertContextEntries(sql, [entry]);
	await removeUnusedTags(
		sql,
		stored.activities.map(({ tag }) => tag)
	);
}
