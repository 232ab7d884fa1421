import { useMemo } from 'react';
import Chart from '@/components/charts/Chart';
import Widget from '@/components/ui/widget';
import { formatWhole } from '@/lib/format';
import { READING_MS } from '@/lib/pulse';
import { beatsOf, formatRateRange, tracePoints } from '@/lib/reading-display';

const TRACES = {
	hrv_hr: { title: 'Beat intervals', unit: 'ms', valueOf: (beat) => beat.intervalMs },
	hr_only: { title: 'Beat by beat', unit: 'bpm', valueOf: (beat) => beat.heartRateBpm },
};

function chartOf(reading) {
	const beats = beatsOf(reading);
	const seconds = READING_MS[reading.kind] / 1000;
	const ticks = [0, 1, 2, 3].map((third) => (third * seconds) / 3);
	return {
		xAxis: { domain: [0, seconds], ticks: ticks.map((x) => ({ x, label: `${x} s` })) },
		layers: [{ type: 'line', points: tracePoints(beats, TRACES[reading.kind].valueOf) }],
		summary: `${beats.length} beats over ${seconds} seconds, ranging ${formatRateRange(reading)} bpm`,
		describe(x) {
			const { intervalMs, heartRateBpm } = beats.find(({ second }) => second === x);
			const values = `${formatWhole(intervalMs, 'ms')}, ${formatWhole(heartRateBpm, 'bpm')}`;
			return `At ${formatWhole(x, 's')}: ${values}`;
		},
	};
}

/** A camera reading's accepted beats over time: intervals for HRV, the rate for heart rate. */
export default function BeatTrace({ reading, height }) {
	const chart = useMemo(() => chartOf(reading), [reading]);
	const { title, unit } = TRACES[reading.kind];
	return (
		<Widget title={title} aside={unit} className="pb-1">
			<Chart {...chart} height={height} />
		</Widget>
	);
}
