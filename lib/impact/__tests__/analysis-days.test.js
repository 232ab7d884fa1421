import { shiftDay } from '@/lib/days';
import { buildAnalysisDays, estimateImpacts } from '..';
import { FIRST_DAY } from './make-days';

const CAMERA = 'camera:rmssd';
const WATCH = 'wearable:sdnn:Watch';
const dayAt = (i) => shiftDay(FIRST_DAY, i);
const entry = (i, tags, rest) => ({
	date: dayAt(i),
	activities: tags.map((tag) => ({ tag, intensity: null })),
	nothingToReport: false,
	...rest,
});
const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));
const build = (count, summaries, entries) =>
	buildAnalysisDays({ summaries, entries, from: dayAt(0), to: dayAt(count - 1) });

test('only an activity or "nothing to report" makes a day logged', () => {
	const entries = [
		entry(0, ['stress']),
		entry(1, [], { nothingToReport: true }),
		entry(2, [], { sleepHours: 7 }),
	];
	const { days, seriesKey } = build(4, [], entries);
	expect(days.map((day) => day.tags)).toEqual([['stress'], [], null, null]);
	expect(days[2].sleepHours).toBe(7);
	expect(seriesKey).toBeNull();
});

test('changing from camera to wearable halfway creates no effect', () => {
	const summaries = times(60, (i) => ({
		date: dayAt(i),
		analysisHrv: i < 30 ? { [CAMERA]: 70 } : { [WATCH]: 35 },
	}));
	const drinks = (i) => (i < 30 ? i % 7 === 0 : i % 4 !== 0);
	const entries = times(60, (i) => entry(i, [drinks(i) ? 'alcohol' : 'workout']));
	const { days, seriesKey } = build(60, summaries, entries);
	expect(seriesKey).toBe(WATCH);
	expect(estimateImpacts(days)).toMatchObject([
		{ meanChange: 0, effect: 0 },
		{ meanChange: 0, effect: 0 },
	]);
});

test('the series that covers the logged days wins over a longer one', () => {
	const summaries = times(60, (i) => ({
		date: dayAt(i),
		analysisHrv: { [i < 50 ? WATCH : CAMERA]: 50 },
	}));
	expect(
		build(
			60,
			summaries,
			times(5, (i) => entry(52 + i, ['stress']))
		).seriesKey
	).toBe(CAMERA);
});

test('a wearable wins a tie with the camera', () => {
	const summaries = times(9, (i) => ({
		date: dayAt(i),
		analysisHrv: { [WATCH]: 40, [CAMERA]: 50 },
	}));
	expect(build(9, summaries, []).seriesKey).toBe(WATCH);
});

test('resting heart rates of two kinds are not mixed', () => {
	const summaries = ['camera', 'camera', 'health', 'health'].map((restingHrSource, i) => ({
		date: dayAt(i),
		restingHrBpm: 60,
		restingHrSource,
	}));
	expect(build(4, summaries, []).days.map((day) => day.restingHrBpm)).toEqual([null, null, 60, 60]);
});

test("someone's own tag cannot pass for short sleep", () => {
	expect(build(1, [], [entry(0, ['short_sleep'])]).days[0].tags).toEqual(['short sleep']);
});
