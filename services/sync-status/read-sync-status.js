import { readHrvSource } from '@/db/hrv-source';
import { listOrigins } from '@/db/origins';
import { readSyncState } from '@/db/sync-state';
import { heartRateCoverage, readingCoverage, sleepCoverage } from '@/db/synced-coverage';
import { todayOf } from '@/lib/clock';
import { dayRange, daysBetween, shiftDay } from '@/lib/days';
import { rankHrvSources } from '@/services/days/refresh-days';
import { readConnection } from '@/services/sync/connection';
import { firstVisibleDay } from '@/services/tier';

const COVERAGE_DAYS = 7;
const METRICS = [
	{
		id: 'hrv',
		types: ['hrv_sdnn', 'hrv_rmssd'],
		read: (sql, from, to) => readingCoverage(sql, 'hrv_hr', from, to),
	},
	{
		id: 'resting_hr',
		types: ['resting_hr'],
		read: (sql, from, to) => readingCoverage(sql, 'resting_hr', from, to),
	},
	{ id: 'sleep', types: ['sleep_asleep'], read: sleepCoverage },
	{ id: 'hr', types: ['hr'], read: heartRateCoverage },
];

function stateOf({ availability, isConnected, permission }, wantsSync) {
	if (availability !== 'available') return availability;
	if (isConnected) return 'connected';
	if (permission === 'denied') return 'denied';
	return wantsSync ? 'waiting' : 'off';
}

async function readMetrics(sql, app, { grantedTypes, lastAdded }) {
	const today = todayOf(app.clock);
	const from = shiftDay(today, 1 - COVERAGE_DAYS);
	const metrics = {};
	for (const { id, types, read } of METRICS) {
		const { latest, dates } = await read(sql, from, today);
		const isLocked = latest !== null && latest.date < firstVisibleDay(app);
		metrics[id] = {
			latest: isLocked ? { ...latest, value: null } : latest,
			days: dayRange(from, today).map((date) => ({ date, hasData: dates.includes(date) })),
			isAllowed: !grantedTypes || types.some((type) => grantedTypes.includes(type)),
			added: types.reduce((sum, type) => sum + (lastAdded?.[type] ?? 0), 0),
		};
	}
	return metrics;
}

/** The wearable that sent sleep or heart rate for a week with no HRV beside it, and what it sent. */
function findMissingHrv(metrics) {
	if (!metrics.hrv.isAllowed) return null;
	const lastHrvDate = metrics.hrv.latest?.date;
	const sends = ['sleep', 'hr'].filter((id) => {
		const { latest } = metrics[id];
		return latest && (!lastHrvDate || daysBetween(lastHrvDate, latest.date) >= COVERAGE_DAYS);
	});
	return sends.length > 0 ? { sends, originName: metrics[sends.at(-1)].latest.originName } : null;
}

/** A chosen app stays listed after it stops writing, so that the choice can be undone. */
async function readHrvSources(sql) {
	const { chosenOrigin } = await readHrvSource(sql);
	const ranked = await rankHrvSources(sql);
	const mornings = new Map(ranked);
	if (chosenOrigin !== null && !mornings.has(chosenOrigin)) mornings.set(chosenOrigin, 0);
	const names = new Map((await listOrigins(sql)).map((row) => [row.origin, row.originName]));
	const options = [...mornings].map(([origin, count]) => ({
		origin,
		originName: names.get(origin) ?? origin,
		mornings: count,
	}));
	return { chosenOrigin, options };
}

/**
 * All that the sync screen shows. `state` is 'unavailable', 'install', 'off', 'denied', 'connected'
 * or 'waiting' (asked, with nothing received from a store that hides a refusal).
 */
export async function readSyncStatus(app) {
	const connection = await readConnection(app);
	const grantedTypes = connection.isConnected ? await app.health.grantedTypes() : null;
	const { hidesDenial } = app.health;
	const hasHealthKit =
		connection.name === 'Apple Health' && connection.availability === 'available';

	return app.db.read(async (sql) => {
		const { connected, lastAdded } = await readSyncState(sql);
		const metrics = await readMetrics(sql, app, { grantedTypes, lastAdded });
		return {
			storeName: connection.name,
			state: stateOf(connection, connected),
			hidesDenial,
			canDisconnect: connected,
			canImport: !hasHealthKit && !app.isDemo,
			lastSyncAt: connection.lastSyncAt,
			metrics,
			missingHrv: findMissingHrv(metrics),
			hrvSources: await readHrvSources(sql),
		};
	});
}
