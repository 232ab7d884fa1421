import { askStore, storeUnavailable } from './ask-store';
import { cacheEntitlement } from './entitlement';

/** @returns {Promise<{ status: 'premium' | 'pending' | 'nothing' | 'cancelled', entitlement?: object }>} */
export async function restorePurchases(app) {
	const entitlement = await askStore(app, (billing) => billing.restore());
	if (entitlement === null) {
		// StoreKit also reports a connection lost midway as the user cancelling.
		if (!(await app.network.isOnline())) throw storeUnavailable();
		return { status: 'cancelled' };
	}
	await cacheEntitlement(app, entitlement);
	if (entitlement.isPremium) return { status: 'premium', entitlement };
	return { status: entitlement.isPending ? 'pending' : 'nothing', entitlement };
}
