import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Watch from 'lucide-react-native/icons/watch';
import { View } from 'react-native';
import Badge from '@/components/ui/badge';
import Button from '@/components/ui/button';
import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { tagLabel } from '@/constants/tags';
import { useFormat } from '@/hooks/useFormat';
import { formatCount, formatWhole } from '@/lib/format';
import { BAND_LABELS } from '@/lib/recovery/score';
import ReadingRow from './ReadingRow';

function DayHeading({ date, recoveryScore, band }) {
	return (
		<View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-1 pt-4">
			<Text variant="heading">{useFormat().day(date)}</Text>
			{band && <Badge label={`${recoveryScore} ${BAND_LABELS[band]}`} color={palette[band]} />}
		</View>
	);
}

function MoreRow({ date, hiddenCount }) {
	return (
		<Button
			variant="link"
			label={formatCount(hiddenCount, 'more reading')}
			onPress={() => router.navigate(`/day?date=${date}`)}
		/>
	);
}

function BackgroundRow({ date, count, minBpm, maxBpm }) {
	return (
		<ListRow
			card
			icon={Watch}
			title={`${formatWhole(minBpm)} to ${formatWhole(maxBpm, 'bpm')}`}
			detail={`${formatCount(count, 'sample')} · Wearable`}
			onPress={() => router.navigate(`/heart-rate?date=${date}`)}
		/>
	);
}

function EntryRow({ date, entry }) {
	const format = useFormat();
	const activities = entry.nothingToReport
		? 'Nothing to report'
		: entry.activities.map(({ tag }) => tagLabel(tag)).join(', ');
	const sleep = [
		entry.sleepHours !== null && `Slept ${format.sleep(entry.sleepHours)}`,
		entry.sleepQuality && `Sleep quality ${entry.sleepQuality}/5`,
	];
	return (
		<ListRow
			card
			icon={NotebookPen}
			title={activities || 'Context log'}
			detail={sleep.filter(Boolean).join(' · ')}
			onPress={() => router.navigate(`/log?date=${date}`)}
		>
			{entry.note ? (
				<Text className="text-sm" numberOfLines={2}>
					{entry.note}
				</Text>
			) : null}
		</ListRow>
	);
}

/** A day's heading, with its score, and its rows. */
export default function DayRows({
	date,
	recoveryScore,
	band,
	readings,
	hiddenCount,
	background,
	entry,
}) {
	return (
		<>
			<DayHeading date={date} recoveryScore={recoveryScore} band={band} />
			{readings.map((reading, place) => (
				// Keyed by place, so that a recycled day reuses its rows.
				<ReadingRow key={place} reading={reading} />
			))}
			{hiddenCount > 0 && <MoreRow date={date} hiddenCount={hiddenCount} />}
			{background && <BackgroundRow {...background} />}
			{entry && <EntryRow date={date} entry={entry} />}
		</>
	);
}
