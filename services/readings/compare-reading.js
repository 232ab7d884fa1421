import { listRatesLike } from '@/db/like-readings';
import { compareWithUsual, MAX_LIKE_READINGS } from '@/lib/usual-rate';

/** How `{ heartRateBpm, situation, takenAt }` stands beside the user's usual; null with no situation. */
export async function compareReading(app, reading) {
	if (!reading.situation) return null;
	const rates = await app.db.read((sql) => listRatesLike(sql, reading, MAX_LIKE_READINGS));
	return compareWithUsual(reading, rates);
}
