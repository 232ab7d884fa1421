import { hasAnyReading, latestHeartRateSample } from '@/db/latest';
import { listReadings } from '@/db/measurements';
import { listSummaries } from '@/db/summaries';
import { requireRange } from '@/services/tier';
import { explainDay } from './explain-day';

const WEEK_DAYS = 7;

/** The newer of the day's last camera reading and last background sample, shaped like a reading. */
function latestHeartRate(readings, sample) {
	const measured = readings.filter(({ source }) => source === 'camera').at(-1) ?? null;
	if (!sample || measured?.takenAt >= sample.takenAt) return measured;
	return { ...sample, source: 'wearable', heartRateBpm: sample.bpm, rmssdMs: null, sdnnMs: null };
}

export function readDashboard(app) {
	const { from, to: today } = requireRange(app, WEEK_DAYS);
	return app.db.read(async (sql) => {
		const day = await explainDay(sql, today);
		const readings = await listReadings(sql, today, today);
		const summaries = await listSummaries(sql, from, today);
		const hrvReadings = readings.filter(({ kind }) => kind === 'hrv_hr');
		const followed = hrvReadings.filter(({ origin }) => origin === null || origin === day.origin);
		const field = day.hrv.measure === 'rmssd' ? 'morningRmssdMs' : 'morningSdnnMs';
		return {
			isEmpty: !(await hasAnyReading(sql)),
			day,
			hrv: followed.at(-1) ?? hrvReadings.at(-1) ?? null,
			heartRate: latestHeartRate(readings, await latestHeartRateSample(sql, today)),
			restingHr: day.restingHr.reading,
			week: {
				from,
				to: today,
				measure: day.hrv.measure,
				points: summaries.map((row) => ({ date: row.date, y: row[field] })),
			},
		};
	});
}
