import CircleCheck from 'lucide-react-native/icons/circle-check';
import Message from '@/components/ui/message';
import QueryView from '@/components/ui/query-view';
import { useInsights } from '@/hooks/useInsights';
import InsightCard from './InsightCard';

/** Today's insights, each with `cardClassName`. */
export default function InsightList({ cardClassName }) {
	return (
		<QueryView query={useInsights()}>
			{(insights) =>
				insights.length === 0 ? (
					<Message icon={CircleCheck} title="All caught up" text="Come back tomorrow for more." />
				) : (
					insights.map((insight) => (
						<InsightCard key={insight.ruleId} insight={insight} className={cardClassName} />
					))
				)
			}
		</QueryView>
	);
}
