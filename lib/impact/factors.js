import { TAGS, tagLabel } from '@/constants/tags';

/** The one factor that comes from sleep hours and not from a tag. */
export const SHORT_SLEEP = 'short_sleep';
export const SHORT_SLEEP_HOURS = 6;

export const factorLabel = (tag) => (tag === SHORT_SLEEP ? 'Short sleep' : tagLabel(tag));

/** Every tag in `days`: the built-in ones in their order, the user's own, then short sleep. */
export function listFactors(days) {
	const seen = new Set(days.flatMap((day) => day.tags ?? []));
	const hasShortNight = days.some(
		(day, i) => i > 0 && day.sleepHours != null && day.sleepHours < SHORT_SLEEP_HOURS
	);
	return [
		...TAGS.filter((tag) => seen.has(tag)),
		...[...seen].filter((tag) => !TAGS.includes(tag) && tag !== SHORT_SLEEP).sort(),
		...(hasShortNight ? [SHORT_SLEEP] : []),
	];
}
