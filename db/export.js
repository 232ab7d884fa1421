import { decodeReading } from './measurements';

/** The readings of the days `from` to `to`, oldest first, with their beat intervals. */
export async function listReadingsWithBeats(sql, from, to) {
	const rows = await sql.all(
		'SELECT * FROM measurements WHERE date BETWEEN ? AND ? ORDER BY takenAt',
		[from, to]
	);
	return rows.map(decodeReading);
}
