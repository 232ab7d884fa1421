import { memo } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import Chip from '@/components/ui/chip';
import ChipGroup from '@/components/ui/chip-group';
import { INTENSITY_LABELS } from '@/constants/context-log';
import { tagLabel } from '@/constants/tags';
import { useTags } from '@/hooks/useTags';
import { matchTag, withTag } from '@/lib/context-log';
import { shiftDay } from '@/lib/days';
import { formatDate } from '@/lib/format';
import FormSection from './FormSection';
import LevelPicker from './LevelPicker';
import NewTagField from './NewTagField';

/** What the user did on `date`. Activities and "Nothing to report" turn each other off. */
function ActivityFields({ form, title, date }) {
	const { control } = form;
	const { value: activities, onChange } = useController({ control, name: 'activities' }).field;
	const nothing = useController({ control, name: 'nothingToReport' }).field;
	const chosen = activities.map(({ tag }) => tag);
	const offered = [...new Set([...useTags(), ...chosen])];

	function setActivities(next) {
		onChange(next);
		nothing.onChange(false);
	}

	function chooseTags(tags) {
		setActivities(
			tags.reduce(
				withTag,
				activities.filter(({ tag }) => tags.includes(tag))
			)
		);
	}

	function setIntensity(tag, intensity) {
		onChange(activities.map((other) => (other.tag === tag ? { tag, intensity } : other)));
	}

	function toggleNothing() {
		onChange([]);
		nothing.onChange(!nothing.value);
	}

	return (
		<FormSection
			title={title}
			detail={`What you did on ${formatDate(date, 'EEEE')} counts toward your HRV on the morning of ${formatDate(shiftDay(date, 1))}.`}
		>
			<View className="items-start gap-2">
				<View className="self-stretch">
					<ChipGroup
						options={offered.map((tag) => ({ value: tag, label: tagLabel(tag) }))}
						value={chosen}
						onChange={chooseTags}
						multiple
					/>
				</View>
				<Chip label="Nothing to report" selected={nothing.value} onPress={toggleNothing} />
			</View>
			<NewTagField
				form={form}
				onAdd={(text) => setActivities(withTag(activities, matchTag(text, offered)))}
			/>
			{activities.map(({ tag, intensity }) => (
				<LevelPicker
					key={tag}
					label={`${tagLabel(tag)} intensity (optional)`}
					words={INTENSITY_LABELS}
					value={intensity}
					onChange={(level) => setIntensity(tag, level)}
				/>
			))}
		</FormSection>
	);
}

export default memo(ActivityFields);
