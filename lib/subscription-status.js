import { PLANS_BY_ID } from '@/constants/plans';
import { wallClock } from './days';
import { formatDate } from './format';
import { limitsOf } from './tiers';

function describeTerm({ planId, expiresAt, willRenew }, clock) {
	if (PLANS_BY_ID[planId].period === null) return 'Yours for good. Nothing renews.';
	// Google Play gives no date, and in a grace period the App Store's is already past.
	const hasDate = expiresAt !== null && expiresAt > clock.now();
	if (!hasDate) {
		if (willRenew === null) return 'Active';
		return willRenew ? 'Renews automatically' : 'Ends when the paid period does';
	}
	const day = formatDate(
		wallClock(expiresAt, clock.offsetMinutesAt(expiresAt)).date,
		'MMM d, yyyy'
	);
	if (willRenew === null) return `Paid until ${day}`;
	return willRenew ? `Renews on ${day}` : `Ends on ${day}`;
}

/** A `{ title, detail }` for the user's plan. `entitlement` is null until the store has answered. */
export function describeSubscription(isPremium, entitlement, clock) {
	if (!isPremium) {
		const { hrv_hr: hrv, hr_only: heartRate, historyDays } = limitsOf(false);
		return {
			title: 'Free plan',
			detail: `${hrv} HRV and ${heartRate} heart rate readings a day, ${historyDays} days of history`,
		};
	}
	if (!entitlement) return { title: 'Premium', detail: 'Active' };
	return { title: `Premium, ${entitlement.planId}`, detail: describeTerm(entitlement, clock) };
}
