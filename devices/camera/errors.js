import { AppError } from '@/lib/errors';

const MESSAGES = {
	camera_denied:
		'A reading needs the camera to see your pulse in your fingertip. No picture is ever stored or sent.',
	camera_missing: 'No camera was found on this device. A wearable can still bring in your HRV.',
	camera_no_torch:
		'This device has no torch to light your fingertip. A wearable can still bring in your HRV.',
	camera_in_use: 'Another app is using the camera. Close it, then try again.',
	camera_too_hot: 'The phone is too warm to use the camera. Let it cool, then try again.',
	camera_interrupted: 'The reading was interrupted. Stay on this screen until it ends.',
	camera_stalled: 'The camera stopped sending pictures. Try again.',
	camera_failed: 'The camera could not be used. Try again, or restart the app.',
};

/** The user's message for a camera failure; `cause` keeps the platform's own error. */
export const cameraError = (code, cause) => new AppError(code, MESSAGES[code], { cause });
