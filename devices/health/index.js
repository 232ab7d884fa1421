import { healthError } from './errors';

const NAME = 'Health data';

/**
 * A `HealthSource`: the app's one view of a health store. A browser has no store, so this one is
 * always unavailable; index.ios.js and index.android.js export the real ones.
 *
 * @typedef {object} HealthSource
 * @property {string} name
 * @property {boolean} hidesDenial True when a refused read looks like an empty store.
 * @property {() => Promise<'available' | 'install' | 'unavailable'>} availability
 * @property {() => Promise<'unknown' | 'granted' | 'denied'>} permissionStatus
 * @property {() => Promise<'unknown' | 'granted' | 'denied'>} requestPermission
 * @property {() => Promise<string[] | null>} grantedTypes Null when the store does not say.
 * @property {() => Promise<void>} openSettings
 * @property {(anchor: string | null) => Promise<object>} readSince One page, as in
 *   schemas/health.js. Any page's `nextAnchor` is a valid place to resume. Rejects with an AppError.
 */
export const health = {
	name: NAME,
	hidesDenial: false,
	availability: async () => 'unavailable',
	permissionStatus: async () => 'unknown',
	requestPermission: async () => 'unknown',
	grantedTypes: async () => [],
	openSettings: async () => {},
	readSince: async () => {
		throw healthError('unavailable', NAME);
	},
};
