// Each store as `{ source, add, remove, failRead, ... }`, with the real adapter over a mock library.
import { createHealthConnectSource } from '@/devices/health/health-connect/source';
import { createHealthKitSource } from '@/devices/health/healthkit/source';
import { createLocalHealthSource } from '@/devices/health/local';
import { healthPageSchema } from '@/schemas/health';
import { createHealthConnectMock } from './health-connect-mock';
import { createHealthKitMock } from './healthkit-mock';

export function healthKitStore({ now, ...settings }) {
	const mock = createHealthKitMock(settings);
	const source = createHealthKitSource({
		kit: mock.kit,
		now,
		openUrl: async (url) => mock.note('openUrl', url),
		wait: async (ms) => mock.note('wait', ms),
	});
	return { ...mock, source, failOnce: (after) => mock.failRead(new Error('Broken'), { after }) };
}

export function healthConnectStore({ now, ...settings }) {
	const mock = createHealthConnectMock(settings);
	const source = createHealthConnectSource({
		client: mock.client,
		now,
		openUrl: async (url) => mock.note('openUrl', url),
	});
	return { ...mock, source, failOnce: (after) => mock.failRead(new Error('Broken'), { after }) };
}

export function localStore({ pageSize }) {
	const source = createLocalHealthSource({ pageSize });
	return {
		source,
		add: source.add,
		remove: source.remove,
		failOnce: (afterPages) => source.failNext(undefined, { afterPages }),
	};
}

export const STORES = [
	['the local store', localStore],
	['HealthKit', healthKitStore],
	['Health Connect', healthConnectStore],
];

/** The plainest reader of the page contract: keeps in a map what the pages say the store holds. */
export function createMirror(source) {
	const samplesById = new Map();
	const mirror = {
		anchor: null,
		pages: [],
		samples: () => [...samplesById.values()].flat(),
		ids: () => [...samplesById.keys()].sort(),

		async readPage() {
			const page = healthPageSchema.parse(await source.readSince(mirror.anchor));
			for (const id of page.deletedIds) samplesById.delete(id);
			for (const { type, fromMs, toMs, externalIds } of page.snapshots) {
				const listed = new Set(externalIds);
				for (const [id, [first]] of samplesById) {
					const isCovered = first.type === type && first.start >= fromMs && first.start < toMs;
					if (isCovered && !listed.has(id)) samplesById.delete(id);
				}
			}
			for (const sample of page.samples) samplesById.set(sample.externalId, []);
			for (const sample of page.samples) samplesById.get(sample.externalId).push(sample);
			mirror.anchor = page.nextAnchor;
			mirror.pages.push(page);
			return page;
		},

		async catchUp() {
			while ((await mirror.readPage()).hasMore);
		},
	};
	return mirror;
}
