import { cpSync, existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** The address of each screen in app/, such as "/history". Groups and layouts have none. */
export function listRoutes() {
	return readdirSync(new URL('../../app', import.meta.url), { recursive: true })
		.filter((file) => file.endsWith('.jsx') && !/^[_+]/.test(path.basename(file)))
		.map((file) => file.replace(/(index)?\.jsx$/, '').split(path.sep))
		.map((parts) => `/${parts.filter((part) => !part.startsWith('(')).join('/')}`);
}

/**
 * Gives each route a copy of the exported page, so that a server with no rewrite rules answers a
 * reload or a link. Many hosts show 404.html for any other address. A phone-only export is left alone.
 */
export function writeRoutePages(folder) {
	const page = path.join(folder, 'index.html');
	if (!existsSync(page)) return;
	for (const route of listRoutes().filter((route) => route !== '/')) {
		if (route.includes('[')) throw new Error(`${route}: carry the value in the query string.`);
		cpSync(page, path.join(folder, route, 'index.html'));
	}
	cpSync(page, path.join(folder, '404.html'));
}
