import { estimateImpacts, lifestyleInsights } from '..';
import { fourBadDays } from './make-days';

const row = (tag, changes) => ({
	tag,
	daysWith: 6,
	meanChange: -0.15,
	effect: -0.1,
	isFinding: false,
	...changes,
});

test('four alcohol days, each followed by HRV 20% lower, give a finding', () => {
	expect(lifestyleInsights(estimateImpacts(fourBadDays()))).toEqual([
		{
			ruleId: 'lifestyle:alcohol',
			title: 'Alcohol is associated with lower HRV',
			body: expect.stringContaining('20% lower on the 4 mornings'),
			metric: 'hrv',
			premium: true,
			tag: 'alcohol',
		},
	]);
});

test('weaker drops share one card that says it may be chance', () => {
	const insights = lifestyleInsights([row('stress'), row('sauna', { meanChange: -0.3 })]);
	expect(insights).toMatchObject([{ title: 'Worth watching', tag: 'sauna' }]);
	expect(insights[0].body).toMatch(/^sauna \(30% lower.* and Stress \(15% lower.*may be chance/);
});

test('the card starts at exactly 10% lower on four mornings', () => {
	const count = (changes) => lifestyleInsights([row('stress', changes)]).length;
	expect(count({ meanChange: 45 / 50 - 1, daysWith: 4 })).toBe(1);
	expect(count({ meanChange: -0.099 })).toBe(0);
	expect(count({ daysWith: 3 })).toBe(0);
	expect(count({ meanChange: null })).toBe(0);
});

test('a helpful habit can be a finding', () => {
	const [insight] = lifestyleInsights([
		row('meditation', { meanChange: 0.1, effect: 0.12, isFinding: true }),
	]);
	expect(insight.title).toBe('Meditation is associated with higher HRV');
});

test('nothing is announced while the plain and adjusted figures disagree', () => {
	expect(lifestyleInsights([row('workout', { meanChange: 0.02, isFinding: true })])).toEqual([]);
});
