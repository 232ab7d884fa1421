import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import LabelFields from '@/components/measure/LabelFields';
import DiscardGuard from '@/components/ui/discard-guard';
import QueryView from '@/components/ui/query-view';
import Sheet from '@/components/ui/sheet';
import { useAfterSave } from '@/hooks/useAfterSave';
import { useGoBack } from '@/hooks/useGoBack';
import { useEditReading, useReading } from '@/hooks/useReading';
import { readingLabelsSchema } from '@/schemas/reading';
import MissingReading from './MissingReading';

const TITLE = 'Tags and note';

function Form({ reading: { id, kind, tags, note, situation } }) {
	const { control, handleSubmit, formState } = useForm({
		resolver: zodResolver(readingLabelsSchema),
		defaultValues: { tags, note, situation },
	});
	const edit = useEditReading();
	useAfterSave(edit, useGoBack());
	return (
		<Sheet
			title={TITLE}
			saving={edit.isPending}
			error={edit.error}
			onSave={handleSubmit((labels) => edit.run({ id, labels }))}
		>
			<LabelFields control={control} kind={kind} />
			<DiscardGuard active={formState.isDirty && !edit.isSuccess} />
		</Sheet>
	);
}

export default function EditReadingSheet() {
	const query = useReading(useLocalSearchParams().id ?? '');
	if (query.data) return <Form reading={query.data} />;
	return (
		<Sheet title={TITLE}>
			<QueryView query={query}>{() => <MissingReading />}</QueryView>
		</Sheet>
	);
}
