import { createLocalBilling } from '../local';

test('sandbox purchases outlive the app when it is given a storage', async () => {
	const saved = new Map();
	const storage = {
		getItem: async (key) => saved.get(key),
		setItem: async (key, value) => saved.set(key, value),
	};
	await createLocalBilling({ storage }).purchase('monthly');
	const reinstalled = createLocalBilling({ storage });
	expect(await reinstalled.restore()).toMatchObject({ isPremium: true, planId: 'monthly' });
	expect(await reinstalled.purchase('monthly')).toEqual({ status: 'alreadyOwned' });
});

test('the sandbox refuses on demand and then grants nothing', async () => {
	const billing = createLocalBilling({ outcome: 'refused' });
	await expect(billing.purchase('yearly')).rejects.toThrow('refused');
	expect((await billing.getEntitlement()).isPremium).toBe(false);
});
