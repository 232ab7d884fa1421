import ProgressBar from '@/components/ui/progress-bar';
import Text from '@/components/ui/text';
import { factorLabel } from '@/lib/impact/factors';
import { shareCollected } from '@/lib/impact/progress';
import { describeNextStep } from '@/lib/impact/wording';

/** For a row without a result: how close it is, and what to do next. */
export default function TagProgress({ row }) {
	return (
		<>
			<ProgressBar
				label={`Days collected for ${factorLabel(row.tag)}`}
				fraction={shareCollected(row)}
			/>
			<Text variant="secondary">
				{row.nextStep ? describeNextStep(row) : 'Result ready in Premium.'}
			</Text>
		</>
	);
}
