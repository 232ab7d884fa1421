import { formatCount, formatWhole } from '@/lib/format';

/** "58–74 bpm", or "58 bpm" when both ends round alike. */
export function formatSpread({ minBpm, maxBpm }) {
	const [low, high] = [minBpm, maxBpm].map(Math.round);
	return low === high ? `${low} bpm` : `${low}–${high} bpm`;
}

/** "Mean 64 bpm from 12 readings (58–74 bpm)", or "64 bpm from 1 reading". */
export function describeFigures(figures) {
	const text = `${formatWhole(figures.meanBpm, 'bpm')} from ${formatCount(figures.count, 'reading')}`;
	return figures.count === 1 ? text : `Mean ${text} (${formatSpread(figures)})`;
}

/** What a day's figures are made from: "2 camera readings and 288 wearable samples". */
export function describeSources({ cameraCount, wearableCount }) {
	return [
		cameraCount > 0 && formatCount(cameraCount, 'camera reading'),
		wearableCount > 0 && formatCount(wearableCount, 'wearable sample'),
	]
		.filter(Boolean)
		.join(' and ');
}
