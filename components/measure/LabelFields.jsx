import { useController } from 'react-hook-form';
import { View } from 'react-native';
import ChipGroup from '@/components/ui/chip-group';
import TextField from '@/components/ui/text-field';
import { SITUATION_LABELS, TAG_LABELS } from '@/constants/tags';

function ChipField({ control, name, labels, ...props }) {
	const { value, onChange } = useController({ control, name }).field;
	const options = Object.entries(labels).map(([option, label]) => ({ value: option, label }));
	return <ChipGroup options={options} value={value} onChange={onChange} {...props} />;
}

/** The fields of `readingLabelsSchema`. Only a heart-rate reading has a situation. */
export default function LabelFields({ control, kind, underSituation }) {
	return (
		<>
			{kind === 'hr_only' && (
				<View className="gap-2">
					<ChipField
						control={control}
						name="situation"
						label="Situation"
						labels={SITUATION_LABELS}
					/>
					{underSituation}
				</View>
			)}
			<ChipField control={control} name="tags" label="Tags" labels={TAG_LABELS} multiple />
			<TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
		</>
	);
}
