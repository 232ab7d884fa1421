import { useStore } from 'zustand';
import { limitsOf } from '@/lib/tiers';
import { useApp } from './useApp';

export const useSettings = () => useStore(useApp().settings.store);

export const useIsPremium = () => useStore(useApp().settings.store, ({ isPremium }) => isPremium);

export const useLimits = () => limitsOf(useIsPremium());
