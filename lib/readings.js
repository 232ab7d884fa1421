import { HOUR_MS } from './days';

export const MIN_BPM = 20;
export const MAX_BPM = 250;
const MAX_HRV_MS = 300;

export const MEASURE_LABELS = { rmssd: 'RMSSD', sdnn: 'SDNN' };
export const KIND_LABELS = {
	hrv_hr: 'HRV',
	hr_only: 'Heart rate',
	resting_hr: 'Resting heart rate',
};
export const SOURCE_LABELS = { camera: 'Camera', wearable: 'Wearable' };

const isOddHrv = (valueMs) => valueMs !== null && (valueMs <= 0 || valueMs > MAX_HRV_MS);

/** True when a value is out of range. Such a reading is kept and marked, and counts toward nothing. */
export function needsCheck({ heartRateBpm, rmssdMs, sdnnMs }) {
	const oddRate = heartRateBpm !== null && (heartRateBpm < MIN_BPM || heartRateBpm > MAX_BPM);
	return oddRate || isOddHrv(rmssdMs) || isOddHrv(sdnnMs);
}

/** The reading's HRV as `{ measure, valueMs }`, RMSSD first; null when it has none. */
export function headlineHrv({ rmssdMs, sdnnMs }) {
	if (rmssdMs !== null) return { measure: 'rmssd', valueMs: rmssdMs };
	return sdnnMs === null ? null : { measure: 'sdnn', valueMs: sdnnMs };
}

/**
 * What a synced reading shares with the one that a store replaces it with under a new id: its
 * writer and its day for a resting rate, its writer, measure and instant for HRV.
 */
export function slotOf(reading) {
	const when =
		reading.kind === 'resting_hr'
			? reading.date
			: `${headlineHrv(reading).measure} ${reading.takenAt}`;
	return `${when} ${reading.origin}`;
}

/** "Camera", or the name of the app or watch that wrote the reading. */
export const sourceNameOf = ({ source, originName }) => originName || SOURCE_LABELS[source];

/** True for a store's estimate for a whole day, which has no time of day to show. */
export const coversDay = ({ startedAt, endedAt }) => endedAt - startedAt >= 6 * HOUR_MS;
