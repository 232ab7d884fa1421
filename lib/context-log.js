import { tagLabel } from '@/constants/tags';

/** Sleep or a note alone says nothing about what the user did, so it does not log a day. */
export const isLogged = (entry) => entry.activities.length > 0 || entry.nothingToReport;

export const hasSleep = (entry) => entry.sleepHours !== null || entry.sleepQuality !== null;

export const isBlank = (entry) => !isLogged(entry) && !hasSleep(entry) && entry.note === '';

/** What two spellings of one tag share: case, spacing and underscores are ignored. */
export const tagKey = (text) =>
	text
		.normalize()
		.toLowerCase()
		.replace(/[\s_]+/g, ' ')
		.trim();

/** The one of `knownTags` that `text` names, or else `text` itself. */
export function matchTag(text, knownTags) {
	return knownTags.find((tag) => tagKey(tagLabel(tag)) === tagKey(text)) ?? text;
}

/** Whether `activities` hold `tag` in any spelling. */
export const hasTag = (activities, tag) =>
	activities.some((activity) => tagKey(activity.tag) === tagKey(tag));

/** `activities` with `tag` added. One that is there in any spelling keeps its intensity. */
export function withTag(activities, tag) {
	return hasTag(activities, tag) ? activities : [...activities, { tag, intensity: null }];
}

/** Hours from "7.5", "7,5", "7:30", "7.5 h" or "7 h 30 min". Null when blank, NaN when unreadable. */
export function parseHours(typed) {
	const text = typed
		.normalize('NFKC')
		.trim()
		.toLowerCase()
		.replace(/h(?:ou)?rs?/, 'h')
		.replace(/min(?:ute)?s?/, 'm');
	if (text === '') return null;
	const clock = text.match(/^(\d+):([0-5]\d)\s*h?$/) ?? text.match(/^(\d+)\s*h\s*([0-5]?\d)\s*m?$/);
	if (clock) return Number(clock[1]) + Number(clock[2]) / 60;
	const decimal = text.match(/^(-?(?:\d+[.,]?\d*|[.,]\d+))\s*h?$/);
	return decimal ? Number(decimal[1].replace(',', '.')) : NaN;
}

/** Text that `parseHours` reads back as `hours`: "7.5", but "7:20" for a third of an hour. */
export function hoursAsText(hours) {
	if (hours === null) return '';
	const minutes = Math.round(hours * 60);
	const clock = `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
	return String(hours).length > clock.length + 1 && parseHours(clock) === hours
		? clock
		: String(hours);
}
