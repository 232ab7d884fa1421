import { PLANS } from '@/constants/plans';

/**
 * What the store's list of owned items gives the user. Being listed as purchased is the whole
 * test: both stores drop what expired or was refunded, and in a grace period `expiresAt` is past.
 * Of several plans the longest is named.
 *
 * @typedef {object} Entitlement
 * @property {boolean} isPremium
 * @property {string | null} planId
 * @property {number | null} expiresAt Only the App Store says.
 * @property {boolean | null} willRenew Null for lifetime, or when the store does not say.
 * @property {boolean} isPending A payment awaits approval; it grants nothing yet.
 * @property {string | null} extraPlanId A subscription that still bills beside `planId`.
 *
 * @returns {Entitlement}
 */
export function entitlementFrom(ownedItems) {
	const known = PLANS.flatMap((plan) =>
		ownedItems.filter((item) => item.productId === plan.productId).map((item) => ({ plan, item }))
	);
	const [main, ...others] = known.filter(({ item }) => item.state === 'purchased').reverse();
	const extra = others.find(({ plan, item }) => plan.period && item.willRenew !== false);
	const subscription = main?.plan.period ? main.item : null;
	return {
		isPremium: main !== undefined,
		planId: main?.plan.id ?? null,
		expiresAt: subscription?.expiresAt ?? null,
		willRenew: subscription?.willRenew ?? null,
		isPending: known.some(({ item }) => item.state === 'pending'),
		extraPlanId: extra?.plan.id ?? null,
	};
}
