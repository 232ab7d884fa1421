import { describeSubscription } from '../subscription-status';

const clock = { now: () => Date.parse('2027-03-01T12:00Z'), offsetMinutesAt: () => -480 };
const FUTURE = Date.parse('2027-04-01T02:00Z');
const PAST = Date.parse('2027-02-27T02:00Z');

test.each([
	['monthly', FUTURE, true, 'Renews on Mar 31, 2027'],
	['monthly', FUTURE, false, 'Ends on Mar 31, 2027'],
	['monthly', FUTURE, null, 'Paid until Mar 31, 2027'],
	['monthly', PAST, true, 'Renews automatically'],
	['yearly', null, false, 'Ends when the paid period does'],
	['lifetime', null, null, 'Yours for good. Nothing renews.'],
])('%s, expiring at %s, renewing %s: %s', (planId, expiresAt, willRenew, detail) => {
	expect(describeSubscription(true, { planId, expiresAt, willRenew }, clock)).toEqual({
		title: `Premium, ${planId}`,
		detail,
	});
});

test('with only the cache to go on, no plan or date is claimed', () => {
	expect(describeSubscription(true, null, clock)).toEqual({ title: 'Premium', detail: 'Active' });
});
