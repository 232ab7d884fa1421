import { todayOf } from '@/lib/clock';

const NOW_MS = Date.parse('2026-06-17T22:30:00Z');
let systemZone;

/** A phone's clock, started in Paris. As on Hermes, `Date` never hears of a later change of zone. */
function startInParis() {
	systemZone = 'Europe/Paris';
	jest.useFakeTimers({ now: NOW_MS, doNotFake: ['Intl'] });
	jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-120);
	jest
		.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
		.mockImplementation(() => ({ timeZone: systemZone }));
	jest.resetModules();
	return require('../clock').clock;
}

function travelTo(zone) {
	systemZone = zone;
	jest.advanceTimersByTime(1000);
}

afterEach(() => {
	jest.restoreAllMocks();
	jest.useRealTimers();
});

test('the day follows a change of zone while the app runs', () => {
	const clock = startInParis();
	expect(todayOf(clock)).toBe('2026-06-18');
	travelTo('America/New_York');
	expect(todayOf(clock)).toBe('2026-06-17');
	expect(clock.offsetMinutesAt(Date.parse('2026-01-17'))).toBe(-300);
});

test('back home, an offset that Date cached abroad is not trusted', () => {
	const clock = startInParis();
	travelTo('Asia/Kathmandu');
	expect(clock.offsetMinutesAt(NOW_MS)).toBe(345);
	Date.prototype.getTimezoneOffset.mockReturnValue(-345);
	travelTo('Europe/Paris');
	expect(clock.offsetMinutesAt(NOW_MS)).toBe(120);
});

test('a zone with an unknown name keeps the offset that Date gives', () => {
	const clock = startInParis();
	travelTo('Nowhere/Land');
	expect(clock.offsetMinutesAt(NOW_MS)).toBe(120);
});
