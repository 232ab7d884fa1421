import { create } from 'zustand';

/** The device's current day, kept up to date by useStartUp. */
export const useTodayStore = create(() => ({ today: null }));

export const useToday = () => useTodayStore(({ today }) => today);
