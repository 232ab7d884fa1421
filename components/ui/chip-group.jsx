import { View } from 'react-native';
import Chip from './chip';
import Field from './field';

/**
 * Wrapping chips for `options` (`{ value, label }`). With `multiple`, `value` is an array;
 * otherwise it is one value, and pressing the chosen chip clears it to null.
 */
export default function ChipGroup({
	label,
	hint,
	error,
	options,
	value,
	onChange,
	multiple = false,
}) {
	const chosen = multiple ? value : [value];

	function toggle(option) {
		const isOn = chosen.includes(option);
		if (multiple) onChange(isOn ? value.filter((other) => other !== option) : [...value, option]);
		else onChange(isOn ? null : option);
	}

	return (
		<Field label={label} hint={hint} error={error}>
			<View
				role={multiple ? 'group' : 'radiogroup'}
				aria-label={label}
				className="flex-row flex-wrap gap-2"
			>
				{options.map((option) => (
					<Chip
						key={option.value}
						label={option.label}
						role={multiple ? 'checkbox' : 'radio'}
						selected={chosen.includes(option.value)}
						onPress={() => toggle(option.value)}
					/>
				))}
			</View>
		</Field>
	);
}
