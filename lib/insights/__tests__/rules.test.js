import fc from 'fast-check';

import { shiftDay } from '@/lib/days';

import { findInsights } from '..';

const TODAY = '2026-03-10';

/** `days` runs backwards from today; null is a day without data. */
function insightsFor(days) {
	const dated = days.flatMap((day, i) => (day ? [{ ...day, date: shiftDay(TODAY, -i) }] : []));
	const entries = dated.map(({ date, tags = [] }) => ({
		date,
		activities: tags.map((tag) => ({ tag, intensity: null })),
	}));
	const describeSleep = (hours) => `${hours} h`;
	return findInsights({ today: TODAY, summaries: dated, entries, describeSleep });
}

const rule = (ruleId) => (days) => insightsFor(days).find((found) => found.ruleId === ruleId);
const hrv = (morningHrvMs, baselineHrvMs = 50) => ({
	morningHrvMs,
	baselineHrvMs,
	baselineLowMs: 45,
	baselineHighMs: 55,
});

describe('the daily stress insight', () => {
	test.each([
		[null, 'Take a quiet minute'],
		[{ morningHrvMs: 48, baselineHrvMs: null }, 'Getting to know your usual'],
		[hrv(44.9), 'Go easy on yourself today'],
		[hrv(45), 'A steady start'],
		[hrv(55), 'A steady start'],
		[hrv(55.1), 'A calm start'],
	])('for %j is "%s"', (today, title) => {
		expect(rule('daily_stress')([today])).toMatchObject({ title, metric: 'stress' });
	});

	test.each([46, 56])('agrees with a low score though HRV, at %d ms, is not low', (ms) => {
		expect(rule('daily_stress')([{ ...hrv(ms), band: 'low' }])).toMatchObject({
			title: 'Go easy on yourself today',
			body: expect.stringContaining('usual range, but your Recovery Score is low'),
		});
	});

	test.each([
		[{ band: 'good' }, true],
		[{ band: 'moderate' }, false],
		[{ band: 'good', restingHrBpm: 60, baselineRestingHrBpm: 55 }, false],
	])('with high HRV and %j, urges something demanding: %s', (day, urges) => {
		const { body } = rule('daily_stress')([{ ...hrv(56), ...day }]);
		expect(body.includes('something demanding')).toBe(urges);
	});

	test('quotes the reading and the baseline', () => {
		expect(rule('daily_stress')([hrv(41.6)]).body).toContain('42 ms against a baseline of 50 ms');
	});
});

describe('HRV below baseline 3 days running', () => {
	const find = rule('low_hrv_streak');

	test('holds on the third day, however small the gap', () => {
		const { body } = find([hrv(49.9), hrv(49.9), hrv(49.9)]);
		expect(body).toContain('49.9 ms against a baseline of 50 ms');
		expect(body).toContain('lighter training and more rest');
	});

	test.each([
		['two days', [hrv(40), hrv(40), hrv(50)]],
		['a streak that ended yesterday', [hrv(50), hrv(40), hrv(40), hrv(40)]],
		['a missed morning', [hrv(40), null, hrv(40), hrv(40)]],
		['no baseline', [hrv(40), hrv(40), hrv(40, null)]],
		['rounding error', Array(3).fill(hrv(50, 50.00000000000001))],
	])('does not hold for %s', (_, days) => expect(find(days)).toBeUndefined());
});

describe('resting heart rate 5 bpm above baseline', () => {
	const find = (restingHrBpm, baselineRestingHrBpm) =>
		rule('raised_resting_rate')([{ restingHrBpm, baselineRestingHrBpm }]);

	test('holds at 5', () => {
		expect(find(60, 55.00000000000001).body).toMatch(/60 bpm .* 55 bpm.*water.*rest/);
	});

	test.each([
		[59.9, 55],
		[60, null],
		[null, 55],
	])('does not hold for %s against %s', (today, usual) => {
		expect(find(today, usual)).toBeUndefined();
	});
});

describe('sleep under 6 h 2 nights running', () => {
	const find = (...nights) => rule('short_sleep')(nights.map((sleepHours) => ({ sleepHours })));

	test('holds just under 6, and for a night with no sleep', () => {
		expect(find(5.9, 0).body).toMatch(/5.9 h last night and 0 h the night before.*bedtime/);
	});

	test.each([
		[5, 6],
		[6, 5],
		[5, null],
	])('does not hold for %s after %s', (...nights) => expect(find(...nights)).toBeUndefined());
});

describe('effort for today', () => {
	const find = rule('effort_for_today');

	test.each([
		[39, 'low', 'Make today a rest day'],
		[40, 'moderate', 'Keep the effort easy'],
		[60, 'good', 'Train as planned'],
		[80, 'optimal', 'Ready for more'],
	])('follows a score of %i', (recoveryScore, band, title) => {
		const body = expect.stringContaining(`is ${recoveryScore} (${band})`);
		expect(find([{ recoveryScore, band }])).toMatchObject({ title, body });
	});

	test('needs a score today', () => {
		expect(find([null, { recoveryScore: 70, band: 'good' }])).toBeUndefined();
	});

	test('does not urge training beside advice to rest', () => {
		const today = {
			recoveryScore: 80,
			band: 'optimal',
			restingHrBpm: 60,
			baselineRestingHrBpm: 55,
		};
		expect(find([today]).title).toBe('Keep the effort easy');
	});

	test('does not urge training beside "Go easy on yourself today"', () => {
		const today = { ...hrv(44.9), recoveryScore: 62, band: 'good' };
		expect(find([today]).title).toBe('Keep the effort easy');
	});
});

describe('stress logged on 3 of 7 days', () => {
	const find = rule('stressful_week');
	const stress = { tags: ['stress'] };

	test('holds at 3', () => {
		const { body } = find([stress, { tags: ['meditation'] }, stress, null, null, null, stress]);
		expect(body).toMatch(/3 of the last 7 days.*meditated on 1/);
	});

	test('does not count the eighth day', () => {
		expect(find([stress, null, stress, null, null, null, null, stress])).toBeUndefined();
	});
});

test('any week has exactly one free insight, and no text has a hole or a diagnosis', () => {
	const maybe = (min, max) => fc.option(fc.double({ min, max, noNaN: true }));
	const day = fc.record({
		morningHrvMs: maybe(5, 200),
		baselineHrvMs: maybe(5, 200),
		baselineLowMs: maybe(5, 200),
		baselineHighMs: maybe(5, 200),
		restingHrBpm: maybe(35, 100),
		baselineRestingHrBpm: maybe(35, 100),
		sleepHours: maybe(0, 16),
		tags: fc.subarray(['stress', 'meditation']),
	});
	fc.assert(
		fc.property(fc.array(fc.option(day), { maxLength: 8 }), (days) => {
			const insights = insightsFor(days);
			expect(insights.filter(({ premium }) => !premium)).toEqual([insights[0]]);
			for (const { title, body } of insights) {
				expect(title + body).not.toMatch(/NaN|null|undefined|diagnos|disease|you have/i);
			}
		})
	);
});
