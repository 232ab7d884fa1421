import { MINUTE_MS } from '@/lib/days';

// "2026-03-29 07:05:00 +0100", and the 12-hour form that iOS prints under some regional settings.
const TIMESTAMP =
	/^\s*(20\d\d)-(\d\d)-(\d\d)[ T](\d\d?)[:.]([0-5]\d)[:.]([0-5]\d)(?:\.\d+)?\s*(?:([ap])\.?\s?m\.?\s*)?(?:Z|([+-])([01]\d):?([0-5]\d))\s*$/i;
const DECIMAL = /^\s*\d+([.,]\d+)?(e[+-]?\d+)?\s*$/i;

/** Epoch milliseconds. Null without an offset, for a date that does not exist, or before 2000. */
export function parseInstant(text) {
	const match = TIMESTAMP.exec(text);
	if (!match) return null;
	const [, year, month, day, hour, minute, second, half, sign, offsetHours, offsetMinutes] = match;
	const hourOfDay = half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
	const clock = new Date(Date.UTC(year, month - 1, day, hourOfDay, minute, second));
	if (clock.getUTCMonth() !== month - 1 || clock.getUTCDate() !== Number(day)) return null;
	const offset = sign ? (offsetHours * 60 + Number(offsetMinutes)) * (sign === '-' ? -1 : 1) : 0;
	return clock.getTime() - offset * MINUTE_MS;
}

/** A number of 0 or more with a decimal point or comma; null for anything else. */
export function parseDecimal(text) {
	const value = DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
	return Number.isFinite(value) ? value : null;
}
