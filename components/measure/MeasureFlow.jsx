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

	if (draft) return <ResultSheet draft={draft} onMeasureAgain={() => setDraft(null)} />;
	return (
		<Sheet title={choice?.title ?? 'Measure'}>
			{choice ? (
				<Capture kind={choice.kind} onReading={setDraft} onCancel={() => setChoice(null)} />
			) : (
				<KindChooser onChoose={setChoice} />
			)}
		</Sheet>
	);
}
