import { closeStream, hasTorch, openStream } from './browser-stream';
import BrowserSession from './BrowserSession';

/** The browser's camera. One without a torch is allowed, since a bright lamp can stand in. */
export const camera = {
	async requestAccess() {
		const stream = await openStream();
		const lens = { hasTorch: hasTorch(stream.getVideoTracks()[0]) };
		closeStream(stream);
		return lens;
	},
	Session: BrowserSession,
};
