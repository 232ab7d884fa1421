import Field from '@/components/ui/field';
import Segmented from '@/components/ui/segmented';

/**
 * An optional level from 1 up, one for each of `words`; pressing the chosen one clears it.
 * `numbered` shows the numbers, with the chosen word below.
 */
export default function LevelPicker({ label, words, numbered = false, value, onChange }) {
	const options = words.map((word, index) => ({
		value: index + 1,
		label: numbered ? String(index + 1) : word,
		spoken: numbered ? `${index + 1}, ${word}` : word,
	}));
	const scale = `1 is ${words[0]}, ${words.length} is ${words.at(-1)}.`.toLowerCase();
	return (
		<Field label={label} hint={numbered ? (words[value - 1] ?? scale) : undefined}>
			<Segmented
				label={label}
				options={options}
				value={value}
				onChange={(level) => onChange(level === value ? null : level)}
			/>
		</Field>
	);
}
