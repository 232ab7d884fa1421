import { zoneOffsetMinutes } from '../time-zone';

test.each([
	['Europe/Paris', '2026-03-29T00:59:59Z', 60],
	['Europe/Paris', '2026-03-29T01:00:00Z', 120],
	['Europe/Paris', '2026-12-31T23:00:30Z', 60],
	['America/St_Johns', '2026-01-01T01:00:00Z', -210],
	['Asia/Kathmandu', '2026-06-01T12:00:00Z', 345],
	['Nowhere/Special', '2026-06-01T12:00:00Z', null],
	[undefined, '2026-06-01T12:00:00Z', null],
])('%s at %s is %s minutes east of UTC', (zone, instant, minutes) => {
	expect(zoneOffsetMinutes(zone, Date.parse(instant))).toBe(minutes);
});
