import { createLocalBilling } from '@/devices/billing/local';
import { openSettings } from '@/stores/settings';
import { buyPlan } from '../buy-plan';
import { refreshEntitlement } from '../entitlement';
import { listPlans } from '../list-plans';
import { restorePurchases } from '../restore-purchases';

const UNAVAILABLE = 'Store unavailable, try again later.';
const NOW = 1_800_000_000_000;

async function setUp({ cachedPremium = false, ...options } = {}) {
	const stored = JSON.stringify({ isPremium: cachedPremium });
	return {
		billing: createLocalBilling(options),
		clock: { now: () => NOW },
		network: { isOnline: jest.fn(async () => true) },
		settings: await openSettings({ getItem: async () => stored, setItem: async () => {} }),
	};
}

const isPremium = (app) => app.settings.get().isPremium;

describe('buying', () => {
	test('a purchase turns premium on and caches it', async () => {
		const app = await setUp();
		expect(await buyPlan(app, 'monthly')).toMatchObject({
			status: 'premium',
			entitlement: { planId: 'monthly' },
		});
		expect(app.settings.get()).toMatchObject({ isPremium: true, entitlementCheckedAt: NOW });
	});

	test('a cancelled one grants nothing and is no error', async () => {
		const app = await setUp({ outcome: 'cancelled' });
		expect((await buyPlan(app, 'monthly')).status).toBe('cancelled');
		expect(isPremium(app)).toBe(false);
	});

	test('a pending one grants nothing and cannot be paid twice, until it is approved', async () => {
		const app = await setUp({ outcome: 'pending' });
		const purchase = jest.spyOn(app.billing, 'purchase');
		expect((await buyPlan(app, 'monthly')).status).toBe('pending');
		expect((await buyPlan(app, 'yearly')).status).toBe('pending');
		expect(purchase).toHaveBeenCalledTimes(1);
		expect(isPremium(app)).toBe(false);

		await app.billing.approvePending();
		await refreshEntitlement(app);
		expect(isPremium(app)).toBe(true);
	});

	test('someone who already pays is not sold a second plan', async () => {
		const app = await setUp({ owned: ['monthly'] });
		const purchase = jest.spyOn(app.billing, 'purchase');
		expect((await buyPlan(app, 'yearly')).entitlement.planId).toBe('monthly');
		expect(purchase).not.toHaveBeenCalled();
		expect(isPremium(app)).toBe(true);
	});

	test('"already owned" unlocks only when the store then lists it', async () => {
		const nothing = await createLocalBilling().getEntitlement();
		const app = await setUp({ owned: ['monthly'] });
		const read = jest.spyOn(app.billing, 'getEntitlement');
		read.mockResolvedValueOnce(nothing).mockResolvedValueOnce(nothing);
		await expect(buyPlan(app, 'monthly')).rejects.toThrow(UNAVAILABLE);
		expect(isPremium(app)).toBe(false);

		read.mockResolvedValueOnce(nothing);
		expect((await buyPlan(app, 'monthly')).status).toBe('premium');
	});

	test.each([
		['lags', () => {}],
		['goes away', (billing) => billing.setAvailable(false)],
	])("a paid purchase unlocks even if the store's list %s", async (_what, afterPaying) => {
		const app = await setUp();
		app.billing.purchase = async () => {
			afterPaying(app.billing);
			return { status: 'purchased' };
		};
		expect((await buyPlan(app, 'lifetime')).entitlement.planId).toBe('lifetime');
		expect(isPremium(app)).toBe(true);
	});

	test("a refusal shows the store's one message", async () => {
		const app = await setUp({ outcome: 'refused' });
		await expect(buyPlan(app, 'weekly')).rejects.toThrow(UNAVAILABLE);
		expect(isPremium(app)).toBe(false);
	});
});

describe('the cache', () => {
	test('drops when the store answers that the plan expired or was refunded', async () => {
		const app = await setUp({ cachedPremium: true });
		await refreshEntitlement(app);
		expect(isPremium(app)).toBe(false);
	});

	describe.each([
		['offline', (app) => app.network.isOnline.mockResolvedValue(false)],
		['with the store down', (app) => app.billing.setAvailable(false)],
	])('%s', (_state, cutOff) => {
		test.each([refreshEntitlement, restorePurchases, listPlans, buyPlan])(
			'stays as it was after %p',
			async (service) => {
				const app = await setUp({ cachedPremium: true });
				cutOff(app);
				await expect(service(app, 'monthly')).rejects.toThrow(UNAVAILABLE);
				expect(app.settings.get()).toMatchObject({ isPremium: true, entitlementCheckedAt: null });
			}
		);
	});

	test('is not undone by a slow answer from before the purchase', async () => {
		const app = await setUp();
		const stale = await app.billing.getEntitlement();
		let answer;
		const slow = new Promise((resolve) => {
			answer = resolve;
		});
		jest.spyOn(app.billing, 'getEntitlement').mockReturnValueOnce(slow);
		const both = Promise.all([refreshEntitlement(app), buyPlan(app, 'monthly')]);
		await new Promise(setImmediate);
		answer(stale);
		await both;
		expect(isPremium(app)).toBe(true);
	});

	test('is not held up for good by a store that never answers', async () => {
		jest.useFakeTimers();
		const app = await setUp({ owned: ['yearly'] });
		jest.spyOn(app.billing, 'getEntitlement').mockReturnValueOnce(new Promise(() => {}));
		const silent = expect(refreshEntitlement(app)).rejects.toThrow(UNAVAILABLE);
		const next = refreshEntitlement(app);
		await jest.advanceTimersByTimeAsync(20_000);
		jest.useRealTimers();
		await silent;
		expect((await next).isPremium).toBe(true);
	});
});

describe('restoring', () => {
	test('says whether anything was found', async () => {
		expect((await restorePurchases(await setUp())).status).toBe('nothing');
		const app = await setUp({ owned: ['lifetime'] });
		expect((await restorePurchases(app)).status).toBe('premium');
		expect(isPremium(app)).toBe(true);
	});

	test('a closed sign-in is silent, unless the connection was lost', async () => {
		const app = await setUp({ cachedPremium: true });
		app.billing.restore = async () => null;
		expect((await restorePurchases(app)).status).toBe('cancelled');
		app.network.isOnline.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
		await expect(restorePurchases(app)).rejects.toThrow(UNAVAILABLE);
		expect(isPremium(app)).toBe(true);
	});
});

describe('the plans', () => {
	test('claim a yearly saving only when there is one, rounded down', async () => {
		const app = await setUp();
		const [, monthly, yearly] = await listPlans(app);
		// 39.99 against 12 x 7.99 is 58.3% less.
		expect([monthly.savingPercent, yearly.savingPercent]).toEqual([null, 58]);

		for (const others of [[], [{ ...monthly, priceMicros: 3e6 }]]) {
			app.billing.getPlans = async () => [yearly, ...others];
			expect((await listPlans(app))[0].savingPercent).toBeNull();
		}
	});

	test('count as unavailable when the store offers none', async () => {
		const app = await setUp();
		app.billing.getPlans = async () => [];
		await expect(listPlans(app)).rejects.toThrow(UNAVAILABLE);
	});
});
