import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import {
	CommonResolutions,
	NativePreviewView,
	useCamera,
	useFrameOutput,
	usePreviewOutput,
	VisionCamera,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import { cameraError } from './errors';
import { meanColour } from './mean-colour';

const INTERRUPTIONS = {
	'video-device-in-use-by-another-client': 'camera_in_use',
	'video-device-not-available-with-multiple-foreground-apps': 'camera_in_use',
	'video-device-not-available-due-to-system-pressure': 'camera_too_hot',
};

/** Holds exposure, focus and white balance still, each where the lens allows it. */
function lock(controller, lens) {
	if (Platform.OS === 'ios') {
		return [
			lens.supportsExposureLocking && controller.lockCurrentExposure(),
			lens.supportsFocusLocking && controller.lockCurrentFocus(),
			lens.supportsWhiteBalanceLocking && controller.lockCurrentWhiteBalance(),
		];
	}
	// Android locks only by metering. Focus is left out: it would hunt on a covered lens.
	const modes = [
		lens.supportsExposureMetering && 'AE',
		lens.supportsWhiteBalanceMetering && 'AWB',
	].filter(Boolean);
	if (modes.length === 0) return [];
	const centre = VisionCamera.createNormalizedMeteringPoint(0.5, 0.5);
	return [controller.focusTo(centre, { modes, adaptiveness: 'locked', autoResetAfter: null })];
}

/** Reduces each frame to its mean colour on the camera's own thread. */
function useColourOutput(onFrame) {
	// Sensor time is in seconds on iOS and nanoseconds on Android.
	const msPerTick = Platform.OS === 'ios' ? 1e3 : 1e-6;
	const readFrame = useCallback(
		(frame) => {
			'worklet';
			try {
				const colour = meanColour(new Uint8Array(frame.getPixelBuffer()), {
					width: frame.width,
					height: frame.height,
					bytesPerRow: frame.bytesPerRow,
					isBgra: frame.pixelFormat === 'rgb-bgra-8-bit',
				});
				scheduleOnRN(onFrame, { timeMs: frame.timestamp * msPerTick, ...colour });
			} finally {
				frame.dispose();
			}
		},
		[msPerTick, onFrame]
	);
	return useFrameOutput({
		pixelFormat: 'rgb',
		targetResolution: CommonResolutions.VGA_4_3,
		onFrame: readFrame,
		// A dropped frame shows as a gap in the timestamps, so the library need not warn of it.
		onFrameDropped: () => {},
	});
}

/** Runs the camera and its torch while mounted, and shows what the lens sees. */
export default function PhoneSession({ lens, isLocked, onFrame, onError, style }) {
	const [hasStarted, setHasStarted] = useState(false);
	const previewOutput = usePreviewOutput();
	const colourOutput = useColourOutput(onFrame);

	const controller = useCamera({
		device: lens,
		isActive: true,
		outputs: [previewOutput, colourOutput],
		// Left free, a covered lens slows to 15 frames a second.
		constraints: [{ fps: 30 }],
		orientationSource: 'custom',
		// A torch lit before the session runs goes out again.
		torchMode: hasStarted ? 'on' : undefined,
		onStarted: () => setHasStarted(true),
		onError: (cause) => onError(cameraError('camera_failed', cause)),
		// Android gives no reason; a camera that is interrupted before it starts is held elsewhere.
		onInterruptionStarted: (reason) =>
			onError(
				cameraError(INTERRUPTIONS[reason] ?? (hasStarted ? 'camera_interrupted' : 'camera_in_use'))
			),
	});

	useEffect(() => {
		if (!controller || !hasStarted) return;
		// iOS keeps a lock from one session to the next, so each starts by clearing it.
		// A lens that refuses still gives a reading.
		Promise.allSettled(isLocked ? lock(controller, lens) : [controller.resetFocus()]);
	}, [controller, hasStarted, isLocked, lens]);

	useEffect(() => {
		if (!controller) return undefined;
		// Refused only when the camera has already closed, which puts the torch out too.
		return () => void controller.setTorchMode('off').catch(() => {});
	}, [controller]);

	return (
		<NativePreviewView
			previewOutput={previewOutput}
			resizeMode="cover"
			// Android's default surface cannot be clipped to a circle.
			implementationMode="compatible"
			style={style}
		/>
	);
}
