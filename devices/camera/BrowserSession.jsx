import { useEffect, useRef, useState } from 'react';
import { applyControls, closeStream, openStream } from './browser-stream';
import { cameraError } from './errors';
import { meanColour } from './mean-colour';

const PICTURE = { width: 160, height: 120, bytesPerRow: 160 * 4, isBgra: false };

/** Reports the mean colour of each frame that `video` shows, until the returned function is called. */
function watchFrames(video, onFrame) {
	const { width, height } = PICTURE;
	const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
	// Smoothing would round away a pulse of a level or two before the mean is taken.
	context.imageSmoothingEnabled = false;

	let request = video.requestVideoFrameCallback(function read(_, { mediaTime }) {
		request = video.requestVideoFrameCallback(read);
		context.drawImage(video, 0, 0, width, height);
		const { data } = context.getImageData(0, 0, width, height);
		onFrame({ timeMs: mediaTime * 1000, ...meanColour(data, PICTURE) });
	});
	return () => video.cancelVideoFrameCallback(request);
}

/** Runs the browser's camera while mounted, and shows what it sees. */
export default function BrowserSession({ isLocked, onFrame, onError, style }) {
	const videoRef = useRef(null);
	const [stream, setStream] = useState(null);

	useEffect(() => {
		let isMounted = true;
		const opening = openStream();
		opening.then(
			(opened) => isMounted && setStream(opened),
			(error) => isMounted && onError(error)
		);
		return () => {
			isMounted = false;
			opening.then(closeStream, () => {});
		};
	}, [onError]);

	useEffect(() => {
		if (!stream) return undefined;
		const [track] = stream.getVideoTracks();
		track.onended = () => onError(cameraError('camera_interrupted'));
		videoRef.current.srcObject = stream;
		const stopWatching = watchFrames(videoRef.current, onFrame);
		return () => {
			track.onended = null;
			stopWatching();
		};
	}, [stream, onFrame, onError]);

	useEffect(() => {
		if (stream) applyControls(stream.getVideoTracks()[0], isLocked);
	}, [stream, isLocked]);

	return (
		<video
			ref={videoRef}
			autoPlay
			muted
			playsInline
			aria-hidden
			style={{ objectFit: 'cover', ...style }}
		/>
	);
}
