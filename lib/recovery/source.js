export const SOURCE_CHOICE_DAYS = 14;

/** The wearable apps that wrote a morning value on the day. */
export function originsOf(facts) {
	return [...new Set(facts?.mornings.map(({ origin }) => origin))].filter(
		(origin) => origin !== null
	);
}

/** `[origin, mornings]` pairs over `days` (facts or null), most mornings first; a tie goes by id. */
export function rankOrigins(days) {
	const counts = new Map();
	for (const origin of days.flatMap(originsOf)) counts.set(origin, (counts.get(origin) ?? 0) + 1);
	return [...counts].sort(([a, countA], [b, countB]) => countB - countA || (a < b ? -1 : 1));
}

/**
 * The one wearable app that a day's comparison uses: the followed one, unless it wrote nothing in
 * those days. Changing watches therefore keeps the scores from before the change.
 */
export function originFor(days, followedOrigin) {
	const ranked = rankOrigins(days).map(([origin]) => origin);
	return ranked.includes(followedOrigin) ? followedOrigin : (ranked[0] ?? null);
}
