import fc from 'fast-check';
import { hoursAsText, parseHours } from '@/lib/context-log';
import { contextEntrySchema, contextFormSchema } from '../context-entry';

const parseForm = (values) =>
	contextFormSchema.safeParse({ sleepHours: '', newTag: '', ...values });

test.each([
	['7.5', 7.5],
	['7,5', 7.5],
	[' 7:30 ', 7.5],
	['7 h 30 min', 7.5],
	['7 hours 30 minutes', 7.5],
	['7hrs 30mins', 7.5],
	['７．５', 7.5],
	['7.5h', 7.5],
	['0', 0],
	['16:00', 16],
	['', null],
])('sleep typed as "%s" is %s hours', (sleepHours, hours) => {
	expect(parseForm({ sleepHours }).data.sleepHours).toBe(hours);
});

test.each([
	['sleepHours', '16:01', /between 0 and 16/],
	['sleepHours', '-1', /between 0 and 16/],
	['sleepHours', '7:75', /7.5 or 7:30/],
	['sleepHours', '1e1', /7.5 or 7:30/],
	['sleepQuality', 6, /1 to 5/],
	['activities', [{ tag: 'alcohol', intensity: 4 }], /1 to 3/],
	['note', 'x'.repeat(501), /500/],
	['newTag', 'x'.repeat(31), /30/],
	['newTag', 'Short  Sleep', /sleep hours/],
])('a bad %s gets an error on its field (%#)', (field, value, message) => {
	const [issue] = parseForm({ [field]: value }).error.issues;
	expect(issue.path[0]).toBe(field);
	expect(issue.message).toMatch(message);
});

test('a tag left in its field is kept', () => {
	expect(parseForm({ newTag: ' Ice  bath ' }).data.activities).toEqual([
		{ tag: 'Ice bath', intensity: null },
	]);
});

test.each(['2026-02-30', '0000-01-01'])('%s is refused as a date', (date) => {
	expect(contextEntrySchema.safeParse({ date }).success).toBe(false);
});

test('stored hours come back unchanged through the form', () => {
	expect(hoursAsText(parseHours('7:20'))).toBe('7:20');
	fc.assert(
		fc.property(fc.nat(15), fc.nat(59), fc.constantFrom(':', ','), (hour, part, separator) => {
			const hours = parseHours(`${hour}${separator}${String(part).padStart(2, '0')}`);
			expect(hours).toBeLessThan(16);
			expect(parseHours(hoursAsText(hours))).toBe(hours);
		})
	);
});
