import { dayNumber } from '@/lib/days';
import { dayAxis } from './axes';

/** Turns layers whose points have a `date` into the chart that layoutChart takes. A missing day is a gap. */
export function dayChart({ from, to, layers }) {
	return {
		xAxis: dayAxis(from, to),
		layers: layers.map((layer) => ({
			maxGap: 1,
			...layer,
			points: layer.points.map((point) => ({ ...point, x: dayNumber(point.date) })),
		})),
	};
}
