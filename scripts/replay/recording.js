import { readFile } from 'node:fs/promises';
import { parseInput } from '@/schemas/parse';
import { recordingSchema } from '@/schemas/recording';
import { openMemoryApp } from '@/scripts/node/app';
import { readReading } from '@/services/readings/stored-reading';
import { beginReading, finishReading, saveReading } from '@/services/readings/take-reading';

/** The reading that the app would save for the recording in `file`. */
export async function replayRecording(file) {
	const text = new TextDecoder().decode(await readFile(file));
	const { kind, frames } = parseInput(recordingSchema, JSON.parse(text));
	const app = await openMemoryApp({ settings: { isPremium: true } });
	await beginReading(app, kind);
	const outcome = await finishReading(app, { kind, frames });
	if (!outcome.valid)
		throw new Error(`Discarded (${outcome.reason}). Keep finger still and cover the lens.`);
	return readReading(app, await saveReading(app, outcome));
}
