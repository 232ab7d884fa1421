import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { SHORT_DISCLAIMER } from '@/constants/disclaimer';
import InsightList from './InsightList';

export default function InsightsWidget() {
	return (
		<Widget flush title="Insights">
			<InsightList cardClassName="border-t border-border" />
			<Text variant="caption" className="border-t border-border px-4 py-3">
				{SHORT_DISCLAIMER}
			</Text>
		</Widget>
	);
}
