import Text from '@/components/ui/text';
import { seriesName } from '@/lib/impact/wording';

/** Which readings an analysis used, and how it treated unlogged days. */
export default function ScopeNote({ scope: { seriesKey, logsEventsOnly } }) {
	return (
		<Text variant="caption">
			{seriesKey
				? `Uses your ${seriesName(seriesKey)} only. `
				: 'No morning HRV in this period yet. '}
			{logsEventsOnly
				? 'You log only when something happens, so unlogged days count as “without”.'
				: 'Unlogged days are left out.'}
		</Text>
	);
}
