import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { useFormat } from '@/hooks/useFormat';
import { formatCount } from '@/lib/format';
import { METRIC_LOOKS } from './metrics';

export default function LastSyncCard({ lastSyncAt, metrics }) {
	const format = useFormat();
	const added = METRIC_LOOKS.filter(({ id }) => metrics[id].added > 0).map(({ id, noun }) =>
		formatCount(metrics[id].added, noun).replace(' ', '\u00a0')
	);
	return (
		<Widget title="Last sync" aside={format.moment(lastSyncAt)}>
			<Text variant="secondary">
				{added.length > 0 ? `Added ${added.join(', ')}.` : 'Nothing new.'}
			</Text>
		</Widget>
	);
}
