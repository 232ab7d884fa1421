import { dayChart } from '@/lib/charts/days';
import { dayFromNumber } from '@/lib/days';
import { formatDate } from '@/lib/format';
import Chart from './Chart';

/** A Chart on a date axis. Points have a `date` in place of `x`, and `describe` is given a date. */
export default function DayChart({ from, to, layers, describe, ...rest }) {
	function describeDay(x) {
		const date = dayFromNumber(x);
		return `${formatDate(date, 'EEE, MMM d')}: ${describe(date)}`;
	}
	return <Chart {...dayChart({ from, to, layers })} describe={describe && describeDay} {...rest} />;
}
