import { z } from 'zod';

export const SAMPLE_TYPES = ['hrv_sdnn', 'hrv_rmssd', 'resting_hr', 'sleep_asleep', 'hr'];

/**
 * One value from a health store. Samples that share an `externalId` (the series in one heart-rate
 * record, the stages of one night) arrive in the same page and replace all stored under that id.
 */
const healthSampleSchema = z.object({
	externalId: z.string().min(1),
	type: z.enum(SAMPLE_TYPES),
	/** Epoch milliseconds. */
	start: z.number(),
	end: z.number(),
	/** Milliseconds for HRV, beats a minute for heart rates, null for sleep. */
	value: z.number().nullable(),
	/** The writing app's stable id, and its name for display (which may hold a person's name). */
	origin: z.string(),
	originName: z.string(),
	/** Minutes east of UTC where the sample was taken; null when the store does not say. */
	offsetMinutes: z.number().nullable(),
});

/**
 * One answer of `HealthSource.readSince(anchor)`. Deletions apply before samples. A `snapshot`
 * lists every id of one type that starts in [fromMs, toMs): what else this store once gave for
 * that span is gone.
 */
export const healthPageSchema = z.object({
	samples: z.array(healthSampleSchema),
	deletedIds: z.array(z.string()),
	snapshots: z
		.array(
			z.object({
				type: z.enum(SAMPLE_TYPES),
				fromMs: z.number(),
				toMs: z.number(),
				externalIds: z.array(z.string()),
			})
		)
		.default([]),
	nextAnchor: z.string().nullable(),
	hasMore: z.boolean(),
});
