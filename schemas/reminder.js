import { z } from 'zod';

const TYPED_TIME = /^(\d{1,2})(?:[:.,h ]?(\d{2}))?\s*(?:([ap])\.?\s?m?\.?)?$/i;

/** "7:30", "07.30", "730", "7" or "7:30 pm" as "HH:mm". Null when it is no time of day. */
function parseTypedTime(text) {
	const [, hours, minutes = '00', half] = TYPED_TIME.exec(text.trim()) ?? [];
	if (hours === undefined || Number(minutes) > 59) return null;
	let hour = Number(hours);
	if (half ? hour < 1 || hour > 12 : hour > 23) return null;
	if (half) hour = (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
	return `${String(hour).padStart(2, '0')}:${minutes}`;
}

export const reminderFormSchema = z.object({
	time: z.string().transform(parseTypedTime).pipe(z.string('Enter a time such as 7:30.')),
});

/** "HH:mm" as milliseconds since midnight. */
export const timeOfDayOf = (time) => Date.parse(`1970-01-01T${time}:00Z`);
