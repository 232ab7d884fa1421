import { act, render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Platform } from 'react-native';
import { analyzePulse } from '@/lib/pulse';
import { createLiveReading } from '@/lib/pulse/live';
import { simulatePulse } from '@/lib/pulse/simulate';
import { camera } from '../index.native';
import { fakeFrame, fakeLens, phone } from './fake-phone';

jest.mock('react-native-nitro-modules', () => ({
	NitroModules: { createHybridObject: () => require('./fake-phone').cameraFactory },
	getHostComponent: (name) => name,
}));
jest.mock('react-native-vision-camera-worklets', () => ({
	provider: require('./fake-phone').workletProvider,
}));
jest.mock('react-native-worklets', () => ({ scheduleOnRN: (run, value) => run(value) }));
jest.mock('expo-camera', () => ({
	Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const emit = (event, detail) => act(async () => phone.emit(event, detail));

async function openSession({ isStarted = true } = {}) {
	const props = { lens: await camera.requestAccess(), onFrame: jest.fn(), onError: jest.fn() };
	const view = render(<camera.Session {...props} isLocked={false} />);
	await act(async () => {});
	if (isStarted) await emit('Started');
	const setLocked = (isLocked) =>
		act(async () => view.rerender(<camera.Session {...props} isLocked={isLocked} />));
	return { ...props, setLocked, close: () => act(async () => view.unmount()) };
}

/** The result of a simulated pulse that has passed through the phone's pixels and clock. */
async function measure(pulse) {
	const { onFrame } = await openSession();
	const live = createLiveReading('hr_only');
	onFrame.mockImplementation(live.push);
	const { timeMs, red, green, blue } = simulatePulse({ durationMs: 42_000, ...pulse }).frames;
	timeMs.forEach((atMs, at) =>
		phone.sendFrame(
			fakeFrame({ timeMs: 5e8 + atMs, red: red[at], green: green[at], blue: blue[at] })
		)
	);
	expect(live.status().phase).toBe('finished');
	return analyzePulse(live.frames(), 'hr_only');
}

function onPlatform(os) {
	beforeEach(() => {
		jest.replaceProperty(Platform, 'OS', os);
		phone.reset();
		Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false });
		Camera.requestCameraPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
	});
}

describe.each(['ios', 'android'])('the camera on %s', (os) => {
	onPlatform(os);

	it('prefers the plain wide lens, and takes a virtual one when there is no other', async () => {
		const virtual = fakeLens({ type: 'triple', isVirtualDevice: true });
		const wide = fakeLens();
		phone.lenses = [
			fakeLens({ position: 'front' }),
			virtual,
			fakeLens({ type: 'telephoto' }),
			wide,
		];
		expect(await camera.requestAccess()).toBe(wide);
		phone.lenses = [fakeLens({ hasTorch: false }), virtual];
		expect(await camera.requestAccess()).toBe(virtual);
	});

	it.each([
		['camera_missing', { position: 'front' }],
		['camera_no_torch', { hasTorch: false }],
		['camera_denied', {}],
	])('refuses with %s', async (code, lens) => {
		phone.lenses = [fakeLens(lens)];
		Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
		await expect(camera.requestAccess()).rejects.toMatchObject({ name: 'AppError', code });
	});

	it('does not ask again for a permission that it has', async () => {
		Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
		expect(await camera.requestAccess()).toBe(phone.lenses[0]);
		expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
	});

	it('reads the byte order, row padding and clock of the platform', async () => {
		const { onFrame } = await openSession();
		const frame = fakeFrame({ timeMs: 86_400_033.5, red: 201.25, green: 40.5, blue: 7 });
		phone.sendFrame(frame);
		expect(onFrame.mock.calls).toEqual([
			[{ timeMs: expect.closeTo(86_400_033.5, 4), red: 201.25, green: 40.5, blue: 7 }],
		]);
		expect(frame.dispose).toHaveBeenCalledTimes(1);
	});

	it.each([{ fps: 30 }, { fps: 15 }, { fps: 24, unevenFrames: 0.4, droppedFrames: 0.05 }])(
		'reads 60 bpm as 60 with %j',
		async (rate) => {
			const { heartRateBpm } = await measure({ heartRateBpm: 60, ...rate });
			expect(heartRateBpm).toBeCloseTo(60, 0);
		}
	);

	it('gives no result from the dark frames of a torch that stayed off', async () => {
		expect(await measure({ brightness: 0.02, fps: 15 })).toMatchObject({ valid: false });
	});

	it('disposes of a frame that cannot be read', async () => {
		await openSession();
		const frame = fakeFrame({ timeMs: 0, red: 0, green: 0, blue: 0 });
		frame.getPixelBuffer = () => {
			throw new Error('No pixel buffer');
		};
		expect(() => phone.sendFrame(frame)).toThrow('No pixel buffer');
		expect(frame.dispose).toHaveBeenCalledTimes(1);
	});

	it('asks for RGB at 30 frames a second, and lights the torch once it runs', async () => {
		await openSession({ isStarted: false });
		const [{ constraints, outputs }] = phone.connections;
		expect(constraints).toContainEqual({ fps: 30 });
		expect(outputs[1].output.options.pixelFormat).toBe('rgb');
		expect(phone.controller.setTorchMode).not.toHaveBeenCalled();
		await emit('Started');
		expect(phone.isTorchOn).toBe(true);
	});

	it('clears an earlier lock at the start, and frees its own when asked', async () => {
		const { setLocked } = await openSession();
		expect(phone.controller.resetFocus).toHaveBeenCalledTimes(1);
		await setLocked(true);
		await setLocked(false);
		expect(phone.controller.resetFocus).toHaveBeenCalledTimes(2);
	});

	it('goes on with the torch lit when a lock is refused', async () => {
		const { setLocked, onError } = await openSession();
		phone.controller.lockCurrentExposure.mockRejectedValue(new Error('Busy'));
		phone.controller.focusTo.mockRejectedValue(new Error('Busy'));
		await setLocked(true);
		expect(onError).not.toHaveBeenCalled();
		expect(phone.isTorchOn).toBe(true);
	});

	it.each([
		['InterruptionStarted', 'video-device-in-use-by-another-client', true, 'camera_in_use'],
		[
			'InterruptionStarted',
			'video-device-not-available-due-to-system-pressure',
			true,
			'camera_too_hot',
		],
		['InterruptionStarted', 'audio-device-in-use-by-another-client', true, 'camera_interrupted'],
		['InterruptionStarted', 'unknown', true, 'camera_interrupted'],
		['InterruptionStarted', 'unknown', false, 'camera_in_use'],
		['Error', new Error('Camera has been removed!'), true, 'camera_failed'],
	])('reports %s (%s, started: %s) as %s, and lets go', async (event, detail, isStarted, code) => {
		const { onError, close } = await openSession({ isStarted });
		await emit(event, detail);
		expect(onError.mock.calls).toEqual([[expect.objectContaining({ code })]]);
		await close();
		expect(phone).toMatchObject({ isTorchOn: false, isRunning: false, connections: [] });
	});

	it.each([true, false])('releases everything when closed (started: %s)', async (isStarted) => {
		const { close } = await openSession({ isStarted });
		await close();
		expect(phone).toMatchObject({ isTorchOn: false, isRunning: false, connections: [] });
		expect(phone.listeners.size).toBe(0);
	});
});

describe('locking on iOS', () => {
	onPlatform('ios');

	it('locks each control that the lens supports', async () => {
		phone.lenses = [fakeLens({ supportsFocusLocking: false })];
		await (await openSession()).setLocked(true);
		expect(phone.controller.lockCurrentExposure).toHaveBeenCalledTimes(1);
		expect(phone.controller.lockCurrentWhiteBalance).toHaveBeenCalledTimes(1);
		expect(phone.controller.lockCurrentFocus).not.toHaveBeenCalled();
	});
});

describe('locking on Android', () => {
	onPlatform('android');

	it.each([
		[{}, ['AE', 'AWB']],
		[{ supportsWhiteBalanceMetering: false }, ['AE']],
	])('meters once and holds (%j)', async (lens, modes) => {
		phone.lenses = [fakeLens(lens)];
		await (await openSession()).setLocked(true);
		expect(phone.controller.focusTo.mock.calls).toEqual([
			[
				{ x: 0.5, y: 0.5 },
				{ modes, adaptiveness: 'locked', autoResetAfter: null },
			],
		]);
		expect(phone.controller.lockCurrentExposure).not.toHaveBeenCalled();
	});
});
