import Lock from 'lucide-react-native/icons/lock';
import ListRow from '@/components/ui/list-row';
import { usePaywall } from '@/hooks/usePaywall';

/** A card that stands in for what the free plan hides, and opens the paywall with `reason`. */
export default function LockedRow({ title, detail, reason }) {
	const openPaywall = usePaywall();
	return (
		<ListRow
			card
			icon={Lock}
			title={title}
			detail={detail}
			onPress={() => openPaywall({ reason })}
		/>
	);
}
