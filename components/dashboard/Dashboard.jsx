import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { RefreshControl } from 'react-native';
import CheckInNudge from '@/components/context/CheckInNudge';
import InsightsWidget from '@/components/insights/InsightsWidget';
import Button from '@/components/ui/button';
import Message from '@/components/ui/message';
import QueryView from '@/components/ui/query-view';
import Screen from '@/components/ui/screen';
import { palette } from '@/constants/palette';
import { useDashboard } from '@/hooks/useDashboard';
import { useDemo } from '@/hooks/useDemo';
import { useSyncNow } from '@/hooks/useSync';
import Actions from './Actions';
import Notices from './Notices';
import RecoveryWidget from './RecoveryWidget';
import TodayWidget from './TodayWidget';
import WeekWidget from './WeekWidget';

export default function Dashboard() {
	const dashboard = useDashboard();
	const sync = useSyncNow();
	const demo = useDemo();
	const onSync = () => sync.run();

	return (
		<Screen
			refreshControl={
				<RefreshControl refreshing={sync.isPending} onRefresh={onSync} tintColor={palette.muted} />
			}
		>
			<QueryView query={dashboard}>
				{({ isEmpty, day, week, ...today }) =>
					isEmpty ? (
						<>
							<Message
								icon={HeartPulse}
								title="No readings yet. Take your first measurement."
								text="It takes a minute. The best time is just after waking, before coffee."
							/>
							<Actions onSync={onSync} />
							<Notices />
							{demo.isOffered && (
								<Button label="Try the demo" variant="link" onPress={demo.enter} />
							)}
						</>
					) : (
						<>
							<RecoveryWidget day={day} />
							<Actions onSync={onSync} />
							<TodayWidget {...today} />
							<CheckInNudge />
							<Notices />
							<WeekWidget week={week} />
							<InsightsWidget />
						</>
					)
				}
			</QueryView>
		</Screen>
	);
}
