import fc from 'fast-check';
import { HOUR_MS } from '../days';
import { sleepHoursByNight } from '../sleep';

const DAY = '2026-06-17';
const NEXT_DAY = '2026-06-18';

/** The nights made by spans given in UTC hours from the start of DAY. */
function nightsOf(spans, offsetMinutes = 0) {
	const intervals = spans
		.map((span) => span.map((hour) => Date.parse(DAY) + hour * HOUR_MS))
		.map(([startMs, endMs]) => ({ startMs, endMs, offsetMinutes }))
		.sort((a, b) => a.startMs - b.startMs);
	return Object.fromEntries(sleepHoursByNight(intervals));
}

// prettier-ignore
test.each([
	['overlapping intervals count once', [[-1, 6], [0, 7], [2, 3]], { [DAY]: 8 }],
	['time awake is not sleep', [[-1, 2], [2.5, 6]], { [DAY]: 6.5 }],
	['a night may start at 18:00 the day before', [[-6, -4], [0, 5]], { [DAY]: 7 }],
	['a stretch that starts before noon is kept whole', [[11.75, 15.75]], { [DAY]: 4 }],
	['a stretch that starts in the afternoon is a nap', [[12, 13], [17.75, 19]], {}],
	['an hour awake continues a stretch past noon', [[6, 12], [13, 14]], { [DAY]: 7 }],
	['a longer time awake ends it', [[6, 12], [13.25, 14]], { [DAY]: 6 }],
	['the evening belongs to the next day', [[0, 6], [18, 20]], { [DAY]: 6, [NEXT_DAY]: 2 }],
	['an interval of no length makes no night', [[3, 3]], {}],
])('%s', (_, spans, expected) => expect(nightsOf(spans)).toEqual(expected));

test('a night is placed by the zone in which it was slept', () => {
	expect(nightsOf([[13, 21]], 540)).toEqual({ [NEXT_DAY]: 8 });
	expect(nightsOf([[13, 21]], -480)).toEqual({ [DAY]: 8 });
});

test('a night is as long as the quarter hours that any interval covers', () => {
	const span = fc.tuple(fc.integer({ min: -24, max: 47 }), fc.integer({ min: 1, max: 20 }));
	fc.assert(
		fc.property(fc.array(span, { minLength: 1 }), (spans) => {
			const covered = new Set(
				spans.flatMap(([first, length]) => Array.from({ length }, (_, step) => first + step))
			);
			const hours = spans.map(([first, length]) => [first / 4, (first + length) / 4]);
			expect(nightsOf(hours)).toEqual({ [DAY]: covered.size / 4 });
		})
	);
});
