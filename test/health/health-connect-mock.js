// Stands in for react-native-health-connect 4.1, written from its Kotlin and its types.
import { createCallLog } from './call-log';

const RECORD_TYPES = {
	hrv_rmssd: 'HeartRateVariabilityRmssd',
	resting_hr: 'RestingHeartRate',
	sleep_asleep: 'SleepSession',
	hr: 'HeartRate',
};

export const nativeError = (code, message = code) => Object.assign(new Error(message), { code });
export const quotaError = () =>
	nativeError(
		'UNDERLYING_ERROR',
		'Request rejected. Rate limited request quota has been exceeded.'
	);

// Java leaves out a zero fraction.
const instant = (ms) => new Date(ms).toISOString().replace('.000Z', 'Z');
const spanOf = ({ start, end = start }) => ({ startTime: instant(start), endTime: instant(end) });

function fieldsOf(parts) {
	const [{ type, start, value, offsetMinutes = null }] = parts;
	const zoneOffset = offsetMinutes === null ? null : { id: '', totalSeconds: offsetMinutes * 60 };
	const time = instant(start);
	if (type === 'hrv_rmssd') return { time, zoneOffset, heartRateVariabilityMillis: value };
	if (type === 'resting_hr') return { time, zoneOffset, beatsPerMinute: value };
	const span = {
		...spanOf({ start, end: parts.at(-1).end ?? parts.at(-1).start }),
		startZoneOffset: zoneOffset,
		endZoneOffset: zoneOffset,
	};
	if (type === 'hr') {
		const samples = parts.map((part) => ({
			time: instant(part.start),
			beatsPerMinute: part.value,
		}));
		return { ...span, samples };
	}
	const staged = parts.length > 1 || 'stage' in parts[0] ? parts : [];
	return { ...span, stages: staged.map((part) => ({ ...spanOf(part), stage: part.stage ?? 4 })) };
}

/** `client` is the library; the rest is the phone, for a test to change. */
export function createHealthConnectMock({ pageSize = 1000, ...settings } = {}) {
	const log = createCallLog();
	const phone = {
		sdkStatus: 3,
		/** What the user will allow when asked, and what is allowed now. */
		willGrant: Object.keys(RECORD_TYPES),
		granted: [],
		/** Without the history permission: older records are hidden, or asking for them is refused. */
		earliestMs: 0,
		refusesOlder: false,
		isInBackground: false,
		lastPageToken: null,
		...settings,
	};
	const stored = new Map();
	const changes = [];
	let isInitialized = false;
	let tokenEra = 0;

	function requireClient() {
		if (!isInitialized) throw nativeError('CLIENT_NOT_INITIALIZED');
	}

	function requireAccess(recordType) {
		requireClient();
		if (!Object.values(RECORD_TYPES).includes(recordType)) throw nativeError('INVALID_RECORD_TYPE');
		const isGranted = phone.granted.some((type) => RECORD_TYPES[type] === recordType);
		if (!isGranted || phone.isInBackground) throw nativeError('PERMISSION_ERROR');
	}

	// The history permission is never listed, even when granted.
	const grants = () =>
		phone.granted.map((type) => ({ accessType: 'read', recordType: RECORD_TYPES[type] }));

	const client = {
		getSdkStatus: async () => phone.sdkStatus,
		async initialize() {
			if (phone.sdkStatus !== 3) throw nativeError('SERVICE_UNAVAILABLE');
			isInitialized = true;
			return true;
		},
		async getGrantedPermissions() {
			requireClient();
			return grants();
		},
		async requestPermission(permissions) {
			requireClient();
			log.note('requestPermission', permissions);
			phone.granted = phone.willGrant.filter((type) =>
				permissions.some(({ recordType }) => recordType === RECORD_TYPES[type])
			);
			return grants();
		},
		openHealthConnectSettings: () => log.note('openHealthConnectSettings'),

		async readRecords(recordType, options) {
			requireAccess(recordType);
			log.read('readRecords', recordType, options);
			const fromMs = Date.parse(options.timeRangeFilter.startTime);
			const toMs = Date.parse(options.timeRangeFilter.endTime);
			const isTokenBad = options.pageToken != null && !/^\d+,\d+$/.test(options.pageToken);
			if (!(fromMs < toMs) || isTokenBad) throw nativeError('ARGUMENT_VALIDATION_ERROR');
			if (phone.refusesOlder && fromMs < phone.earliestMs) throw nativeError('PERMISSION_ERROR');

			const direction = options.ascendingOrder === false ? -1 : 1;
			const compare = (a, b) => direction * (a.start - b.start || a.order - b.order);
			const [start, order] = options.pageToken?.split(',').map(Number) ?? [];
			const found = [...stored.values()]
				.filter((entry) => entry.recordType === recordType)
				.filter((entry) => entry.start >= Math.max(fromMs, phone.earliestMs) && entry.start < toMs)
				.filter((entry) => !options.pageToken || compare(entry, { start, order }) >= 0)
				.sort(compare);
			const size = Math.min(options.pageSize ?? 1000, pageSize);
			const next = found[size];
			return {
				records: found.slice(0, size).map((entry) => entry.record),
				pageToken: next ? `${next.start},${next.order}` : phone.lastPageToken,
			};
		},

		async getChanges(request) {
			const token = request.changesToken ?? `${request.recordTypes}/${changes.length}/${tokenEra}`;
			const [recordType, position, era] = token.split('/');
			if (era === undefined) throw nativeError('ARGUMENT_VALIDATION_ERROR', 'Invalid token');
			requireAccess(recordType);
			log.read('getChanges', request);
			const changesTokenExpired = Number(era) < tokenEra;
			const fresh = changesTokenExpired
				? []
				: changes.slice(position).filter((change) => change.recordType === recordType);
			const page = fresh.slice(0, pageSize);
			return {
				upsertionChanges: page.flatMap(({ record }) =>
					record ? [{ record: { ...record, recordType } }] : []
				),
				deletionChanges: page.flatMap(({ record, id }) => (record ? [] : [{ recordId: id }])),
				nextChangesToken: `${recordType}/${fresh[pageSize]?.order ?? changes.length}/${era}`,
				hasMore: fresh.length > pageSize,
				changesTokenExpired,
			};
		},
	};

	/** Takes the app's samples, plus `stage`. Those that share an id become one record. */
	function add(samples) {
		const partsById = new Map();
		for (const sample of samples) {
			if (!partsById.has(sample.externalId)) partsById.set(sample.externalId, []);
			partsById.get(sample.externalId).push(sample);
		}
		for (const [id, parts] of partsById) {
			const [{ type, start, origin = 'com.fitbit.FitbitMobile' }] = parts;
			const metadata = { id, dataOrigin: origin, device: null, recordingMethod: 2 };
			const record = { ...fieldsOf(parts), metadata };
			const entry = { id, recordType: RECORD_TYPES[type], start, order: changes.length, record };
			stored.set(id, entry);
			changes.push(entry);
		}
	}

	function remove(ids) {
		for (const id of ids.filter((known) => stored.has(known))) {
			changes.push({ id, recordType: stored.get(id).recordType, order: changes.length });
			stored.delete(id);
		}
	}

	function expireTokens() {
		tokenEra += 1;
	}

	return { client, phone, ...log, add, remove, expireTokens };
}
