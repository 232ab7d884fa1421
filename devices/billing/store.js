import { PLANS, PLANS_BY_ID } from '@/constants/plans';
import { entitlementFrom } from '@/lib/entitlement';
import { ownedItemsSchema, purchaseOutcomeSchema, storeProductsSchema } from '@/schemas/billing';

const SETTLED_STATES = ['purchased', 'ended'];

const productIds = (plans) => plans.map((plan) => plan.productId);

/**
 * A `Billing`: the app's one view of a store. Every call rejects when the store gives no answer.
 *
 * @typedef {object} Billing
 * @property {boolean} isSandbox True when no money can change hands.
 * @property {string} storeName
 * @property {string | null} manageUrl Where subscriptions are changed or cancelled.
 * @property {() => Promise<object[]>} getPlans The plans on sale, with the store's prices.
 * @property {(planId: string) => Promise<{ status: string }>} purchase `purchased`, `pending`,
 *   `cancelled` or `alreadyOwned`. Only `getEntitlement` says what the user has.
 * @property {() => Promise<import('@/lib/entitlement').Entitlement>} getEntitlement
 * @property {() => Promise<import('@/lib/entitlement').Entitlement | null>} restore Null when the
 *   user closed the store's sign-in. Call it only from a tap.
 * @property {(listener: () => void) => () => void} subscribe Fires when purchases may have changed.
 *
 * @param {() => object} connect Gives the store's facts, in the shape of modules/phone-services.
 * @returns {Billing}
 */
export function createStoreBilling(connect, { storeName, manageUrl }) {
	async function getEntitlement() {
		const store = connect();
		const owned = ownedItemsSchema.parse(await store.getOwned());
		for (const item of owned) {
			// Google refunds a purchase left unfinished for three days. One that fails to finish is
			// listed as needing it again, so the next refresh retries, and access does not wait for it.
			if (item.needsFinish && SETTLED_STATES.includes(item.state))
				store.finish(item.token).catch(() => {});
		}
		return entitlementFrom(owned);
	}

	return {
		isSandbox: false,
		storeName,
		manageUrl,
		getEntitlement,

		async getPlans() {
			const products = storeProductsSchema.parse(
				await connect().getProducts(
					productIds(PLANS.filter((plan) => plan.period)),
					productIds(PLANS.filter((plan) => !plan.period))
				)
			);
			// A product set up with another period is left out: its wording would misstate the charge.
			return PLANS.flatMap((plan) =>
				products
					.filter(({ id, period }) => id === plan.productId && period === plan.period)
					.map((product) => ({ ...product, ...plan }))
			);
		},

		async purchase(planId) {
			const { productId, period } = PLANS_BY_ID[planId];
			return purchaseOutcomeSchema.parse(await connect().purchase(productId, period !== null));
		},

		async restore() {
			const isSignedIn = await connect().restore();
			return isSignedIn ? getEntitlement() : null;
		},

		subscribe(listener) {
			try {
				const subscription = connect().addListener('onPurchasesChange', listener);
				return () => subscription.remove();
			} catch {
				// With no store there is nothing to hear; the other calls report it.
				return () => {};
			}
		},
	};
}
