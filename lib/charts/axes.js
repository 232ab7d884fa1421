import { dayFromNumber, dayNumber } from '@/lib/days';
import { formatDate } from '@/lib/format';

/** Three to six round values that enclose `low` to `high`, at least 1 apart, and below 0 only if `low` is. */
export function roundTicks(low, high) {
	const rough = Math.max((high - low) / 4, 1);
	const magnitude = 10 ** Math.floor(Math.log10(rough));
	const step = [1, 2, 5, 10].find((factor) => factor * magnitude >= rough) * magnitude;
	const padding = high - low <= step ? 1 : 0;
	const first = Math.max(Math.floor(low / step) - padding, low < 0 ? -Infinity : 0);
	const last = Math.max(Math.ceil(high / step) + padding, first + 2);
	return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step);
}

/** An x axis in day numbers from `from` to `to`: weekdays for a week, otherwise about four dates. */
export function dayAxis(from, to) {
	const [first, last] = [dayNumber(from), dayNumber(to)];
	const isWeek = last - first < 7;
	const step = isWeek ? 1 : Math.floor((last - first) / 3);
	const ticks = [];
	for (let x = last; x >= first; x -= step) {
		ticks.unshift({ x, label: formatDate(dayFromNumber(x), isWeek ? 'EEE' : 'MMM d') });
	}
	return { domain: [first, last], ticks };
}
