// Stands in for @kingstinct/react-native-healthkit 16.2, written from its Swift and its types.
import { createCallLog } from './call-log';

export const IDENTIFIERS = {
	hrv_sdnn: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
	hrv_rmssd: 'HKQuantityTypeIdentifierHeartRateVariabilityRMSSD',
	resting_hr: 'HKQuantityTypeIdentifierRestingHeartRate',
	sleep_asleep: 'HKCategoryTypeIdentifierSleepAnalysis',
	hr: 'HKQuantityTypeIdentifierHeartRate',
};

const storeError = (code, text) =>
	new Error(`Error Domain=com.apple.healthkit Code=${code} "${text}"`);
export const sealedError = () => storeError(6, 'Protected health data is inaccessible');

function toRecord({ externalId, type, start, end = start, value, stage = 3, ...sample }) {
	const source = {
		bundleIdentifier: sample.origin ?? 'com.apple.health.0F3A',
		name: sample.originName ?? 'Sam’s Apple Watch',
	};
	return {
		uuid: externalId,
		startDate: new Date(start),
		endDate: new Date(end),
		sourceRevision: { source, operatingSystemVersion: '26.0.0' },
		metadata: sample.timeZone ? { HKTimeZone: sample.timeZone } : {},
		...(type === 'sleep_asleep' ? { value: stage } : { quantity: value }),
	};
}

function positionOf(anchor) {
	if (!anchor) return 0;
	if (!/^anchor:\d+$/.test(anchor)) throw new Error(`Invalid base64 string: ${anchor}`);
	return Number(anchor.split(':')[1]);
}

/** `kit` is the library; the rest is the phone, for a test to change. */
export function createHealthKitMock({ pageSize = Infinity, ...settings } = {}) {
	const log = createCallLog();
	const phone = {
		hasHealth: true,
		hasRmssd: true,
		isLocked: false,
		refusedTypes: [],
		earliestMs: null,
		...settings,
	};
	const asked = new Set();
	let entries = [];
	let written = 0;

	const isKnown = (identifier) =>
		Object.values(IDENTIFIERS).includes(identifier) &&
		(phone.hasRmssd || identifier !== IDENTIFIERS.hrv_rmssd);

	function visibleEntries(name, identifier, options) {
		log.read(name, identifier, options);
		const isQuantity = name.includes('Quantity');
		if (!isKnown(identifier) || isQuantity !== identifier.includes('Quantity')) {
			throw new Error(`Failed to initialize unrecognized type with identifier ${identifier}`);
		}
		if (typeof options.limit !== 'number') throw new Error('limit: expected a number');
		if (isQuantity && options.unit !== (identifier.includes('Variability') ? 'ms' : 'count/min')) {
			throw new Error(`Unit ${options.unit} is incompatible with ${identifier}`);
		}
		if (phone.isLocked) throw sealedError();
		if (!asked.has(identifier)) throw storeError(5, 'Authorization not determined');
		const fromMs = Math.max(options.filter?.date.startDate.getTime() ?? 0, phone.earliestMs);
		return entries.filter(
			({ type, record }) =>
				IDENTIFIERS[type] === identifier &&
				!phone.refusedTypes.includes(type) &&
				(!record || record.endDate >= fromMs)
		);
	}

	const anchoredQuery = (name) => async (identifier, options) => {
		const position = positionOf(options.anchor);
		const fresh = visibleEntries(name, identifier, options).filter(({ order }) => order > position);
		const page = fresh.slice(0, Math.min(options.limit || Infinity, pageSize));
		return {
			samples: page.filter(({ record }) => record).map(({ record }) => record),
			deletedSamples: page.filter(({ record }) => !record).map(({ uuid }) => ({ uuid })),
			// The worst case: an empty answer moves the anchor past samples that were refused.
			newAnchor: `anchor:${page.at(-1)?.order ?? written}`,
		};
	};

	const plainQuery = (name) => async (identifier, options) =>
		visibleEntries(name, identifier, options)
			.flatMap(({ record }) => record ?? [])
			.sort((a, b) => b.startDate - a.startDate)
			.slice(0, options.limit || Infinity);

	const kit = {
		isHealthDataAvailable: () => phone.hasHealth,
		isObjectTypeAvailable: isKnown,
		isProtectedDataAvailableAsync: async () => !phone.isLocked,
		// It is about writing, so a read-only app always sees "denied".
		authorizationStatusFor: () => 1,
		getRequestStatusForAuthorization: async ({ toRead }) =>
			toRead.every((identifier) => asked.has(identifier)) ? 2 : 1,
		async requestAuthorization(request) {
			log.note('requestAuthorization', request);
			for (const identifier of request.toRead.filter(isKnown)) asked.add(identifier);
			return true;
		},
		getEarliestAuthorizedSampleDates: async (identifiers) =>
			Object.fromEntries(
				phone.earliestMs ? identifiers.map((id) => [id, new Date(phone.earliestMs)]) : []
			),
		queryQuantitySamplesWithAnchor: anchoredQuery('queryQuantitySamplesWithAnchor'),
		queryCategorySamplesWithAnchor: anchoredQuery('queryCategorySamplesWithAnchor'),
		queryQuantitySamples: plainQuery('queryQuantitySamples'),
		queryCategorySamples: plainQuery('queryCategorySamples'),
	};

	function remove(ids) {
		const gone = new Set(entries.filter(({ uuid, record }) => record && ids.includes(uuid)));
		entries = entries.filter((entry) => !gone.has(entry));
		for (const { uuid, type } of gone) entries.push({ order: ++written, uuid, type });
	}

	/** Takes the app's samples, plus `stage` (a sleep value) and `timeZone`. One sample an id. */
	function add(samples) {
		const ids = new Set(samples.map((sample) => sample.externalId));
		entries = entries.filter(({ uuid }) => !ids.has(uuid));
		for (const sample of samples) {
			const { externalId: uuid, type } = sample;
			entries.push({ order: ++written, uuid, type, record: toRecord(sample) });
		}
	}

	function forgetDeletions() {
		entries = entries.filter(({ record }) => record);
	}

	return { kit, phone, ...log, add, remove, forgetDeletions };
}
