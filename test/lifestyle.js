import { upsertContextEntries } from '@/db/context-entries';
import { insertReading } from '@/db/measurements';
import { todayOf } from '@/lib/clock';
import { HOUR_MS, shiftDay } from '@/lib/days';
import { refreshDays } from '@/services/days/refresh-days';

const MORNING_MS = 7 * HOUR_MS;

function readingOf({ date, hrvMs, source = 'camera', heartRateBpm = 60 }) {
	const atMs = Date.parse(date) + MORNING_MS;
	const times = ['takenAt', 'startedAt', 'endedAt', 'createdAt', 'updatedAt'].map((name) => [
		name,
		atMs,
	]);
	return {
		...Object.fromEntries(times),
		id: `reading-${date}`,
		date,
		timeOfDayMs: MORNING_MS,
		offsetMinutes: 0,
		source,
		kind: 'hrv_hr',
		...(source === 'camera'
			? { rmssdMs: hrvMs, heartRateBpm }
			: { sdnnMs: hrvMs, origin: 'watch' }),
		imported: false,
		tags: [],
		note: '',
	};
}

const entryOf = ({ date, tags, sleepHours = null, intensities }) => ({
	id: `entry-${date}`,
	date,
	sleepHours,
	activities: tags.map((tag) => ({ tag, intensity: intensities?.get(tag) ?? null })),
	nothingToReport: tags.length === 0,
	note: '',
});

/** Stores analysis `days` as readings and log entries, moved to end today. Resolves their dates. */
export async function storeLifestyle(app, days) {
	const dated = days.map((day, i) => ({
		...day,
		date: shiftDay(todayOf(app.clock), i + 1 - days.length),
	}));
	const dates = dated.map(({ date }) => date);
	await app.db.write(async (sql) => {
		for (const day of dated.filter(({ hrvMs }) => hrvMs)) await insertReading(sql, readingOf(day));
		await upsertContextEntries(sql, dated.filter(({ tags }) => tags).map(entryOf));
		await refreshDays(sql, dates);
	});
	return dates;
}
