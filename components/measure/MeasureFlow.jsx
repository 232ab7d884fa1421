import { useState } from 'react';
import Sheet from '@/components/ui/sheet';
import Capture from './Capture';
import KindChooser, { KIND_CHOICES } from './KindChooser';
import ResultSheet from './ResultSheet';

const choiceOf = (kind) => KIND_CHOICES.find((choice) => choice.kind === kind) ?? null;

/** Choose, capture, result. A known `askedKind` skips the choice. */
export default function MeasureFlow({ askedKind }) {
	const [choice, setChoice] = useState(choiceOf(askedKind));
	const [draft, setDraft] = useState(null);
	const [isRepeat, setRepeat] = useState(false);

	function measureAgain() {
		setDraft(null);
		setRepeat(true);
	}

	if (draft) return <ResultSheet draft={draft} onMeasureAgain={measureAgain} />;
	// Cancel would lie where "Save and measure again" was, under the second tap of a double tap.
	const cancel = isRepeat ? null : () => setChoice(null);
	return (
		<Sheet title={choice?.title ?? 'Measure'} page={choice?.kind}>
			{choice ? (
				<Capture kind={choice.kind} onReading={setDraft} onCancel={cancel} />
			) : (
				<KindChooser onChoose={setChoice} />
			)}
		</Sheet>
	);
}
