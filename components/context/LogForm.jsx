import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import Button from '@/components/ui/button';
import ConfirmDialog from '@/components/ui/confirm-dialog';
import DiscardGuard from '@/components/ui/discard-guard';
import Sheet from '@/components/ui/sheet';
import TextField from '@/components/ui/text-field';
import { useAfterSave } from '@/hooks/useAfterSave';
import { useDeleteEntry, useSaveEntry } from '@/hooks/useContextLog';
import { useFormat } from '@/hooks/useFormat';
import { useGoBack } from '@/hooks/useGoBack';
import { contextFormSchema, formValuesOf } from '@/schemas/context-entry';
import ActivityFields from './ActivityFields';
import DayField from './DayField';
import DeleteEntry from './DeleteEntry';
import SleepFields from './SleepFields';

/** `carried` is what was entered for a new entry before its date was changed. */
export default function LogForm({ entry, entryDates, firstDay, carried, onOpenDay }) {
	const { date } = entry;
	const isStored = entry.id !== null;
	const format = useFormat();
	const goBack = useGoBack();
	const save = useSaveEntry();
	const remove = useDeleteEntry();
	useAfterSave(save, goBack);
	useAfterSave(remove, goBack);
	const form = useForm({
		resolver: zodResolver(contextFormSchema),
		defaultValues: carried ?? formValuesOf(entry),
	});
	const hasChanges = form.formState.isDirty || Boolean(carried);
	const [wantedDate, setWantedDate] = useState(null);
	const onSave = form.handleSubmit((values) => save.run({ ...values, date }), save.reset);

	function pickDay(picked) {
		if (picked === date) return;
		if (!hasChanges) onOpenDay({ date: picked });
		else if (isStored || entryDates.includes(picked)) setWantedDate(picked);
		else onOpenDay({ date: picked, carried: form.getValues() });
	}

	return (
		<Sheet
			title={isStored ? 'Edit entry' : 'Log context'}
			onSave={onSave}
			saving={save.isPending}
			error={save.error ?? remove.error}
		>
			<DayField date={date} firstDay={firstDay} entryDates={entryDates} onPick={pickDay} />
			<SleepFields form={form} title="Sleep" date={date} />
			<ActivityFields form={form} title="Activities" date={date} />
			<TextField control={form.control} name="note" label="Note" placeholder="Optional" multiline />
			<Button label="Save entry" busy={save.isPending} onPress={onSave} />
			{isStored && <DeleteEntry date={date} remove={remove} />}
			{wantedDate && (
				<ConfirmDialog
					open
					title={`Open ${format.day(wantedDate)}?`}
					message={`${isStored ? 'Your changes to this entry are not saved.' : 'That day already has an entry.'} Opening it discards what you entered here.`}
					confirmLabel="Discard and open"
					cancelLabel="Keep editing"
					onConfirm={() => onOpenDay({ date: wantedDate })}
					onCancel={() => setWantedDate(null)}
				/>
			)}
			<DiscardGuard active={hasChanges && !save.isSuccess && !remove.isSuccess} />
		</Sheet>
	);
}
