import { z } from 'zod';

/** Native code leaves out, or sends null for, what its store does not say. */
const optional = (schema) => schema.nullish().transform((value) => value ?? null);

export const storeProductsSchema = z.array(
	z.object({
		id: z.string(),
		displayPrice: z.string().min(1),
		priceMicros: z.number().nonnegative(),
		currencyCode: z.string(),
		// The App Store may describe a week as seven days.
		period: optional(z.string().transform((period) => (period === 'P7D' ? 'P1W' : period))),
	})
);

export const purchaseOutcomeSchema = z.object({
	status: z.enum(['purchased', 'pending', 'cancelled', 'alreadyOwned']),
});

export const ownedItemsSchema = z.array(
	z.object({
		productId: z.string(),
		token: z.string(),
		state: z.enum(['purchased', 'pending', 'ended', 'unknown']),
		needsFinish: z.boolean(),
		expiresAt: optional(z.number()),
		willRenew: optional(z.boolean()),
	})
);
