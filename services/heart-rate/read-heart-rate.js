import { SITUATION_LABELS } from '@/constants/tags';
import { listSituationDays, listWearableHours } from '@/db/heart-rate-views';
import { listReadings } from '@/db/measurements';
import { listSummaries } from '@/db/summaries';
import { figuresOfRate, poolFigures } from '@/lib/heart-rate/figures';
import { needsCheck } from '@/lib/readings';
import { daySchema } from '@/schemas/day';
import { rangeDaysSchema } from '@/schemas/heart-rate';
import { parseInput } from '@/schemas/parse';
import { requireRange, requireVisibleDay } from '@/services/tier';

/**
 * One day's camera `readings` (oldest first), wearable `hours` and resting rate. `figures` pools the
 * readings that need no check with the wearable's samples, and is null when there are neither.
 */
export async function readHeartRateDay(app, date) {
	requireVisibleDay(app, parseInput(daySchema, date));
	const { stored, hours, summaries } = await app.db.read(async (sql) => ({
		stored: await listReadings(sql, date, date),
		hours: await listWearableHours(sql, date),
		summaries: await listSummaries(sql, date, date),
	}));
	const readings = stored.filter(({ source }) => source === 'camera');
	const rates = readings
		.filter((reading) => !needsCheck(reading))
		.map(({ heartRateBpm }) => figuresOfRate(heartRateBpm));
	return {
		date,
		readings,
		hours,
		restingBpm: summaries[0]?.restingHrBpm ?? null,
		figures: poolFigures([...rates, ...hours]),
		cameraCount: rates.length,
		wearableCount: poolFigures(hours)?.count ?? 0,
	};
}

/** For each situation, its `days` in the last `rangeDays` and their pooled `figures` (null for none). */
export async function readSituationTrends(app, rangeDays) {
	const { from, to } = requireRange(app, parseInput(rangeDaysSchema, rangeDays));
	const rows = await app.db.read((sql) => listSituationDays(sql, from, to));
	const trends = Object.keys(SITUATION_LABELS).map((situation) => {
		const days = rows.filter((row) => row.situation === situation);
		return { situation, days, figures: poolFigures(days) };
	});
	return { from, to, rangeDays, trends };
}
