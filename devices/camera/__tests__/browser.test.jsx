import { act, render } from '@testing-library/react-native';
import { camera } from '../index.js';

let track;
let video;
let getUserMedia;

beforeEach(() => {
	track = {
		stop: jest.fn(),
		applyConstraints: jest.fn(async () => {}),
		getCapabilities: () => ({ torch: true, exposureMode: ['manual', 'continuous'] }),
	};
	video = {
		requestVideoFrameCallback: (read) => (video.read = read),
		cancelVideoFrameCallback: () => (video.read = null),
	};
	getUserMedia = jest.fn(async () => ({ getTracks: () => [track], getVideoTracks: () => [track] }));
	global.navigator = { mediaDevices: { getUserMedia } };
	global.OffscreenCanvas = class {
		getContext = () => ({
			drawImage() {},
			getImageData: (x, y, width, height) => ({
				data: new Uint8Array(width * height * 4).map(
					(_, at) => [200, 40, 7, 255, 201, 40, 7, 255][at % 8]
				),
			}),
		});
	};
});

function mountSession() {
	const props = { onFrame: jest.fn(), onError: jest.fn() };
	const view = render(<camera.Session {...props} isLocked={false} />, {
		createNodeMock: () => video,
	});
	return { ...props, ...view, lock: () => view.rerender(<camera.Session {...props} isLocked />) };
}

const settle = () => act(async () => {});

it('says whether there is a torch, and leaves the camera closed after asking', async () => {
	expect(await camera.requestAccess()).toEqual({ hasTorch: true });
	expect(track.stop).toHaveBeenCalledTimes(1);
	delete track.getCapabilities;
	expect(await camera.requestAccess()).toEqual({ hasTorch: false });
});

it.each([
	['NotAllowedError', 'camera_denied'],
	['NotFoundError', 'camera_missing'],
	['NotReadableError', 'camera_in_use'],
	['AbortError', 'camera_failed'],
])('reports %s as %s', async (name, code) => {
	getUserMedia.mockRejectedValue({ name });
	await expect(camera.requestAccess()).rejects.toMatchObject({ code });
	const { onError } = mountSession();
	await settle();
	expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code }));
});

it('has no camera on a page without HTTPS', async () => {
	global.navigator = {};
	await expect(camera.requestAccess()).rejects.toMatchObject({ code: 'camera_missing' });
});

it('delivers fractional means on the clock of the video', async () => {
	const { onFrame } = mountSession();
	await settle();
	video.read(999, { mediaTime: 1.5 });
	expect(onFrame.mock.calls).toEqual([[{ timeMs: 1500, red: 200.5, green: 40, blue: 7 }]]);
});

it('keeps the torch lit while it locks what the camera offers', async () => {
	const { lock } = mountSession();
	await settle();
	lock();
	expect(track.applyConstraints.mock.calls).toEqual([
		[{ advanced: [{ torch: true }, { exposureMode: 'continuous' }] }],
		[{ advanced: [{ torch: true }, { exposureMode: 'manual' }] }],
	]);
});

it('reports a camera that goes away', async () => {
	const { onError } = mountSession();
	await settle();
	track.onended();
	expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'camera_interrupted' }));
});

it.each([true, false])('releases the camera when closed (opened: %s)', async (hasOpened) => {
	const { unmount } = mountSession();
	if (hasOpened) await settle();
	unmount();
	await settle();
	expect(track.stop).toHaveBeenCalledTimes(1);
	expect(video.read).toBeFalsy();
});
