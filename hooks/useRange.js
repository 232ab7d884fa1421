import { router, useLocalSearchParams } from 'expo-router';
import { RANGES } from '@/lib/tiers';
import { useLimits } from './useSettings';

/** `days`, or the shortest range when the tier lacks it. */
export const useAllowedRange = (days = RANGES[1]) =>
	days <= useLimits().historyDays ? days : RANGES[0];

/** `[days, setDays]`, kept in the route's `range` param. */
export function useRange(premiumDefault) {
	const { range } = useLocalSearchParams();
	const asked = RANGES.includes(Number(range)) ? Number(range) : premiumDefault;
	return [useAllowedRange(asked), (days) => router.setParams({ range: days })];
}
