import { makeDays } from '@/lib/impact/__tests__/make-days';
import { describeSeriesDay, summariseSeries } from '@/lib/trends/wording';
import { openStockedApp } from '@/services/settings/__tests__/open-stocked-app';
import { readTrends } from '../read-trends';

const layersByTitle = ({ series }) =>
	Object.fromEntries(series.map(({ title, layers }) => [title, layers.map(({ type }) => type)]));
const valuesOf = ({ points }) => points.map(({ y }) => y).filter((y) => y !== null);

test('a free user gets two plain lines for 7 days, and no more', async () => {
	const app = await openStockedApp(makeDays(20), { isPremium: false });
	const trends = await readTrends(app, 7);
	expect(layersByTitle(trends)).toEqual({
		'Morning HRV (RMSSD)': ['line'],
		'Resting heart rate': ['line'],
	});
	expect(summariseSeries(trends.series[0])).toBe('Average 50 ms on 7 days');
	await expect(readTrends(app, 30)).rejects.toMatchObject({ code: 'premium_required' });
});

test('premium gets the baselines and the score', async () => {
	const days = makeDays(20, (i) => (i === 19 ? { hrvMs: 55 } : {}));
	const { series, to } = await readTrends(await openStockedApp(days), 30);
	expect(series.map((one) => describeSeriesDay(one, to))).toEqual([
		'55 ms (usual 48–53)',
		'60 bpm (baseline 60)',
		'98, Optimal',
	]);
	expect(summariseSeries(series[0])).toBe('Average 50 ms, from 50 to 55, on 20 days');
});

test('RMSSD and SDNN never share a line or a band', async () => {
	const days = makeDays(20, (i) => (i < 10 ? {} : { source: 'wearable', hrvMs: 80 }));
	const [rmssd, sdnn] = (await readTrends(await openStockedApp(days), 30)).series;
	expect([rmssd.title, valuesOf(rmssd)]).toEqual(['Morning HRV (RMSSD)', Array(10).fill(50)]);
	expect([sdnn.title, valuesOf(sdnn)]).toEqual(['Morning HRV (SDNN)', Array(10).fill(80)]);
	expect(Math.max(...rmssd.layers[0].points.map(({ high }) => high))).toBeCloseTo(52.6, 1);
});
