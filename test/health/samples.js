import { DAY_MS, HOUR_MS } from '@/lib/days';

export const TODAY = '2027-01-06';

/** The instant of a UTC hour, `daysAgo` before today. */
export const at = (daysAgo, hour) => Date.parse(TODAY) - daysAgo * DAY_MS + hour * HOUR_MS;

const point = (type) => (externalId, start, value, more) => ({
	externalId,
	type,
	start,
	end: start,
	value,
	...more,
});

export const rmssd = point('hrv_rmssd');
export const sdnn = point('hrv_sdnn');
export const resting = point('resting_hr');
export const pulse = point('hr');
export const asleep = (externalId, start, end, more) =>
	point('sleep_asleep')(externalId, start, null, { end, ...more });

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** A 06:00 value for each of the seven days before today, around `valueMs`. */
export const pastWeek = (make, valueMs, more) =>
	times(7, (i) => make(`${valueMs}-${i}`, at(i + 1, 6), valueMs + (i % 3) - 1, more));
