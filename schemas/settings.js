import { z } from 'zod';

/** A field that is missing from what was stored takes its default. */
export const settingsSchema = z.object({
	disclaimerAccepted: z.boolean().default(false),
	onboarded: z.boolean().default(false),
	reminderTime: z.iso.time({ precision: -1 }).nullable().default(null),
	clockFormat: z.enum(['24h', '12h']).default('24h'),
	sleepFormat: z.enum(['decimal', 'hours_minutes']).default('decimal'),
	isPremium: z.boolean().default(false),
	entitlementCheckedAt: z.number().nullable().default(null),
	/** How many days of history the open demo has; null when the user's own data is open. */
	demoDays: z.number().int().positive().nullable().default(null),
});
