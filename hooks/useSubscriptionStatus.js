import { describeSubscription } from '@/lib/subscription-status';
import { useApp } from './useApp';

/** The `{ title, detail }` of the user's plan, with dates in the device's zone. */
export function useSubscriptionStatus({ isPremium, entitlement }) {
	return describeSubscription(isPremium, entitlement, useApp().clock);
}
