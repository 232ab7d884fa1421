import { max, mean, min } from 'simple-statistics';
import { formatCount, formatWhole } from '@/lib/format';
import { BAND_LABELS, bandOf } from '@/lib/recovery/score';

/** "Average 48 ms, from 41 to 57, on 6 days". Null for a series with no values. */
export function summariseSeries({ points, unit }) {
	const values = points.map(({ y }) => y).filter((y) => y !== null);
	if (values.length === 0) return null;
	const [lowest, highest] = [formatWhole(min(values)), formatWhole(max(values))];
	const spread = lowest === highest ? '' : `, from ${lowest} to ${highest},`;
	return `Average ${formatWhole(mean(values), unit)}${spread} on ${formatCount(values.length, 'day')}`;
}

/** One day of a series, with its baseline or its band where it has one. */
export function describeSeriesDay({ metric, unit, points, layers }, date) {
	const on = (list) => list.find((point) => point.date === date) ?? {};
	const { y } = on(points);
	if (y == null) return 'no reading';
	if (metric === 'score') return `${y}, ${BAND_LABELS[bandOf(y)]}`;
	const value = formatWhole(y, unit);
	const usual = layers.length > 1 ? on(layers[0].points) : {};
	if (usual.low != null)
		return `${value} (usual ${formatWhole(usual.low)}–${formatWhole(usual.high)})`;
	return usual.y == null ? value : `${value} (baseline ${formatWhole(usual.y)})`;
}
