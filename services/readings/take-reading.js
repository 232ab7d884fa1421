import { insertReading } from '@/db/measurements';
import { wallClock } from '@/lib/days';
import { analyzePulse } from '@/lib/pulse';
import { parseInput } from '@/schemas/parse';
import { readingLabelsSchema } from '@/schemas/reading';
import { refreshDays } from '@/services/days/refresh-days';
import { requireAllowance, spendAllowance } from '@/services/tier';

/** Call before the camera starts: it refuses when today's readings of this kind are used up. */
export const beginReading = (app, kind) => requireAllowance(app, kind);

/** The unsaved reading for a valid analysis of frames that ran from `startedAt` to `endedAt`. */
export function draftReading(app, kind, result, { startedAt, endedAt }) {
	const offsetMinutes = app.clock.offsetMinutesAt(startedAt);
	const { heartRateBpm, rmssdMs, sdnnMs, rrIntervalsMs, rrTimesMs, qualityScore } = result;
	return {
		id: app.newId(),
		source: 'camera',
		kind,
		takenAt: startedAt,
		startedAt,
		endedAt,
		offsetMinutes,
		...wallClock(startedAt, offsetMinutes),
		heartRateBpm,
		rmssdMs,
		sdnnMs,
		rrIntervalsMs: rrIntervalsMs.map((ms) => Math.round(ms * 100) / 100),
		rrTimesMs: rrTimesMs.map(Math.round),
		qualityScore,
	};
}

/**
 * Analyses frames that have just ended. A valid result uses quota, saved or not, and comes back as
 * `{ valid: true, draft }`; a discarded one is `{ valid: false, reason }` and uses none.
 */
export async function finishReading(app, { kind, frames }) {
	const result = analyzePulse(frames, kind);
	if (!result.valid) return result;
	const endedAt = app.clock.now();
	const startedAt = endedAt - Math.round(frames.timeMs.at(-1) - frames.timeMs[0]);
	// A failed count must not cost the reading; saving it counts it instead.
	const counted = await app.db
		.write((sql) => spendAllowance(sql, app, kind))
		.then(
			() => true,
			() => false
		);
	return {
		valid: true,
		draft: { ...draftReading(app, kind, result, { startedAt, endedAt }), counted },
	};
}

/**
 * Stores a draft with its labels and returns its id. Saving the same draft again changes nothing.
 * `series` is `{ seriesId, seriesKind, seriesStep }` for a step of a guided series.
 */
export async function saveReading(app, { draft, labels = {}, series }) {
	const nowMs = app.clock.now();
	const reading = {
		...draft,
		...parseInput(readingLabelsSchema, labels),
		...series,
		imported: false,
		createdAt: nowMs,
		updatedAt: nowMs,
	};
	await app.db.write(async (sql) => {
		const { changes } = await insertReading(sql, reading);
		if (changes > 0 && draft.counted === false) await spendAllowance(sql, app, draft.kind);
		if (draft.kind === 'hrv_hr') await refreshDays(sql, [draft.date]);
	});
	return draft.id;
}
