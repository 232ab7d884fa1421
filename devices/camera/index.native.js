import { Camera } from 'expo-camera';
import { VisionCamera } from 'react-native-vision-camera';
import { cameraError } from './errors';
import PhoneSession from './PhoneSession';

/**
 * The lens most likely to sit beside the torch. A virtual device may switch lenses when a finger
 * covers one, so it is the last choice; on many Android phones it is the only one.
 */
async function findLens() {
	const { cameraDevices } = await VisionCamera.createDeviceFactory();
	const backLenses = cameraDevices.filter(({ position }) => position === 'back');
	if (backLenses.length === 0) throw cameraError('camera_missing');
	const litLenses = backLenses.filter(({ hasTorch }) => hasTorch);
	if (litLenses.length === 0) throw cameraError('camera_no_torch');
	const isPlainWide = ({ type, isVirtualDevice }) => type === 'wide-angle' && !isVirtualDevice;
	return litLenses.find(isPlainWide) ?? litLenses[0];
}

/** Android may pause the app for a request that is already granted, and each return starts a sync. */
async function isAllowed() {
	if ((await Camera.getCameraPermissionsAsync()).granted) return true;
	return (await Camera.requestCameraPermissionsAsync()).granted;
}

/** The phone's camera. docs/measuring.md describes the interface. */
export const camera = {
	async requestAccess() {
		const lens = await findLens();
		if (!(await isAllowed())) throw cameraError('camera_denied');
		return lens;
	},
	Session: PhoneSession,
};
