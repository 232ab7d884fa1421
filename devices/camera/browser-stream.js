import { cameraError } from './errors';

const VIDEO = { facingMode: 'environment', width: 640, height: 480, frameRate: 30 };
const MODES = ['exposureMode', 'focusMode', 'whiteBalanceMode'];
const CODES = {
	NotAllowedError: 'camera_denied',
	SecurityError: 'camera_denied',
	NotFoundError: 'camera_missing',
	NotReadableError: 'camera_in_use',
};

/** The back camera's stream. A page served without HTTPS has no camera at all. */
export async function openStream() {
	if (!navigator.mediaDevices) throw cameraError('camera_missing');
	try {
		return await navigator.mediaDevices.getUserMedia({ video: VIDEO });
	} catch (cause) {
		throw cameraError(CODES[cause.name] ?? 'camera_failed', cause);
	}
}

/** Releases the camera, which puts its torch out. */
export const closeStream = (stream) => stream.getTracks().forEach((track) => track.stop());

const capabilitiesOf = (track) => track.getCapabilities?.() ?? {};

export const hasTorch = (track) => Boolean(capabilitiesOf(track).torch);

/** Lights the torch and locks or frees the automatic controls, as far as the browser offers them. */
export async function applyControls(track, isLocked) {
	const mode = isLocked ? 'manual' : 'continuous';
	const advanced = MODES.filter((name) => capabilitiesOf(track)[name]?.includes(mode)).map(
		(name) => ({ [name]: mode })
	);
	if (hasTorch(track)) advanced.unshift({ torch: true });
	// A camera that refuses still gives a reading, or the hint that it is too dark.
	if (advanced.length > 0) await track.applyConstraints({ advanced }).catch(() => {});
}
