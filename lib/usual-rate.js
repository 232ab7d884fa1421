import { median } from 'simple-statistics';
import { SITUATION_LABELS } from '@/constants/tags';

const MIN_LIKE_READINGS = 5;
/** The usual rate follows the latest readings, so that it moves as fitness does. */
export const MAX_LIKE_READINGS = 30;

/**
 * A sentence that sets `heartRateBpm` beside the median of `earlierRates` in the same situation, or
 * with fewer than five of them says how far along it is.
 */
export function compareWithUsual({ heartRateBpm, situation }, earlierRates) {
	const name = SITUATION_LABELS[situation].toLowerCase().replace(' ', '-');
	if (earlierRates.length < MIN_LIKE_READINGS) {
		return `${earlierRates.length + 1} of the ${MIN_LIKE_READINGS} readings needed to learn your usual ${name} rate.`;
	}
	const usualBpm = Math.round(median(earlierRates));
	const changeBpm = Math.round(heartRateBpm) - usualBpm;
	const relation =
		changeBpm === 0 ? 'The same as' : `${Math.abs(changeBpm)} ${changeBpm > 0 ? 'above' : 'below'}`;
	return `${relation} your usual ${name} reading (${usualBpm} bpm).`;
}
