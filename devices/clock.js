/** The device's time and zone. */
export const clock = {
	now: () => Date.now(),
	offsetMinutesAt: (atMs) => 0 - new Date(atMs).getTimezoneOffset(),
};
