/** The day's counters by name; empty when nothing was counted on that day. */
export async function readCounters(sql, date) {
	return (await sql.get('SELECT * FROM quota_counters WHERE date = ?', [date])) ?? {};
}

export function incrementCounter(sql, date, counter) {
	return sql.run(
		`INSERT INTO quota_counters (date, ${counter}) VALUES (?, 1)
		ON CONFLICT (date) DO UPDATE SET ${counter} = ${counter} + 1`,
		[date]
	);
}
