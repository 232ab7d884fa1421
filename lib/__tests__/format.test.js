import { HOUR_MS, MINUTE_MS } from '../days';
import {
	formatCount,
	formatDay,
	formatSigned,
	formatSleep,
	formatTime,
	formatWhole,
	MISSING,
} from '../format';

test.each([
	['2026-03-09', 'Today'],
	['2026-03-08', 'Yesterday'],
	['2026-03-02', 'Mon, Mar 2'],
	['2026-03-10', 'Tue, Mar 10'],
	['2025-12-31', 'Wed, Dec 31, 2025'],
])('%s reads as %s on 9 March 2026', (day, text) => {
	expect(formatDay(day, '2026-03-09')).toBe(text);
});

test.each([
	[0, '00:00', '12:00 AM'],
	[7 * HOUR_MS + 5 * MINUTE_MS, '07:05', '7:05 AM'],
	[12 * HOUR_MS, '12:00', '12:00 PM'],
	[24 * HOUR_MS - 1, '23:59', '11:59 PM'],
])('%i ms into the day is %s or %s', (timeOfDayMs, long, short) => {
	expect([formatTime(timeOfDayMs, '24h'), formatTime(timeOfDayMs, '12h')]).toEqual([long, short]);
});

test.each([
	[7.5, '7.5 h', '7 h 30 min'],
	[8, '8 h', '8 h'],
	[7.25, '7.25 h', '7 h 15 min'],
	[4.99, '4.99 h', '4 h 59 min'],
	[7 + 1 / 3, '7.3 h', '7 h 20 min'],
	[4.1, '4.1 h', '4 h 6 min'],
	[6.999, '6.9 h', '6 h 59 min'],
	[0, '0 h', '0 h'],
	[null, MISSING, MISSING],
	[undefined, MISSING, MISSING],
])('%s hours of sleep is %s or %s', (hours, decimal, split) => {
	expect(formatSleep(hours, 'decimal')).toBe(decimal);
	expect(formatSleep(hours, 'hours_minutes')).toBe(split);
});

test('numbers are whole, a missing one is a dash, and zero has no sign', () => {
	expect([54.5, 0, null].map((value) => formatWhole(value, 'ms'))).toEqual([
		'55 ms',
		'0 ms',
		MISSING,
	]);
	expect([4.6, -3.2, -0.4].map((value) => formatSigned(value))).toEqual(['+5', '−3', '0']);
	expect([1.26, -0.04].map((value) => formatSigned(value, 1))).toEqual(['+1.3', '0.0']);
	expect([1, 1200].map((count) => formatCount(count, 'day'))).toEqual(['1 day', '1,200 days']);
});

test('a rise and a fall of the same size round alike', () => {
	expect([2.5, -2.5].map((value) => formatSigned(value))).toEqual(['+3', '−3']);
});
