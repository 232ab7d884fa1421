// Runs a file through the app's own services and prints the result as JSON.
import path from 'node:path';
import { load } from './node/load.mjs';

const [name] = process.argv.slice(2);
if (!name) {
	console.error('Usage: npm run --silent replay -- recording.json | export.zip | export.xml');
	process.exit(2);
}

try {
	// npm runs scripts from the project's root, wherever it was called.
	const file = path.resolve(process.env.INIT_CWD ?? '.', name);
	const replay = /\.json$/i.test(name)
		? (await load('scripts/replay/recording.js')).replayRecording
		: (await load('scripts/replay/export.js')).replayExport;
	console.log(JSON.stringify(await replay(file), null, 2));
} catch (error) {
	console.error(`${name}: ${error.message}`);
	process.exitCode = 1;
}
