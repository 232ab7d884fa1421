import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Watch from 'lucide-react-native/icons/watch';
import { memo } from 'react';
import { View } from 'react-native';
import Badge from '@/components/ui/badge';
import Button from '@/components/ui/button';
import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { tagLabel } from '@/constants/tags';
import { useFormat } from '@/hooks/useFormat';
import { usePaywall } from '@/hooks/usePaywall';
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
			onPress={() => router.push(`/day?date=${date}`)}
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
			onPress={() => router.push(`/heart-rate?date=${date}`)}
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
			onPress={() => router.push(`/log?date=${date}`)}
		>
			{entry.note ? (
				<Text className="text-sm" numberOfLines={2}>
					{entry.note}
				</Text>
			) : null}
		</ListRow>
	);
}

function LockedRow() {
	const openPaywall = usePaywall();
	return (
		<View className="pt-4">
			<ListRow
				card
				icon={Lock}
				title="Older history is locked"
				detail="It is kept on this device. Premium shows all of it."
				onPress={() => openPaywall({ reason: 'Your complete history is part of Premium.' })}
			/>
		</View>
	);
}

const ROWS = {
	day: DayHeading,
	reading: ReadingRow,
	more: MoreRow,
	background: BackgroundRow,
	entry: EntryRow,
	locked: LockedRow,
};

function HistoryRow({ row: { type, key: _key, ...fields } }) {
	const Row = ROWS[type];
	return (
		<View className="px-4 pb-1.5">
			<Row {...fields} />
		</View>
	);
}

export default memo(HistoryRow);
