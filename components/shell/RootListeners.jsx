import { useEntitlementRefresh } from '@/hooks/useEntitlementRefresh';
import { usePolicyLink } from '@/hooks/usePolicyLink';

/** Hears the store and Health Connect on every screen. Apart from the stack, so as not to redraw it. */
export default function RootListeners() {
	useEntitlementRefresh();
	usePolicyLink();
	return null;
}
