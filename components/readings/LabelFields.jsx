import { useController } from 'react-hook-form';
import ChipGroup from '@/components/ui/chip-group';
import TextField from '@/components/ui/text-field';
import { SITUATION_LABELS, tagLabel } from '@/constants/tags';
import { useTags } from '@/hooks/useTags';

const SITUATIONS = Object.entries(SITUATION_LABELS).map(([value, label]) => ({ value, label }));

/** The fields of readingLabelsSchema. Only a heart-rate reading has a situation. */
export default function LabelFields({ control, kind }) {
	const { field: situation } = useController({ control, name: 'situation' });
	const { field: tags } = useController({ control, name: 'tags' });
	const options = [...new Set([...useTags(), ...tags.value])].map((tag) => ({
		value: tag,
		label: tagLabel(tag),
	}));
	return (
		<>
			{kind === 'hr_only' && (
				<ChipGroup
					label="Situation"
					options={SITUATIONS}
					value={situation.value}
					onChange={situation.onChange}
				/>
			)}
			<ChipGroup
				label="Tags"
				multiple
				options={options}
				value={tags.value}
				onChange={tags.onChange}
			/>
			<TextField
				control={control}
				name="note"
				label="Note"
				multiline
				placeholder="Anything worth remembering"
			/>
		</>
	);
}
