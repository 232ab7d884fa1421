import { max, min, sum } from 'simple-statistics';

export const figuresOfRate = (bpm) => ({ count: 1, minBpm: bpm, meanBpm: bpm, maxBpm: bpm });

/** The `{ count, minBpm, meanBpm, maxBpm }` of every value in `groups` of that shape; null for none. */
export function poolFigures(groups) {
	if (groups.length === 0) return null;
	const count = sum(groups.map((group) => group.count));
	return {
		count,
		minBpm: min(groups.map(({ minBpm }) => minBpm)),
		meanBpm: sum(groups.map((group) => group.meanBpm * group.count)) / count,
		maxBpm: max(groups.map(({ maxBpm }) => maxBpm)),
	};
}
