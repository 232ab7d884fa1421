import { useState } from 'react';
import { buyPlan } from '@/services/billing/buy-plan';
import { manageSubscription } from '@/services/billing/manage-subscription';
import { restorePurchases } from '@/services/billing/restore-purchases';
import { showEntitlement, useEntitlement } from '@/stores/entitlement';
import { useApp } from './useApp';
import { useIsPremium } from './useSettings';
import { useWrite } from './useWrite';

/** Buying, restoring and managing, with the `status` or `error` of whichever ran last. */
export function useBilling() {
	const { isSandbox, storeName, manageUrl } = useApp().billing;
	const isPremium = useIsPremium();
	const known = useEntitlement((state) => state.entitlement);
	const [last, setLast] = useState({ action: 'buy', isPremium });

	const options = {
		inlineError: true,
		onSuccess: (result) => result?.entitlement && showEntitlement(result.entitlement),
	};
	const writes = {
		buy: useWrite(buyPlan, options),
		restore: useWrite(restorePurchases, options),
		manage: useWrite(manageSubscription, options),
	};

	function start(action, input) {
		setLast({ action, isPremium });
		writes[action].run(input);
	}

	return {
		isSandbox,
		storeName,
		isPremium,
		entitlement: known?.isPremium === isPremium ? known : null,
		isBuying: writes.buy.isPending,
		isRestoring: writes.restore.isPending,
		status: writes[last.action].data?.status ?? null,
		// A change of tier shows that the store has answered since.
		error: last.isPremium === isPremium ? writes[last.action].error : null,
		buy: (planId) => start('buy', planId),
		restore: () => start('restore'),
		manage: manageUrl ? () => start('manage') : null,
	};
}
