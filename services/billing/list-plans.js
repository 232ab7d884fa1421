import { withComparisons } from '@/lib/plan-prices';
import { askStorePromptly, storeUnavailable } from './ask-store';

/** The plans on sale. A store that offers none counts as unavailable. */
export async function listPlans(app) {
	const plans = await askStorePromptly(app, (billing) => billing.getPlans());
	if (plans.length === 0) throw storeUnavailable();
	return withComparisons(plans);
}
