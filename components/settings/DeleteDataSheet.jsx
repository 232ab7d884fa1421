import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import Button from '@/components/ui/button';
import Sheet from '@/components/ui/sheet';
import Text from '@/components/ui/text';
import TextField from '@/components/ui/text-field';
import { useAfterSave } from '@/hooks/useAfterSave';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import { useGoBack } from '@/hooks/useGoBack';
import { DELETE_WORD, deletionFormSchema } from '@/schemas/deletion';

export default function DeleteDataSheet() {
	const write = useDeleteAllData();
	const { control, handleSubmit } = useForm({
		resolver: zodResolver(deletionFormSchema),
		defaultValues: { word: '' },
	});
	useAfterSave(write, useGoBack());

	return (
		<Sheet title="Delete all data" error={write.error}>
			<Text>
				This erases every reading, log, note and score from this device, and disconnects sync. It
				cannot be undone.
			</Text>
			<Text variant="secondary">
				Your purchase, reminder and units stay. Apple Health and Health Connect are not changed.
			</Text>
			<TextField
				control={control}
				name="word"
				label={`Type ${DELETE_WORD} to confirm`}
				autoCapitalize="characters"
				autoCorrect={false}
			/>
			<Button
				label="Delete everything"
				variant="destructive"
				busy={write.isPending}
				onPress={handleSubmit(() => write.run())}
			/>
		</Sheet>
	);
}
