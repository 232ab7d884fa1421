import ListRow from '@/components/ui/list-row';
import Text from '@/components/ui/text';
import { formatWhole } from '@/lib/format';
import { describeStep } from '@/lib/series-wording';

/** Entries of summariseSteps, for a flush Widget. With `onOpen(id)`, a row opens its reading. */
export default function StepRows({ steps, onOpen }) {
	return steps.map((step) => (
		<ListRow
			key={step.label}
			title={step.label}
			detail={describeStep(step)}
			value={<Text variant="strong">{formatWhole(step.heartRateBpm, 'bpm')}</Text>}
			onPress={onOpen && step.readingId ? () => onOpen(step.readingId) : undefined}
		/>
	));
}
