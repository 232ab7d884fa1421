import { router, useLocalSearchParams } from 'expo-router';
import { RANGES } from '@/lib/tiers';
import { useLimits } from './useSettings';

/** `[days, setDays]`, kept in the route's `range` param. A range that the tier lacks falls back to the shortest. */
export function useRange(premiumDefault = RANGES[1]) {
	const { range } = useLocalSearchParams();
	const { historyDays } = useLimits();
	const asked = RANGES.includes(Number(range)) ? Number(range) : premiumDefault;
	return [asked <= historyDays ? asked : RANGES[0], (days) => router.setParams({ range: days })];
}
