import { firstEntryDate, upsertContextEntries } from '@/db/context-entries';
import { updateSyncState } from '@/db/sync-state';
import { todayOf } from '@/lib/clock';
import { DAY_MS, dayFromNumber, dayNumber, HOUR_MS, MINUTE_MS } from '@/lib/days';
import { habitsOn, nightOf } from '@/lib/demo/person';
import { analyzePulse, READING_MS } from '@/lib/pulse';
import { simulatePulse } from '@/lib/pulse/simulate';
import { draftReading, saveReading } from '@/services/readings/take-reading';

const DAYS_WITH_CAMERA = 12;

async function measureOn(app, day) {
	const kind = day % 3 === 0 ? 'hrv_hr' : 'hr_only';
	const { rmssdMs, restingHrBpm } = nightOf(day);
	const durationMs = READING_MS[kind];
	const result = analyzePulse(
		simulatePulse({ seed: day, durationMs, rmssdMs, heartRateBpm: restingHrBpm + 5 }).frames,
		kind
	);
	if (!result.valid) return;
	const localMs = day * DAY_MS + 7.5 * HOUR_MS;
	const startedAt = localMs - app.clock.offsetMinutesAt(localMs) * MINUTE_MS;
	const draft = draftReading(app, kind, result, { startedAt, endedAt: startedAt + durationMs });
	await saveReading(app, {
		draft: { ...draft, id: `demo-${day}` },
		labels: kind === 'hr_only' ? { situation: 'resting' } : { tags: ['caffeine'] },
	});
}

/** Gives an empty demo database its log and camera readings, and connects the watch that fills the rest. */
export async function seedDemo(app, days) {
	// The log is written last, so a start that was cut short is finished by the next.
	if ((await app.db.read(firstEntryDate)) !== null) return;
	const today = dayNumber(todayOf(app.clock));
	const past = Array.from({ length: days }, (_, index) => today - 1 - index);
	for (const day of past.slice(0, DAYS_WITH_CAMERA)) await measureOn(app, day);

	const entries = past.flatMap((day) => {
		const { activities, isLogged } = habitsOn(day);
		const entry = {
			id: app.newId(),
			date: dayFromNumber(day),
			activities,
			nothingToReport: activities.length === 0,
			note: '',
		};
		return isLogged ? [entry] : [];
	});
	await app.db.write(async (sql) => {
		await upsertContextEntries(sql, entries);
		await updateSyncState(sql, { connected: true, permission: 'granted' });
	});
}
