import { palette } from '@/constants/palette';

const APPLE_STEPS = [
	'Open the Health app and tap your picture.',
	'Under Privacy, tap Apps, then this app.',
	'Tap Turn On All, and come back here.',
];
const ANDROID_STEPS = [
	'Open Health Connect and tap App permissions.',
	'Choose this app and turn on Allow all.',
	'Come back here and tap Connect.',
];

/** What each connection state says, and the `actions` that mend it, the main one first. */
export function describeConnection({ state, storeName, hidesDenial, metrics }) {
	const notConnected = { label: 'Not connected', color: palette.moderate };
	const steps = hidesDenial ? APPLE_STEPS : ANDROID_STEPS;
	const isPartial = Object.values(metrics).some(({ isAllowed }) => !isAllowed);
	const isSilent = Object.values(metrics).every(({ latest }) => latest === null);

	switch (state) {
		case 'install':
			return {
				...notConnected,
				text: `Wearables share their data through ${storeName}. Install or update it, then come back.`,
				actions: ['install'],
			};
		case 'off':
			return {
				...notConnected,
				text: 'Bring in HRV, heart rate, resting heart rate and sleep from your watch or ring. The app only reads them, and they stay on this device.',
				actions: ['connect'],
			};
		case 'denied':
			return {
				...notConnected,
				text: 'Access is turned off. What was synced before is kept.',
				steps,
				actions: ['settings', 'connect'],
			};
		case 'waiting':
			return {
				...notConnected,
				text: `Nothing has arrived from ${storeName} yet. If your watch has data there, access is probably off.`,
				steps,
				actions: ['settings', 'sync'],
			};
		case 'connected': {
			const connected = { label: 'Connected', color: palette.good, actions: ['sync', 'settings'] };
			if (isPartial)
				return {
					...connected,
					text: `Some kinds of data are not allowed. Turn them on in ${storeName}.`,
				};
			if (isSilent)
				return {
					...connected,
					text: `No data yet. In your wearable's own app, turn on sharing with ${storeName}.`,
				};
			return { ...connected, actions: ['sync'] };
		}
		default:
			return {
				label: 'Not available',
				color: palette.muted,
				text: 'Live sync needs a phone with Apple Health or Health Connect. Here you can import an export instead.',
				actions: [],
			};
	}
}
