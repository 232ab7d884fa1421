import { askStore } from './ask-store';

/** Opens the store's own page for changing or cancelling a subscription. */
export const manageSubscription = (app) =>
	askStore(app, (billing) => app.links.open(billing.manageUrl));
