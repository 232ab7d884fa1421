import { palette } from '@/constants/palette';
import { HOUR_MS } from '@/lib/days';
import { formatWhole } from '@/lib/format';
import { needsCheck } from '@/lib/readings';
import { formatSpread } from './wording';

const TICK_HOURS = [0, 6, 12, 18, 24];
/** Past this many, dots are small and see-through, so that a cluster shows its shape. */
const MAX_LARGE_DOTS = 24;

/**
 * The `xAxis`, `layers` and `describe` of one day's Chart, with x in hours since midnight.
 * `timeText(timeOfDayMs)` words a time.
 */
export function hourlyChart({ readings, hours, restingBpm }, timeText) {
	const hourText = (hour) => timeText(hour * HOUR_MS);
	const ranges = hours.map((figures) => ({
		x: figures.hour + 0.5,
		low: figures.minBpm,
		high: figures.maxBpm,
		text: `${hourText(figures.hour)} to ${hourText(figures.hour + 1)}: ${formatSpread(figures)}`,
	}));
	const resting = (restingBpm === null ? [] : [0, 24]).map((x) => ({
		x,
		y: restingBpm,
		text: `Resting: ${formatWhole(restingBpm, 'bpm')}`,
	}));
	const dots = readings
		.filter((reading) => !needsCheck(reading))
		.map(({ timeOfDayMs, heartRateBpm }) => ({
			x: timeOfDayMs / HOUR_MS,
			y: heartRateBpm,
			text: `Camera, ${timeText(timeOfDayMs)}: ${formatWhole(heartRateBpm, 'bpm')}`,
		}));
	const dotStyle = dots.length > MAX_LARGE_DOTS ? { radius: 2, opacity: 0.7 } : { radius: 4 };

	const layers = [
		{ type: 'bars', label: 'Wearable', points: ranges, opacity: 0.8 },
		{
			type: 'line',
			label: `Resting ${formatWhole(restingBpm)}`,
			points: resting,
			color: palette.good,
			dashed: true,
		},
		{ type: 'dots', label: 'Camera', points: dots, color: palette.foreground, ...dotStyle },
	];
	return {
		xAxis: {
			domain: [0, 24],
			ticks: TICK_HOURS.map((x) => ({ x, label: hourText(x).replace(':00 ', ' ') })),
		},
		layers: layers.filter(({ points }) => points.length > 0),
		describe: (x) => [...dots, ...ranges, ...resting].find((point) => point.x === x).text,
	};
}

/** A DayChart's layers for one situation. Readings are occasional, so the line spans days without one. */
export function situationLayers(days, rangeDays) {
	const spreads = days
		.filter(({ count }) => count > 1)
		.map(({ date, minBpm, maxBpm }) => ({ date, low: minBpm, high: maxBpm }));
	const means = days.map(({ date, meanBpm }) => ({ date, y: meanBpm }));
	const thickness = rangeDays > 30 ? 2 : 6;
	return [
		{ type: 'bars', label: 'Lowest to highest', points: spreads, opacity: 0.4, thickness },
		{ type: 'line', label: 'Daily mean', points: means, maxGap: Infinity },
	].filter(({ points }) => points.length > 0);
}
