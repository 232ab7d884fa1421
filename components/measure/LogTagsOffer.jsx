import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Banner from '@/components/ui/banner';
import { tagLabel } from '@/constants/tags';
import { useLogTags, useUnloggedTags } from '@/hooks/useTakenReading';

/** Offers to copy a saved reading's tags to its day's context log, until the log holds them all. */
export default function LogTagsOffer({ reading }) {
	// Adding is safe to repeat, so where the log cannot be read all tags are offered.
	const { data: tags = reading.tags, isPending } = useUnloggedTags(reading);
	const log = useLogTags();
	if (isPending || tags.length === 0) return null;

	return (
		<Banner
			icon={NotebookPen}
			title={`Add ${tags.map(tagLabel).join(', ')} to this day's log?`}
			message="A tag describes only this reading. The log is what shows how habits go with your HRV."
			action={{
				label: 'Add to log',
				busy: log.isPending,
				onPress: () => log.run({ date: reading.date, tags }),
			}}
		/>
	);
}
