import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import Button from '@/components/ui/button';
import DiscardGuard from '@/components/ui/discard-guard';
import Sheet from '@/components/ui/sheet';
import { useAfterSave } from '@/hooks/useAfterSave';
import { useSaveReading } from '@/hooks/useTakenReading';
import { readingLabelsSchema } from '@/schemas/reading';
import LabelFields from './LabelFields';
import ReadingFigures from './ReadingFigures';
import UsualComparison from './UsualComparison';

/** An unsaved reading. It stays on screen until a save succeeds or the user discards it. */
export default function ResultSheet({ draft, onMeasureAgain }) {
	const { control, handleSubmit } = useForm({
		resolver: zodResolver(readingLabelsSchema),
		defaultValues: readingLabelsSchema.parse({}),
	});
	const situation = useWatch({ control, name: 'situation' });
	const save = useSaveReading();
	const [goesAgain, setGoesAgain] = useState(false);
	useAfterSave(save, (id) => (goesAgain ? onMeasureAgain() : router.replace(`/reading?id=${id}`)));

	const submit = (again) =>
		handleSubmit((labels) => {
			setGoesAgain(again);
			save.run({ draft, labels });
		});

	return (
		<Sheet title="Result" onSave={submit(false)} saving={save.isPending} error={save.error}>
			<ReadingFigures reading={draft} />
			<LabelFields
				control={control}
				kind={draft.kind}
				underSituation={<UsualComparison reading={{ ...draft, situation }} />}
			/>
			<View className="gap-2">
				<Button label="Save reading" busy={save.isPending && !goesAgain} onPress={submit(false)} />
				<Button
					label="Save and measure again"
					icon={RotateCcw}
					variant="secondary"
					busy={save.isPending && goesAgain}
					onPress={submit(true)}
				/>
			</View>
			<DiscardGuard
				active={!save.isSuccess}
				title="Discard this reading?"
				message="It has not been saved, and cannot be brought back."
			/>
		</Sheet>
	);
}
