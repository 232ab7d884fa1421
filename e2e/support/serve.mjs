// A static server for the exported web build, on this machine only.
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

const TYPES = {
	'.html': 'text/html',
	'.js': 'text/javascript',
	'.css': 'text/css',
	'.wasm': 'application/wasm',
};

/** Serves `folder`, with its index.html for every path that is not a file. Resolves to `{ url, close }`. */
export async function serve(folder) {
	const server = createServer((request, response) => {
		const asked = path.join(
			folder,
			path.posix.normalize(decodeURIComponent(request.url.split('?')[0]))
		);
		const file = statSync(asked, { throwIfNoEntry: false })?.isFile()
			? asked
			: path.join(folder, 'index.html');
		response.writeHead(200, {
			'content-type': TYPES[path.extname(file)] ?? 'application/octet-stream',
		});
		createReadStream(file).pipe(response);
	});
	await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
	return {
		url: `http://127.0.0.1:${server.address().port}`,
		close() {
			server.close();
			server.closeAllConnections();
		},
	};
}
