import { View } from 'react-native';
import Banner from '@/components/ui/banner';
import Headline from '@/components/ui/headline';
import Text from '@/components/ui/text';
import { formatWhole } from '@/lib/format';
import { formatRateRange } from '@/lib/reading-display';
import { needsCheck } from '@/lib/readings';
import BeatTrace from './BeatTrace';

function figuresOf(reading) {
	const rate = { label: 'Heart rate', value: formatWhole(reading.heartRateBpm), unit: 'bpm' };
	const range = { label: 'Range', value: formatRateRange(reading), unit: 'bpm' };
	const quality = {
		label: 'Clear beats',
		value: formatWhole(100 * reading.qualityScore),
		unit: '%',
	};
	if (reading.kind === 'hr_only') return [rate, range, quality];
	return [
		{ label: 'HRV (RMSSD)', value: formatWhole(reading.rmssdMs), unit: 'ms' },
		rate,
		range,
		{ label: 'SDNN', value: formatWhole(reading.sdnnMs), unit: 'ms' },
		quality,
	];
}

/** A camera reading's headline value, its other figures and its beat-by-beat trace. */
export default function ReadingFigures({ reading }) {
	const [headline, ...others] = figuresOf(reading);
	return (
		<>
			<Headline {...headline} />
			{needsCheck(reading) && (
				<Banner
					tone="warning"
					title="Check reading"
					message="A value is outside the expected range, so it is left out of your baseline."
				/>
			)}
			<View className="flex-row flex-wrap justify-evenly gap-x-4 gap-y-2">
				{others.map(({ label, value, unit }) => (
					<View key={label} accessible className="items-center">
						<Text variant="caption">{label}</Text>
						<Text variant="strong">
							{value}
							<Text variant="caption"> {unit}</Text>
						</Text>
					</View>
				))}
			</View>
			<BeatTrace reading={reading} height={130} />
		</>
	);
}
