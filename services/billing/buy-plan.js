import { PLANS_BY_ID } from '@/constants/plans';
import { entitlementFrom } from '@/lib/entitlement';
import { askStore, storeUnavailable } from './ask-store';
import { cacheEntitlement, refreshEntitlement } from './entitlement';

function outcomeOf(entitlement) {
	if (entitlement.isPremium) return { status: 'premium', entitlement };
	return entitlement.isPending ? { status: 'pending', entitlement } : null;
}

/** The store has taken the money, so premium starts even if its list lags or cannot be read. */
async function confirmPaid(app, planId) {
	const listed = await refreshEntitlement(app).catch(() => null);
	if (listed?.isPremium) return listed;
	const { productId } = PLANS_BY_ID[planId];
	return cacheEntitlement(app, entitlementFrom([{ productId, state: 'purchased' }]));
}

/** @returns {Promise<{ status: 'premium' | 'pending' | 'cancelled', entitlement: object }>} */
export async function buyPlan(app, planId) {
	// Google Play would bill a second plan beside the first, so nothing is sold on top of one.
	const before = await refreshEntitlement(app);
	const existing = outcomeOf(before);
	if (existing) return existing;

	const { status } = await askStore(app, (billing) => billing.purchase(planId));
	if (status === 'purchased') return outcomeOf(await confirmPaid(app, planId));
	if (status !== 'alreadyOwned') return { status, entitlement: before };

	const owned = outcomeOf(await refreshEntitlement(app));
	if (!owned) throw storeUnavailable();
	return owned;
}
