// The native half of VisionCamera, so that the library's own hooks run in the tests.
import { Platform } from 'react-native';

const WIDTH = 12;
const HEIGHT = 8;
const ROW_PADDING_BYTES = 16;
const EVENTS = ['Started', 'Stopped', 'Error', 'InterruptionStarted', 'InterruptionEnded'];

export function fakeLens(overrides) {
	const isIos = Platform.OS === 'ios';
	return {
		position: 'back',
		type: 'wide-angle',
		isVirtualDevice: false,
		hasTorch: true,
		supportsExposureMetering: true,
		supportsWhiteBalanceMetering: true,
		supportsExposureLocking: isIos,
		supportsFocusLocking: isIos,
		supportsWhiteBalanceLocking: isIos,
		...overrides,
	};
}

/** A frame as the platform lays it out. Pixels are dithered, so that their mean is the colour. */
export function fakeFrame({ timeMs, red, green, blue }) {
	const isIos = Platform.OS === 'ios';
	const bytesPerRow = WIDTH * 4 + ROW_PADDING_BYTES;
	const bytes = new Uint8Array(bytesPerRow * HEIGHT).fill(255);
	for (let pixel = 0; pixel < WIDTH * HEIGHT; pixel += 1) {
		const levels = isIos ? [blue, green, red] : [red, green, blue];
		bytes.set(
			levels.map((level) => Math.floor(level + pixel / (WIDTH * HEIGHT))),
			Math.floor(pixel / WIDTH) * bytesPerRow + (pixel % WIDTH) * 4
		);
	}
	return {
		width: WIDTH,
		height: HEIGHT,
		bytesPerRow,
		pixelFormat: isIos ? 'rgb-bgra-8-bit' : 'rgb-rgba-8-bit',
		timestamp: isIos ? timeMs / 1e3 : timeMs * 1e6,
		getPixelBuffer: () => bytes.buffer,
		dispose: jest.fn(),
	};
}

export const phone = {
	reset() {
		const iosOnly = () =>
			jest.fn(() => (Platform.OS === 'ios' ? Promise.resolve() : Promise.reject(new Error())));
		Object.assign(phone, {
			lenses: [fakeLens()],
			connections: [],
			listeners: new Set(),
			isRunning: false,
			isTorchOn: false,
			controller: {
				lockCurrentExposure: iosOnly(),
				lockCurrentFocus: iosOnly(),
				lockCurrentWhiteBalance: iosOnly(),
				focusTo: jest.fn(async () => {}),
				resetFocus: jest.fn(async () => {}),
				dispose() {},
				// As on real phones, a torch lit before the session runs does not stay on.
				setTorchMode: jest.fn(async (mode) => {
					phone.isTorchOn = mode === 'on' && phone.isRunning;
				}),
			},
		});
	},
	emit(event, detail) {
		if (event === 'Started') phone.isRunning = true;
		[...phone.listeners].filter((entry) => entry.event === event).forEach(({ run }) => run(detail));
	},
};

function createSession() {
	const session = {
		async configure(connections) {
			phone.connections = connections;
			return connections.map(() => phone.controller);
		},
		async start() {},
		async stop() {
			phone.isRunning = false;
		},
		dispose() {},
	};
	for (const event of EVENTS) {
		session[`addOn${event}Listener`] = (run) => {
			const entry = { event, run };
			phone.listeners.add(entry);
			return { remove: () => phone.listeners.delete(entry) };
		};
	}
	return session;
}

export const cameraFactory = {
	createDeviceFactory: async () => ({
		cameraDevices: phone.lenses,
		addOnCameraDevicesChangedListener() {},
	}),
	createCameraSession: async () => createSession(),
	createPreviewOutput: () => ({}),
	createFrameOutput: (options) => ({ options, thread: {}, setOnFrameDroppedCallback() {} }),
	createNormalizedMeteringPoint: (x, y) => ({ x, y }),
};

export const workletProvider = {
	createAsyncRunner() {},
	createRuntimeForThread: () => ({
		setOnFrameCallback(_, onFrame) {
			phone.sendFrame = onFrame;
		},
	}),
};
