// Hermes caches the zone behind `Date` for as long as the app runs, and React Native never resets
// it (facebook/hermes#1751). `Intl` asks the system each time, but is far slower.
import { zoneOffsetMinutes } from '@/lib/time-zone';

const ZONE_FRESH_MS = 1000;

const systemZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

const zoneAtLaunch = systemZone();
let checkedAt = Date.now();
let movedTo = null;

/** The system's zone, or null as long as it has never left the one that the app was launched in. */
function zoneAfterMoving() {
	if (Math.abs(Date.now() - checkedAt) >= ZONE_FRESH_MS) {
		checkedAt = Date.now();
		const zone = systemZone();
		if (movedTo !== null || zone !== zoneAtLaunch) movedTo = zone;
	}
	return movedTo;
}

/** The phone's time and zone. */
export const clock = {
	now: () => Date.now(),
	offsetMinutesAt: (atMs) =>
		zoneOffsetMinutes(zoneAfterMoving(), atMs) ?? 0 - new Date(atMs).getTimezoneOffset(),
};
