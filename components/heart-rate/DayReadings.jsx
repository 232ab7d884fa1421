import { router } from 'expo-router';
import { useState } from 'react';
import CheckBadge from '@/components/readings/CheckBadge';
import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { SITUATION_LABELS } from '@/constants/tags';
import { useFormat } from '@/hooks/useFormat';
import { formatWhole } from '@/lib/format';

const FIRST_ROWS = 3;
const MORE_ROWS = 20;

function detailOf({ seriesId, kind, situation }) {
	if (seriesId) return 'Guided series';
	return kind === 'hrv_hr' ? 'HRV reading' : SITUATION_LABELS[situation];
}

/** The day's camera readings, latest first and a few at a time, so that what follows stays in reach. */
export default function DayReadings({ readings }) {
	const { time } = useFormat();
	const [rows, setRows] = useState(FIRST_ROWS);
	if (readings.length === 0) return null;

	const shown = readings.slice(-rows).reverse();
	const hidden = readings.length - shown.length;
	const more = {
		label: `Show ${Math.min(hidden, MORE_ROWS)} earlier`,
		onPress: () => setRows(rows + MORE_ROWS),
	};
	return (
		<Widget
			title="Camera readings"
			aside={hidden > 0 ? `${shown.length} of ${readings.length}` : null}
			link={hidden > 0 ? more : null}
			flush
		>
			{shown.map((reading) => (
				<ListRow
					key={reading.id}
					title={time(reading.timeOfDayMs)}
					detail={detailOf(reading)}
					value={<Text variant="strong">{formatWhole(reading.heartRateBpm, 'bpm')}</Text>}
					onPress={() => router.navigate(`/reading?id=${reading.id}`)}
				>
					<CheckBadge reading={reading} />
				</ListRow>
			))}
		</Widget>
	);
}
