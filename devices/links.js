import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

export const links = {
	/** A page cannot open the browser's settings, so screens there give the steps in words. */
	canOpenAppSettings: Platform.OS !== 'web',

	async openAppSettings() {
		if (links.canOpenAppSettings) await Linking.openSettings();
	},

	/** Rejects when nothing on the device can open `url`. */
	open: (url) => Linking.openURL(url),
};
