import { keepPreviousData } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { daySchema } from '@/schemas/day';
import { readHeartRateDay, readSituationTrends } from '@/services/heart-rate/read-heart-rate';
import { useToday } from '@/stores/today';
import { useRead } from './useRead';

const STEADY = { placeholderData: keepPreviousData };

export const useHeartRateDay = (date) => useRead(readHeartRateDay, date, STEADY);

export const useSituationTrends = (days) => useRead(readSituationTrends, days, STEADY);

/** The day in the route's `date` param. Anything but a past day means today, and follows midnight. */
export function useShownDay() {
	const today = useToday();
	const { data: asked } = daySchema.safeParse(useLocalSearchParams().date);
	const date = asked && asked < today ? asked : today;
	const setDate = (day) => router.setParams({ date: day < today ? day : undefined });
	return { date, today, setDate };
}
