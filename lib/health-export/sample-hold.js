import { MAX_SAMPLES } from './limits';
import { exportProblem } from './problems';
import { deriveId } from './sample-id';

const BATCH_SAMPLES = 4000;

const createBatch = () => ({
	length: 0,
	startSeconds: new Uint32Array(BATCH_SAMPLES),
	endSeconds: new Uint32Array(BATCH_SAMPLES),
	values: new Float64Array(BATCH_SAMPLES),
	traitIndexes: new Uint32Array(BATCH_SAMPLES),
});

/**
 * Holds an export's samples at 20 bytes each until the whole file is known to be sound. They come
 * back in the same order, in batches within which no id repeats.
 */
export function createSampleHold(maxSamples = MAX_SAMPLES) {
	const batches = [];
	const traits = [];
	const traitIndexByKey = new Map();
	let count = 0;

	function traitIndexOf({ type, origin, originName, offsetMinutes }) {
		const key = `${type} ${offsetMinutes} ${origin}`;
		if (!traitIndexByKey.has(key)) {
			traitIndexByKey.set(key, traits.push({ type, origin, originName, offsetMinutes }) - 1);
		}
		return traitIndexByKey.get(key);
	}

	function add(sample) {
		if (count === maxSamples) throw exportProblem('too_many_samples');
		if (count++ % BATCH_SAMPLES === 0) batches.push(createBatch());
		const batch = batches.at(-1);
		const at = batch.length++;
		batch.startSeconds[at] = sample.start / 1000;
		batch.endSeconds[at] = sample.end / 1000;
		batch.values[at] = sample.value ?? NaN;
		batch.traitIndexes[at] = traitIndexOf(sample);
	}

	function samplesOf(batchIndex) {
		const { length, startSeconds, endSeconds, values, traitIndexes } = batches[batchIndex];
		const samples = new Map();
		for (let at = 0; at < length; at++) {
			const { type, origin, originName, offsetMinutes } = traits[traitIndexes[at]];
			const start = startSeconds[at] * 1000;
			const end = endSeconds[at] * 1000;
			const value = Number.isNaN(values[at]) ? null : values[at];
			const externalId = deriveId(type, start, end, value);
			samples.set(externalId, {
				externalId,
				type,
				start,
				end,
				value,
				origin,
				originName,
				offsetMinutes,
			});
		}
		return [...samples.values()];
	}

	return { add, samplesOf, batchCount: () => batches.length };
}
