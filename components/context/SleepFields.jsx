import { memo } from 'react';
import { useController } from 'react-hook-form';
import TextField from '@/components/ui/text-field';
import { SLEEP_QUALITY_LABELS } from '@/constants/context-log';
import { useSyncedSleepHours } from '@/hooks/useContextLog';
import { useFormat } from '@/hooks/useFormat';
import { shiftDay } from '@/lib/days';
import { formatDate } from '@/lib/format';
import FormSection from './FormSection';
import LevelPicker from './LevelPicker';

/** The night that ended on `date`. */
function SleepFields({ form: { control }, title, date }) {
	const format = useFormat();
	const syncedSleepHours = useSyncedSleepHours(date);
	const quality = useController({ control, name: 'sleepQuality' }).field;
	const synced = syncedSleepHours === null ? null : format.sleep(syncedSleepHours);
	const night = `${formatDate(shiftDay(date, -1), 'EEEE')} night`;
	return (
		<FormSection title={title} detail={`${night}, ending on the morning of ${formatDate(date)}.`}>
			<TextField
				control={control}
				name="sleepHours"
				label="Sleep hours"
				keyboardType="numbers-and-punctuation"
				returnKeyType="done"
				autoCorrect={false}
				placeholder={synced ? `${synced}, synced` : '7.5 or 7:30'}
				hint={synced ? `Leave this empty to use the ${synced} from your health data.` : undefined}
			/>
			<LevelPicker
				label="Sleep quality"
				words={SLEEP_QUALITY_LABELS}
				numbered
				value={quality.value}
				onChange={quality.onChange}
			/>
		</FormSection>
	);
}

export default memo(SleepFields);
