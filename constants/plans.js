/** What is sold, shortest first, under the same product ids in both stores. Lifetime has no period. */
export const PLANS = [
	{ id: 'weekly', productId: 'premium_weekly', title: 'Weekly', period: 'P1W' },
	{ id: 'monthly', productId: 'premium_monthly', title: 'Monthly', period: 'P1M' },
	{ id: 'yearly', productId: 'premium_yearly', title: 'Yearly', period: 'P1Y' },
	{ id: 'lifetime', productId: 'premium_lifetime', title: 'Lifetime', period: null },
];

export const PLANS_BY_ID = Object.fromEntries(PLANS.map((plan) => [plan.id, plan]));

export const PERIOD_NOUNS = { P1W: 'week', P1M: 'month', P1Y: 'year' };

export const STORE_UNAVAILABLE = 'Store unavailable, try again later.';
