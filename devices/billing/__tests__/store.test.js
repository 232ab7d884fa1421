import { createStoreBilling } from '../store';

const item = (productId, facts) => ({
	productId,
	token: `token-${productId}`,
	state: 'purchased',
	needsFinish: false,
	...facts,
});
const product = (id, period) => ({
	id,
	period,
	displayPrice: '4,99 €',
	priceMicros: 4_990_000,
	currencyCode: 'EUR',
});

function setUp(owned = []) {
	const native = {
		getProducts: jest.fn(async () => []),
		purchase: jest.fn(),
		getOwned: jest.fn(async () => owned),
		finish: jest.fn(async () => {}),
		restore: jest.fn(async () => true),
		addListener: jest.fn(),
	};
	return { native, billing: createStoreBilling(() => native, {}) };
}

describe('plans', () => {
	test("come shortest first at the store's prices, without what it does not sell", async () => {
		const { native, billing } = setUp();
		native.getProducts.mockResolvedValue([
			product('premium_lifetime'),
			product('premium_weekly', 'P7D'),
		]);
		expect(await billing.getPlans()).toMatchObject([
			{ id: 'weekly', period: 'P1W', displayPrice: '4,99 €' },
			{ id: 'lifetime', period: null },
		]);
		expect(native.getProducts).toHaveBeenCalledWith(
			['premium_weekly', 'premium_monthly', 'premium_yearly'],
			['premium_lifetime']
		);
	});

	test('leave out a product that bills at another period than its name says', async () => {
		const { native, billing } = setUp();
		native.getProducts.mockResolvedValue([product('premium_yearly', 'P1M')]);
		expect(await billing.getPlans()).toEqual([]);
	});
});

test.each(['purchased', 'pending', 'cancelled', 'alreadyOwned'])(
	'a purchase reports %s',
	async (status) => {
		const { native, billing } = setUp();
		native.purchase.mockResolvedValue({ status });
		expect(await billing.purchase('monthly')).toEqual({ status });
		await billing.purchase('lifetime');
		expect(native.purchase.mock.calls).toEqual([
			['premium_monthly', true],
			['premium_lifetime', false],
		]);
	}
);

describe('the entitlement', () => {
	test('a pending payment grants nothing and is not acknowledged', async () => {
		const { native, billing } = setUp([
			item('premium_monthly', { state: 'pending', needsFinish: true }),
		]);
		expect(await billing.getEntitlement()).toMatchObject({ isPremium: false, isPending: true });
		expect(native.finish).not.toHaveBeenCalled();
	});

	test('a cancelled subscription lasts while the store lists it', async () => {
		const { billing } = setUp([item('premium_yearly', { willRenew: false, expiresAt: 2e12 })]);
		expect(await billing.getEntitlement()).toMatchObject({
			isPremium: true,
			planId: 'yearly',
			willRenew: false,
			expiresAt: 2e12,
		});
	});

	test('a grace period keeps access although the expiry date is past', async () => {
		const { billing } = setUp([item('premium_monthly', { expiresAt: 1 })]);
		expect((await billing.getEntitlement()).isPremium).toBe(true);
	});

	test('expiry ends it', async () => {
		const { native, billing } = setUp([item('premium_monthly')]);
		expect((await billing.getEntitlement()).isPremium).toBe(true);
		native.getOwned.mockResolvedValue([]);
		expect(await billing.getEntitlement()).toMatchObject({ isPremium: false, planId: null });
	});

	test('a refund ends it, and its transaction is finished', async () => {
		const { native, billing } = setUp([
			item('premium_lifetime', { state: 'ended', needsFinish: true }),
		]);
		expect((await billing.getEntitlement()).isPremium).toBe(false);
		expect(native.finish).toHaveBeenCalledWith('token-premium_lifetime');
	});

	test('other products and unknown states grant nothing', async () => {
		const { billing } = setUp([item('tip_jar'), item('premium_weekly', { state: 'unknown' })]);
		expect((await billing.getEntitlement()).isPremium).toBe(false);
	});

	test('lifetime wins, and a subscription that still bills beside it is named', async () => {
		const lifetime = item('premium_lifetime', { willRenew: false });
		const { native, billing } = setUp([lifetime, item('premium_monthly', { willRenew: true })]);
		expect(await billing.getEntitlement()).toMatchObject({
			planId: 'lifetime',
			willRenew: null,
			extraPlanId: 'monthly',
		});
		native.getOwned.mockResolvedValue([lifetime, item('premium_monthly', { willRenew: false })]);
		expect((await billing.getEntitlement()).extraPlanId).toBeNull();
	});

	test('a failed acknowledgement keeps access and is tried again at the next refresh', async () => {
		const { native, billing } = setUp([item('premium_monthly', { needsFinish: true })]);
		native.finish.mockRejectedValueOnce(new Error('Google Play answered 12'));
		expect((await billing.getEntitlement()).isPremium).toBe(true);
		await billing.getEntitlement();
		native.getOwned.mockResolvedValue([item('premium_monthly')]);
		await billing.getEntitlement();
		expect(native.finish.mock.calls).toEqual([
			['token-premium_monthly'],
			['token-premium_monthly'],
		]);
	});

	test('offline, or with a malformed answer, it rejects and never reads as "nothing owned"', async () => {
		const { native, billing } = setUp();
		native.getOwned.mockRejectedValueOnce(new Error('offline')).mockResolvedValueOnce(null);
		await expect(billing.getEntitlement()).rejects.toThrow('offline');
		await expect(billing.getEntitlement()).rejects.toThrow('expected array');
	});
});

test('restore signs in and then reads, unless the user closes the sign-in', async () => {
	const { native, billing } = setUp([item('premium_lifetime')]);
	expect(await billing.restore()).toMatchObject({ planId: 'lifetime' });
	native.restore.mockResolvedValue(false);
	expect(await billing.restore()).toBeNull();
});

test('a listener is added to the store and removed again', () => {
	const { native, billing } = setUp();
	const [listener, remove] = [jest.fn(), jest.fn()];
	native.addListener.mockReturnValue({ remove });
	billing.subscribe(listener)();
	expect(native.addListener).toHaveBeenCalledWith('onPurchasesChange', listener);
	expect(remove).toHaveBeenCalledTimes(1);
});

test('a build without the native module has an unavailable store, not a crash', async () => {
	const billing = createStoreBilling(() => {
		throw new Error('Cannot find native module');
	}, {});
	billing.subscribe(() => {})();
	await expect(billing.getPlans()).rejects.toThrow('native module');
	await expect(billing.getEntitlement()).rejects.toThrow('native module');
});
