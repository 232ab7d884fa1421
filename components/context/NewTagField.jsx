import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '@/components/ui/button';
import TextField from '@/components/ui/text-field';
import { tagSchema } from '@/schemas/context-entry';

/** A link that opens into a field for a tag of the user's own. */
export default function NewTagField({ form, onAdd }) {
	const [isTyping, setTyping] = useState(form.getValues('newTag') !== '');

	function add() {
		const { data: tag, error } = tagSchema.safeParse(form.getValues('newTag'));
		if (error) return form.setError('newTag', { message: error.issues[0].message });
		onAdd(tag);
		form.setValue('newTag', '', { shouldDirty: true, shouldValidate: true });
		setTyping(false);
	}

	if (!isTyping) {
		return (
			<Button
				label="Add your own tag"
				icon={Plus}
				variant="inline"
				onPress={() => setTyping(true)}
			/>
		);
	}
	return (
		<View className="gap-2">
			<TextField
				control={form.control}
				name="newTag"
				label="Your own tag"
				placeholder="Such as Sauna"
				autoFocus
				returnKeyType="done"
				onSubmitEditing={add}
			/>
			<Button label="Add tag" variant="secondary" onPress={add} />
		</View>
	);
}
