import { findReading, removeReading, updateReadingLabels } from '@/db/measurements';
import { rememberSyncedEdit } from '@/db/synced-readings';
import { AppError } from '@/lib/errors';
import { slotOf } from '@/lib/readings';
import { parseInput } from '@/schemas/parse';
import { readingLabelsSchema } from '@/schemas/reading';
import { refreshDays } from '@/services/days/refresh-days';
import { requireVisibleDay } from '@/services/tier';

async function visibleReading(sql, app, id) {
	const reading = await findReading(sql, id);
	if (reading) requireVisibleDay(app, reading.date);
	return reading;
}

async function rememberIfSynced(sql, reading, edit) {
	if (reading.externalId === null) return;
	await rememberSyncedEdit(sql, { externalId: reading.externalId, slot: slotOf(reading), ...edit });
}

/** Null when there is no such reading. One from a file waits until its import can no longer be undone. */
export async function readReading(app, id) {
	const read = () => app.db.read((sql) => visibleReading(sql, app, id));
	const reading = await read();
	return reading?.imported ? app.db.settled().then(read) : reading;
}

export async function editReading(app, { id, labels }) {
	const { tags, note, situation } = parseInput(readingLabelsSchema, labels);
	await app.db.write(async (sql) => {
		const reading = await visibleReading(sql, app, id);
		if (!reading) throw new AppError('not_found', 'This reading no longer exists.');
		await updateReadingLabels(sql, id, { tags, note, situation, updatedAt: app.clock.now() });
		await rememberIfSynced(sql, reading, { deleted: false, tags, note });
	});
}

export function deleteReading(app, id) {
	return app.db.write(async (sql) => {
		const reading = await visibleReading(sql, app, id);
		if (!reading) return;
		await removeReading(sql, id);
		await rememberIfSynced(sql, reading, { deleted: true, tags: [], note: '' });
		await refreshDays(sql, [reading.date]);
	});
}
