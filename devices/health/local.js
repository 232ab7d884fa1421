import { SAMPLE_TYPES } from '@/schemas/health';
import { healthError } from './errors';

const NAME = 'Demo health store';
const SAMPLE_DEFAULTS = {
	value: null,
	origin: 'demo.watch',
	originName: 'Demo watch',
	offsetMinutes: null,
};

/**
 * A `HealthSource` over an in-memory store, with controls for tests. A sample needs only
 * `externalId`, `type`, `start` and its `value`.
 *
 * @param {object} [options]
 * @param {boolean} [options.grants] What the user answers when asked.
 * @param {number} [options.pageSize] Changed ids in a page.
 * @param {boolean} [options.repeats] Sends the last page again on the next sync, as stores may.
 */
export function createLocalHealthSource({
	samples = [],
	permission = 'unknown',
	grants = true,
	pageSize = 1000,
	repeats = true,
} = {}) {
	const samplesById = new Map();
	const changedIds = [];
	const failures = new Map();
	let status = permission;
	let gate = null;

	function pageAt(position) {
		const end = Math.min(position + pageSize, changedIds.length);
		const ids = [...new Set(changedIds.slice(position, end))];
		const hasMore = end < changedIds.length;
		return {
			samples: ids.flatMap((id) => samplesById.get(id) ?? []),
			deletedIds: ids.filter((id) => !samplesById.has(id)),
			snapshots: [],
			nextAnchor: String(repeats && !hasMore ? position : end),
			hasMore,
		};
	}

	const source = {
		name: NAME,
		hidesDenial: false,
		calls: { readSince: 0, requestPermission: 0, openSettings: 0 },
		availability: async () => 'available',
		permissionStatus: async () => status,
		grantedTypes: async () => (status === 'granted' ? SAMPLE_TYPES : []),

		async requestPermission() {
			source.calls.requestPermission += 1;
			status = grants ? 'granted' : 'denied';
			return status;
		},

		async openSettings() {
			source.calls.openSettings += 1;
		},

		async readSince(anchor) {
			source.calls.readSince += 1;
			const failure = failures.get(source.calls.readSince);
			await gate;
			if (failure) throw failure;
			if (status !== 'granted') throw healthError('denied', NAME);
			const position = Number(anchor);
			return pageAt(position <= changedIds.length ? position : 0);
		},

		/** Writes samples. Those that share an id replace whatever was stored under it. */
		add(added) {
			const written = new Set();
			for (const sample of added) {
				const id = sample.externalId;
				if (!written.has(id)) {
					written.add(id);
					samplesById.set(id, []);
					changedIds.push(id);
				}
				samplesById.get(id).push({ ...SAMPLE_DEFAULTS, end: sample.start, ...sample });
			}
		},

		remove(ids) {
			for (const id of ids) {
				if (samplesById.delete(id)) changedIds.push(id);
			}
		},

		/** Makes one read reject: the next, or the one after `afterPages` more. */
		failNext(error = healthError('failed', NAME), { afterPages = 0 } = {}) {
			failures.set(source.calls.readSince + afterPages + 1, error);
		},

		setPermission(next) {
			status = next;
		},

		/** Makes the store slow: reads wait until the returned function is called. */
		hold() {
			let release;
			gate = new Promise((resolve) => {
				release = resolve;
			});
			return release;
		},
	};
	source.add(samples);
	return source;
}
