/** The browser's time and zone. Phones get clock.native.js. */
export const clock = {
	now: () => Date.now(),
	offsetMinutesAt: (atMs) => 0 - new Date(atMs).getTimezoneOffset(),
};
