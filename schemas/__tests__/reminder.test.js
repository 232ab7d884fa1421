import { reminderFormSchema } from '../reminder';

test.each([
	['07:30', '07:30'],
	[' 7.30 ', '07:30'],
	['7,30', '07:30'],
	['7h30', '07:30'],
	['730', '07:30'],
	['0730', '07:30'],
	['7', '07:00'],
	['7:30 PM', '19:30'],
	['12:05 a.m.', '00:05'],
	['12pm', '12:00'],
	['23:59', '23:59'],
])('reads %j as %s', (time, expected) => {
	expect(reminderFormSchema.parse({ time }).time).toBe(expected);
});

test.each(['', '24:00', '7:60', '7:5', '13 pm', '0 am', 'early'])('refuses %j', (time) => {
	const { error } = reminderFormSchema.safeParse({ time });
	expect(error.issues[0].message).toBe('Enter a time such as 7:30.');
});
