import { bandOf, baselineOf, scoreOf } from '../score';

const score = (inputs) => scoreOf({ zHrv: 0, zRestingHr: 0, sleepHours: null, ...inputs }).score;

test.each([
	[0, 'low'],
	[39, 'low'],
	[40, 'moderate'],
	[59, 'moderate'],
	[60, 'good'],
	[79, 'good'],
	[80, 'optimal'],
	[100, 'optimal'],
])('a score of %i is %s', (value, band) => expect(bandOf(value)).toBe(band));

test.each([
	[null, 60],
	[0, 50],
	[4.99, 50],
	[5, 60],
	[6.99, 60],
	[7, 65],
])('%s hours of sleep score %i on a usual day', (sleepHours, expected) => {
	expect(score({ sleepHours })).toBe(expected);
});

test('HRV counts 20 points an SD, a higher resting rate takes 10, and the total is clamped', () => {
	expect(score({ zHrv: 1 })).toBe(80);
	expect(score({ zRestingHr: 1 })).toBe(50);
	expect(score({ zHrv: 0.03 })).toBe(61);
	expect(score({ zHrv: 9 })).toBe(100);
	expect(score({ zHrv: -9 })).toBe(0);
});

test('the baseline needs three values, and uses the sample SD of their logs, at least 0.05', () => {
	expect(baselineOf([50, 60])).toBeNull();
	const spread = baselineOf([3.9, 4, 4.1].map(Math.exp));
	expect(spread.usual).toBeCloseTo(Math.exp(4));
	expect(spread.low).toBeCloseTo(Math.exp(3.9));
	expect(spread.zOf(Math.exp(4.2))).toBeCloseTo(2);
	expect(baselineOf([50, 50, 50]).zOf(50 * Math.exp(0.05))).toBeCloseTo(1);
});
