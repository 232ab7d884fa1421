import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import ChipGroup from '@/components/ui/chip-group';
import TextField from '@/components/ui/text-field';
import { SITUATION_LABELS, tagLabel } from '@/constants/tags';
import { useTags } from '@/hooks/useTags';

function ChipField({ control, name, choices, labelOf, ...props }) {
	const { value, onChange } = useController({ control, name }).field;
	const options = choices.map((choice) => ({ value: choice, label: labelOf(choice) }));
	return <ChipGroup options={options} value={value} onChange={onChange} {...props} />;
}

/** The fields of `readingLabelsSchema`. Only a heart-rate reading has a situation. */
export default function LabelFields({ control, kind, underSituation }) {
	const offered = useTags();
	const tags = [...new Set([...offered, ...(useWatch({ control, name: 'tags' }) ?? [])])];
	return (
		<>
			{kind === 'hr_only' && (
				<View className="gap-2">
					<ChipField
						control={control}
						name="situation"
						label="Situation"
						choices={Object.keys(SITUATION_LABELS)}
						labelOf={(situation) => SITUATION_LABELS[situation]}
					/>
					{underSituation}
				</View>
			)}
			<ChipField
				control={control}
				name="tags"
				label="Tags"
				choices={tags}
				labelOf={tagLabel}
				multiple
			/>
			<TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
		</>
	);
}
