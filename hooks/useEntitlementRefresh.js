import { useCallback, useEffect } from 'react';
import { refreshEntitlement } from '@/services/billing/entitlement';
import { showEntitlement } from '@/stores/entitlement';
import { useApp } from './useApp';
import { useForeground } from './useForeground';

/** Keeps the tier in step with the store: at launch, on each return to the app and on its events. */
export function useEntitlementRefresh() {
	const app = useApp();
	// Nobody asked for this refresh, so a failure shows nothing and the cached tier stays in use.
	const refresh = useCallback(() => refreshEntitlement(app).then(showEntitlement, () => {}), [app]);

	useForeground(refresh);
	useEffect(() => {
		const unsubscribe = app.billing.subscribe(refresh);
		return () => {
			unsubscribe();
			showEntitlement(null);
		};
	}, [app, refresh]);
}
