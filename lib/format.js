import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { daysBetween, HOUR_MS, MINUTE_MS } from './days';

export const MISSING = '–';

/** A day in a date-fns `pattern`, the same in every zone. */
export const formatDate = (day, pattern = 'MMM d') => format(parseISO(day), pattern);

/** "Today", "Yesterday" or "Mon, Mar 2", with the year when it is not this one. */
export function formatDay(day, today) {
	const relative = { 0: 'Today', 1: 'Yesterday' }[daysBetween(day, today)];
	return (
		relative ??
		formatDate(day, day.slice(0, 4) === today.slice(0, 4) ? 'EEE, MMM d' : 'EEE, MMM d, yyyy')
	);
}

/** "07:05", or "7:05 AM" for the '12h' format. */
export function formatTime(timeOfDayMs, clockFormat) {
	const hour = Math.floor(timeOfDayMs / HOUR_MS) % 24;
	const minute = String(Math.floor(timeOfDayMs / MINUTE_MS) % 60).padStart(2, '0');
	if (clockFormat === '12h') return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
	return `${String(hour).padStart(2, '0')}:${minute}`;
}

/**
 * "7.5 h", or "7 h 30 min" for the 'hours_minutes' format. It rounds down, so that a night just
 * short of a threshold never reads as having met it. Hours such as 7.25 read as they were typed.
 */
export function formatSleep(hours, sleepFormat) {
	if (hours == null) return MISSING;
	const minutes = Math.floor(hours * 60 + 1e-6);
	if (sleepFormat !== 'hours_minutes') {
		return `${Number(hours.toFixed(2)) === hours ? hours : Math.floor(minutes / 6) / 10} h`;
	}
	return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

/** A whole number, with its unit if one is given; a dash for null. */
export function formatWhole(value, unit) {
	if (value == null) return MISSING;
	return unit ? `${Math.round(value)} ${unit}` : `${Math.round(value)}`;
}

/** "+5" or "−3", rounded to `digits` decimals, with no sign on what rounds to zero. */
export function formatSigned(value, digits = 0) {
	const size = Math.abs(value).toFixed(digits);
	return Number(size) === 0 ? size : `${value > 0 ? '+' : '−'}${size}`;
}

/** "1 day", "1,200 days". */
export function formatCount(count, noun, plural = `${noun}s`) {
	return `${count.toLocaleString('en-US')} ${count === 1 ? noun : plural}`;
}
