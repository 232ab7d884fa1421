/** The readings of one kind of guided series from the day `from` on, oldest first. */
export function listSeriesReadings(sql, kind, from) {
	return sql.all(
		`SELECT id, seriesId, seriesStep, date, timeOfDayMs, startedAt, endedAt, heartRateBpm
		FROM measurements WHERE seriesKind = ? AND date >= ? ORDER BY startedAt, seriesStep`,
		[kind, from]
	);
}
