import Segmented from '@/components/ui/segmented';
import { usePaywall } from '@/hooks/usePaywall';
import { useLimits } from '@/hooks/useSettings';
import { RANGES } from '@/lib/tiers';

/** Picks a range in days. One that the tier does not cover opens the paywall, and is picked after a purchase. */
export default function RangePicker({ value, onChange }) {
	const { historyDays } = useLimits();
	const openPaywall = usePaywall();
	const options = RANGES.map((days) => ({
		value: days,
		label: `${days} d`,
		spoken: `${days} days`,
		locked: days > historyDays,
	}));

	function pick(days) {
		if (days <= historyDays) onChange(days);
		else
			openPaywall({
				reason: `${days}-day trends are part of Premium.`,
				onUnlocked: () => onChange(days),
			});
	}

	return <Segmented label="Range" options={options} value={value} onChange={pick} />;
}
