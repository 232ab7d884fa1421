import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import Button from '@/components/ui/button';
import DiscardGuard from '@/components/ui/discard-guard';
import QueryView from '@/components/ui/query-view';
import Sheet from '@/components/ui/sheet';
import { useAfterSave } from '@/hooks/useAfterSave';
import { useCheckIn, useSaveCheckIn } from '@/hooks/useContextLog';
import { useGoBack } from '@/hooks/useGoBack';
import { contextFormSchema, formValuesOf } from '@/schemas/context-entry';
import ActivityFields from './ActivityFields';
import SleepFields from './SleepFields';

const TITLE = 'Morning check-in';

function CheckInForm({ night, yesterday }) {
	const { sleepHours, sleepQuality, date } = night;
	const save = useSaveCheckIn();
	useAfterSave(save, useGoBack());
	const form = useForm({
		resolver: zodResolver(contextFormSchema),
		defaultValues: formValuesOf({ ...yesterday, sleepHours, sleepQuality }),
	});
	const onSave = form.handleSubmit((values) => save.run({ ...values, date }), save.reset);
	return (
		<Sheet title={TITLE} onSave={onSave} saving={save.isPending} error={save.error}>
			<SleepFields form={form} title="Last night's sleep" date={date} />
			<ActivityFields form={form} title="Yesterday" date={yesterday.date} />
			<Button label="Save check-in" busy={save.isPending} onPress={onSave} />
			<DiscardGuard active={form.formState.isDirty && !save.isSuccess} />
		</Sheet>
	);
}

export default function CheckInSheet() {
	const checkIn = useCheckIn();
	if (checkIn.data) return <CheckInForm {...checkIn.data} />;
	return (
		<Sheet title={TITLE}>
			<QueryView query={checkIn} />
		</Sheet>
	);
}
