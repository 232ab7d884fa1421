const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Takes back the push entitlement that expo-notifications always adds; the reminder is local.
 * Mods run from the last plugin to the first, so this one is listed before expo-notifications.
 */
module.exports = function withNoPush(config) {
	return withEntitlementsPlist(config, (mod) => {
		delete mod.modResults['aps-environment'];
		return mod;
	});
};
