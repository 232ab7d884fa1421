import { MINUTE_MS } from './days';

const MAX_ZONES = 1000;
const clocks = new Map();

function clockIn(timeZone) {
	try {
		const numeric = 'numeric';
		const date = { year: numeric, month: numeric, day: numeric };
		const time = { hour: numeric, minute: numeric, hourCycle: 'h23' };
		return new Intl.DateTimeFormat('en-US', { timeZone, ...date, ...time });
	} catch {
		return null;
	}
}

/** Minutes east of UTC in a named zone ("Europe/Paris") at an instant; null for an unknown name. */
export function zoneOffsetMinutes(zoneName, atMs) {
	if (!zoneName) return null;
	if (!clocks.has(zoneName)) {
		if (clocks.size >= MAX_ZONES) clocks.clear();
		clocks.set(zoneName, clockIn(zoneName));
	}
	const clock = clocks.get(zoneName);
	if (!clock) return null;
	const [month, day, year, hour, minute] = clock.format(atMs).match(/\d+/g).map(Number);
	return (
		Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(atMs / MINUTE_MS)
	);
}
