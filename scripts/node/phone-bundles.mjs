import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './load.mjs';

const DIST = path.join(ROOT, 'dist');

export const PHONES = ['ios', 'android'];
export const BUNDLE_LIMIT_MB = 8;

/** The bytes of the release bundle that `npm run build` left in dist/ for `platform`. */
export function readPhoneBundle(platform) {
	const index = path.join(DIST, 'metadata.json');
	const entry = existsSync(index) && JSON.parse(readFileSync(index, 'utf8')).fileMetadata[platform];
	if (!entry) throw new Error(`dist/ has no ${platform} bundle. Run "npm run build" first.`);
	return readFileSync(path.join(DIST, entry.bundle));
}

export const megabytesOf = (bytes) => bytes.length / 1e6;
