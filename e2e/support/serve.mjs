// A plain static server for the exported web build, on this machine only. It has no rewrite rules.
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

const TYPES = {
	'.html': 'text/html',
	'.js': 'text/javascript',
	'.css': 'text/css',
	'.wasm': 'application/wasm',
};

function answer(folder, request, response) {
	const { pathname, search } = new URL(request.url, 'http://127.0.0.1');
	const asked = path.join(folder, path.posix.normalize(decodeURIComponent(pathname)));
	const file = pathname.endsWith('/') ? path.join(asked, 'index.html') : asked;
	const found = statSync(file, { throwIfNoEntry: false });
	if (!found) return response.writeHead(404).end('Not found');
	if (found.isDirectory())
		return response.writeHead(301, { location: `${pathname}/${search}` }).end();
	response.writeHead(200, {
		'content-type': TYPES[path.extname(file)] ?? 'application/octet-stream',
	});
	createReadStream(file).pipe(response);
}

/** Serves the files in `folder` as `python3 -m http.server` does. Resolves to `{ url, close }`. */
export async function serve(folder) {
	const server = createServer((request, response) => answer(folder, request, response));
	await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
	return {
		url: `http://127.0.0.1:${server.address().port}`,
		close() {
			server.close();
			server.closeAllConnections();
		},
	};
}
