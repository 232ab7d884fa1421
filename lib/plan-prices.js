/**
 * Adds to the yearly plan what it comes to in a month, and the whole percent (rounded down) that it
 * saves on twelve monthly payments. Each is null on the other plans, and when it cannot be claimed.
 */
export function withComparisons(plans) {
	const monthly = plans.find((plan) => plan.id === 'monthly');
	return plans.map((plan) => {
		if (plan.id !== 'yearly') return { ...plan, pricePerMonth: null, savingPercent: null };
		const saving = monthly
			? Math.floor(100 - (100 * plan.priceMicros) / (12 * monthly.priceMicros))
			: 0;
		const money = new Intl.NumberFormat(undefined, {
			style: 'currency',
			currency: plan.currencyCode,
		});
		return {
			...plan,
			pricePerMonth: money.format(plan.priceMicros / 12e6),
			savingPercent: saving > 0 ? saving : null,
		};
	});
}
