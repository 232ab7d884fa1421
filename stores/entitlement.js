import { create } from 'zustand';

/**
 * The store's latest answer in this run of the app, or null. It is only shown: what unlocks
 * features is `isPremium` in the settings, which also lasts offline.
 */
export const useEntitlement = create(() => ({ entitlement: null }));

export const showEntitlement = (entitlement) => useEntitlement.setState({ entitlement });
