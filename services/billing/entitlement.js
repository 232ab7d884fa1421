import { createQueue } from '@/lib/queue';
import { askStorePromptly } from './ask-store';

/** Answers are cached in the order they were asked for, so a slow one cannot undo a purchase. */
const inTurn = createQueue();

async function save(app, entitlement) {
	const { isPremium } = entitlement;
	await app.settings.update({ isPremium, entitlementCheckedAt: app.clock.now() });
	return entitlement;
}

export const cacheEntitlement = (app, entitlement) => inTurn(() => save(app, entitlement));

/** Asks the store what the user owns and caches it. With no answer the cache is left as it was. */
export function refreshEntitlement(app) {
	return inTurn(async () =>
		save(app, await askStorePromptly(app, (billing) => billing.getEntitlement()))
	);
}
