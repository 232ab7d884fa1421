import { keepPreviousData } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { shiftDay } from '@/lib/days';
import { daySchema } from '@/schemas/day';
import { readHeartRateDay, readSituationTrends } from '@/services/heart-rate/read-heart-rate';
import { useToday } from '@/stores/today';
import { useRead } from './useRead';

/** Zones lie up to 26 hours apart, so after a flight west a stored day can be this far ahead. */
const MAX_DAYS_AHEAD = 2;
const STEADY = { placeholderData: keepPreviousData };

export const useHeartRateDay = (date) => useRead(readHeartRateDay, date, STEADY);

export const useSituationTrends = (days) => useRead(readSituationTrends, days, STEADY);

/** The day in the route's `date` param. Without one that could hold data it is today, and follows midnight. */
export function useShownDay() {
	const today = useToday();
	const { data: asked } = daySchema.safeParse(useLocalSearchParams().date);
	const date = asked && asked <= shiftDay(today, MAX_DAYS_AHEAD) ? asked : today;
	const setDate = (day) => router.setParams({ date: day < today ? day : undefined });
	return { date, today, setDate };
}
