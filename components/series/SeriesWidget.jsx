import { router } from 'expo-router';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Wind from 'lucide-react-native/icons/wind';
import ListRow from '@/components/ui/list-row';
import Widget from '@/components/ui/widget';
import { usePaywall } from '@/hooks/usePaywall';
import { useIsPremium } from '@/hooks/useSettings';
import { SERIES, SERIES_LOCKED } from '@/lib/series';

const ICONS = { exercise: Dumbbell, stand_up: PersonStanding, coffee: Coffee, breathing: Wind };

/** The guided series. For a free user each opens the paywall, and then itself after a purchase. */
export default function SeriesWidget() {
	const isPremium = useIsPremium();
	const openPaywall = usePaywall();

	function choose(kind) {
		const open = () => router.navigate(`/series?kind=${kind}`);
		if (isPremium) open();
		else openPaywall({ reason: SERIES_LOCKED, onUnlocked: open });
	}

	return (
		<Widget title="Guided series" aside={isPremium ? null : 'Premium'} flush>
			{Object.entries(SERIES).map(([kind, { title, about }]) => (
				<ListRow
					key={kind}
					icon={ICONS[kind]}
					title={title}
					detail={about}
					aria-label={`${title}. ${about}${isPremium ? '' : ', premium'}`}
					locked={!isPremium}
					onPress={() => choose(kind)}
				/>
			))}
		</Widget>
	);
}
