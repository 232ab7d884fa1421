import { explainingFailures, healthError } from '../errors';
import { createPager } from '../pager';
import { createHealthConnectReader } from './reader';
import { RECORD_TYPES } from './samples';

const NAME = 'Health Connect';
const AVAILABILITY_BY_STATUS = { 1: 'unavailable', 2: 'install', 3: 'available' };
const PLAY_LISTING = 'market://details?id=com.google.android.apps.healthdata';
const PERMISSIONS = [...Object.values(RECORD_TYPES), 'ReadHealthDataHistory'].map((recordType) => ({
	accessType: 'read',
	recordType,
}));

function codeOf(error) {
	// The rate limit has no code of its own.
	if (/quota|rate.?limit/i.test(error.message)) return 'rate_limited';
	return error.code === 'SDK_VERSION_ERROR' ? 'unavailable' : 'failed';
}

/** The `HealthSource` over `client`, the exports of react-native-health-connect. */
export function createHealthConnectSource({ client, openUrl, now = Date.now }) {
	const readOnce = createHealthConnectReader({ client, now });
	// The store cannot tell "never asked" from "refused".
	let wasAsked = false;

	const availability = async () =>
		AVAILABILITY_BY_STATUS[await client.getSdkStatus()] ?? 'unavailable';

	async function initialized(call) {
		try {
			return await call();
		} catch (error) {
			if (error.code !== 'CLIENT_NOT_INITIALIZED') throw error;
			await client.initialize();
			return call();
		}
	}

	async function grantedTypes() {
		if ((await availability()) !== 'available') return [];
		const grants = await initialized(() => client.getGrantedPermissions());
		const readable = grants.filter((grant) => grant.accessType === 'read');
		const types = Object.keys(RECORD_TYPES).filter((type) =>
			readable.some((grant) => grant.recordType === RECORD_TYPES[type])
		);
		wasAsked ||= types.length > 0;
		return types;
	}

	async function permissionStatus() {
		if ((await grantedTypes()).length > 0) return 'granted';
		return wasAsked ? 'denied' : 'unknown';
	}

	async function requestPermission() {
		if ((await availability()) !== 'available') return 'unknown';
		await initialized(() => client.requestPermission(PERMISSIONS));
		wasAsked = true;
		return permissionStatus();
	}

	/** Opens the Play listing when there is nothing to set yet: the settings call would crash. */
	async function openSettings() {
		const state = await availability();
		if (state === 'unavailable') throw healthError('unavailable', NAME);
		await (state === 'install' ? openUrl(PLAY_LISTING) : client.openHealthConnectSettings());
	}

	async function readableTypes() {
		if ((await availability()) !== 'available') throw healthError('unavailable', NAME);
		const types = await grantedTypes();
		if (types.length === 0) throw healthError('denied', NAME);
		return types;
	}

	async function readType(type, cursor) {
		try {
			return await initialized(() => readOnce(type, cursor));
		} catch (error) {
			// A read from the background is refused in the same way as a revoked one.
			if (error.code !== 'PERMISSION_ERROR' || (await readableTypes()).includes(type)) throw error;
			return { cursor, hasMore: false };
		}
	}

	return {
		name: NAME,
		hidesDenial: false,
		...explainingFailures(NAME, codeOf, {
			availability,
			permissionStatus,
			requestPermission,
			grantedTypes,
			openSettings,
			readSince: createPager({ storeId: 'healthConnect', readableTypes, readType }),
		}),
	};
}
