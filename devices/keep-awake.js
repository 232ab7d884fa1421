import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holdCount = 0;

/**
 * Keeps the screen on until the returned function is called. Holds are independent of each other,
 * and where the platform refuses (a browser in power saving) nothing happens.
 */
export function keepAwake() {
	holdCount += 1;
	const tag = `hold-${holdCount}`;
	const isHeld = activateKeepAwakeAsync(tag).then(
		() => true,
		() => false
	);
	return async () => {
		// Android refuses once the activity has gone, and the hold has then gone with it.
		if (await isHeld) await deactivateKeepAwake(tag).catch(() => {});
	};
}
