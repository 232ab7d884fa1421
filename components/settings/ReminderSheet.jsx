import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import Button from '@/components/ui/button';
import DiscardGuard from '@/components/ui/discard-guard';
import Sheet from '@/components/ui/sheet';
import TextField from '@/components/ui/text-field';
import { useAfterSave } from '@/hooks/useAfterSave';
import { useFormat } from '@/hooks/useFormat';
import { useGoBack } from '@/hooks/useGoBack';
import { useReminder, useSetReminder } from '@/hooks/useReminder';
import { reminderFormSchema, timeOfDayOf } from '@/schemas/reminder';
import NotificationsOff from './NotificationsOff';

const SUGGESTED_TIME = '07:00';

export default function ReminderSheet() {
	const { shownTime, openAppSettings } = useReminder();
	const format = useFormat();
	const write = useSetReminder();
	const { control, handleSubmit, formState } = useForm({
		resolver: zodResolver(reminderFormSchema),
		defaultValues: { time: shownTime ?? format.time(timeOfDayOf(SUGGESTED_TIME)) },
	});
	const save = handleSubmit(({ time }) => write.run(time));
	const isRefused = write.error?.code === 'notifications_refused';
	useAfterSave(write, useGoBack());

	return (
		<Sheet
			title="Morning reminder"
			onSave={save}
			saving={write.isPending}
			error={!isRefused && write.error}
		>
			{isRefused && <NotificationsOff onOpenSettings={openAppSettings} />}
			<TextField
				control={control}
				name="time"
				label="Every day at"
				hint="Pick a time just after you wake. Readings from 04:00 to 11:00 count toward your score."
				keyboardType="numbers-and-punctuation"
				autoCorrect={false}
				selectTextOnFocus
				returnKeyType="done"
				onSubmitEditing={save}
			/>
			<Button label="Set reminder" busy={write.isPending} onPress={save} />
			{shownTime && (
				<Button label="Turn reminder off" variant="secondary" onPress={() => write.run(null)} />
			)}
			<DiscardGuard active={formState.isDirty && !write.isSuccess} />
		</Sheet>
	);
}
