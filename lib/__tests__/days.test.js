import fc from 'fast-check';
import { dayRange, daysBetween, HOUR_MS, shiftDay, wallClock } from '@/lib/days';

test('shifting a day and measuring the distance agree', () => {
	fc.assert(
		fc.property(fc.integer({ min: -4000, max: 4000 }), (days) => {
			expect(daysBetween('2026-03-29', shiftDay('2026-03-29', days))).toBe(days);
		})
	);
});

test('a range includes both ends, and is empty when it runs backwards', () => {
	expect(dayRange('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
	expect(dayRange('2028-03-05', '2028-03-01')).toEqual([]);
});

test('one instant falls on different days on either side of UTC', () => {
	const atMs = Date.parse('2026-08-22T02:00:00Z');
	expect(wallClock(atMs, -420)).toEqual({ date: '2026-08-21', timeOfDayMs: 19 * HOUR_MS });
	expect(wallClock(atMs, 330)).toEqual({ date: '2026-08-22', timeOfDayMs: 7.5 * HOUR_MS });
});
