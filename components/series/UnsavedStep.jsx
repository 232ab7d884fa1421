import ReadingFigures from '@/components/measure/ReadingFigures';
import Button from '@/components/ui/button';

/** A step's result, held until it is stored. */
export default function UnsavedStep({ draft, isSaving, onRetry }) {
	return (
		<>
			<ReadingFigures reading={draft} />
			<Button label={isSaving ? 'Saving' : 'Save again'} busy={isSaving} onPress={onRetry} />
		</>
	);
}
