import { explainingFailures, healthError } from '../errors';
import { createPager } from '../pager';
import { createHealthKitReader } from './reader';
import { HEALTHKIT_TYPES } from './samples';

const NAME = 'Apple Health';
const ALREADY_ASKED = 2;
const REOPEN_WAITS_MS = [1000, 2000];

// The library passes HealthKit's error code on only as text.
const isSealed = (error) => /Code=6\b|Protected health data is inaccessible/.test(error.message);
const identifierOf = (type) => HEALTHKIT_TYPES[type].identifier;
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** The `HealthSource` over `kit`, the exports of @kingstinct/react-native-healthkit. */
export function createHealthKitSource({ kit, openUrl, now = Date.now, wait = pause }) {
	const readOnce = createHealthKitReader({ kit, now });

	function supportedTypes() {
		if (!kit.isHealthDataAvailable()) return [];
		return Object.keys(HEALTHKIT_TYPES).filter((type) =>
			kit.isObjectTypeAvailable(identifierOf(type))
		);
	}

	/** Asked type by type: a system update can add one, and querying it unasked is an error. */
	async function askedTypes() {
		const types = supportedTypes();
		const statuses = await Promise.all(
			types.map((type) => kit.getRequestStatusForAuthorization({ toRead: [identifierOf(type)] }))
		);
		return types.filter((_, index) => statuses[index] === ALREADY_ASKED);
	}

	async function readableTypes() {
		if (!kit.isHealthDataAvailable()) throw healthError('unavailable', NAME);
		const types = await askedTypes();
		if (types.length === 0) throw healthError('denied', NAME);
		return types;
	}

	/** The store reopens a moment after the phone is unlocked. */
	async function readType(type, cursor) {
		for (const waitMs of REOPEN_WAITS_MS) {
			try {
				return await readOnce(type, cursor);
			} catch (error) {
				if (!isSealed(error) || !(await kit.isProtectedDataAvailableAsync())) throw error;
				await wait(waitMs);
			}
		}
		return readOnce(type, cursor);
	}

	const permissionStatus = async () => ((await askedTypes()).length > 0 ? 'granted' : 'unknown');

	async function requestPermission() {
		const toRead = supportedTypes().map(identifierOf);
		if (toRead.length > 0) await kit.requestAuthorization({ toRead });
		return permissionStatus();
	}

	return {
		name: NAME,
		hidesDenial: true,
		...explainingFailures(NAME, (error) => (isSealed(error) ? 'locked' : 'failed'), {
			availability: () => (kit.isHealthDataAvailable() ? 'available' : 'unavailable'),
			permissionStatus,
			requestPermission,
			grantedTypes: () => null,
			// The switches are in the Health app, not on this app's page in Settings.
			openSettings: () => openUrl('x-apple-health://'),
			readSince: createPager({ storeId: 'healthkit', readableTypes, readType }),
		}),
	};
}
