import { z } from 'zod';
import { hoursAsText, parseHours, tagKey, withTag } from '@/lib/context-log';
import { SHORT_SLEEP } from '@/lib/impact/factors';
import { daySchema } from './day';
import { noteSchema } from './reading';

const MAX_SLEEP_HOURS = 16;
const MAX_TAG_LENGTH = 30;
const SLEEP_RANGE = `Sleep must be between 0 and ${MAX_SLEEP_HOURS} hours.`;

const level = (highest, name) => {
	const message = `${name} must be a whole number from 1 to ${highest}.`;
	return z.int(message).min(1, message).max(highest, message).nullable().default(null);
};

const sleepHours = z
	.number('Enter hours as 7.5 or 7:30.')
	.min(0, SLEEP_RANGE)
	.max(MAX_SLEEP_HOURS, SLEEP_RANGE)
	.nullable();

const tagText = z
	.string()
	.overwrite((text) => text.trim().replace(/\s+/g, ' '))
	.max(MAX_TAG_LENGTH, `A tag can hold ${MAX_TAG_LENGTH} characters at most.`)
	.refine(
		(text) => tagKey(text) !== tagKey(SHORT_SLEEP),
		'Short sleep is worked out from your sleep hours.'
	);

export const tagSchema = tagText.min(1, 'Type a name for the tag.');

const sleepFields = {
	sleepHours: sleepHours.default(null),
	sleepQuality: level(5, 'Sleep quality'),
};

const activityFields = {
	activities: z.array(z.object({ tag: tagSchema, intensity: level(3, 'Intensity') })).default([]),
	nothingToReport: z.boolean().default(false),
};

/** `sleepHours` is what the user typed; null leaves the night to synced sleep. */
export const contextEntrySchema = z.object({
	date: daySchema,
	...sleepFields,
	...activityFields,
	note: noteSchema.default(''),
});

/** The sleep of the night that ended on `date`, and the activities of the day before. */
export const checkInSchema = contextEntrySchema.omit({ note: true });

/** The log's and the check-in's form. A tag that was typed but not yet added counts as added. */
export const contextFormSchema = contextEntrySchema
	.omit({ date: true })
	.extend({ sleepHours: z.string().transform(parseHours).pipe(sleepHours), newTag: tagText })
	.transform(({ newTag, ...entry }) =>
		newTag ? { ...entry, activities: withTag(entry.activities, newTag) } : entry
	);

/** What the form starts with for a stored entry. */
export function formValuesOf({ sleepHours, sleepQuality, activities, nothingToReport, note }) {
	const typed = { sleepHours: hoursAsText(sleepHours), note, newTag: '' };
	return { ...typed, sleepQuality, activities, nothingToReport };
}
