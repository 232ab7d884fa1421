// Copies of the project as a new user would get them, in a temporary folder.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { ROOT } from '../../scripts/node/load.mjs';

/** A new terminal's environment, in which nothing leads back to the checkout or to a test run. */
const SHELL_ENV = {
	...Object.fromEntries(
		Object.entries(process.env).filter(
			([name]) => !/^(npm_(?!config_)|npm_config_local_prefix$|INIT_CWD$|NODE_TEST_)/.test(name)
		)
	),
	PATH: process.env.PATH.split(path.delimiter)
		.filter((folder) => !folder.includes('node_modules'))
		.join(path.delimiter),
};

/** Resolves to the command's `{ stdout, stderr }`, and rejects with both if it fails. */
export function run(cwd, [command, ...args], env) {
	const options = { cwd, env: { ...SHELL_ENV, ...env }, maxBuffer: Infinity };
	return promisify(execFile)(command, args, options);
}

/** An empty folder outside the checkout, and the function that removes it. */
export function makeWorkspace() {
	const workspace = realpathSync(mkdtempSync(path.join(tmpdir(), 'hrv-install-')));
	return { workspace, remove: () => rmSync(workspace, { recursive: true, force: true }) };
}

/** Clones the project by a file:// URL, from a new repository so that uncommitted work counts. */
export async function cloneInto(workspace) {
	const origin = path.join(workspace, 'origin.git');
	const git = ['git', '--git-dir', origin, '--work-tree', ROOT];
	const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
	await run(workspace, ['git', 'init', '--bare', origin]);
	await run(ROOT, [...git, 'add', '--all']);
	await run(ROOT, [...git, ...author, 'commit', '--no-gpg-sign', '--message', 'Snapshot']);
	await run(workspace, ['git', 'clone', pathToFileURL(origin).href, 'clone']);
	return path.join(workspace, 'clone');
}

/** Packs the project in `source`, and unpacks the tarball in `workspace`. */
export async function unpackInto(workspace, source) {
	const pack = ['npm', 'pack', '--silent', '--pack-destination', workspace];
	const { stdout } = await run(source, pack);
	await run(workspace, ['tar', '-xzf', stdout.trim()]);
	return path.join(workspace, 'package');
}

async function freePort() {
	const server = createServer().listen(0, '127.0.0.1');
	await once(server, 'listening');
	const { port } = server.address();
	await once(server.close(), 'close');
	return port;
}

/** Runs `npm start` in `folder` until the test `t` ends. Resolves to its address once it listens. */
export async function startApp(t, folder) {
	const port = await freePort();
	const url = `http://localhost:${port}`;
	// Metro's cache lies in the temporary folder, and a new user has none.
	const TMPDIR = mkdtempSync(`${folder}-tmp-`);
	// A process group of its own lets one signal end npm, Metro and Metro's workers.
	const server = spawn('npm', ['start', '--', '--port', port], {
		cwd: folder,
		env: { ...SHELL_ENV, TMPDIR },
		stdio: ['ignore', 'pipe', 'pipe'],
		detached: true,
	});
	const closed = once(server, 'close');
	t.after(async () => {
		if (server.exitCode === null) process.kill(-server.pid, 'SIGKILL');
		await closed;
	});

	let output = '';
	await new Promise((listening, failed) => {
		for (const stream of [server.stdout, server.stderr]) {
			stream.on('data', (text) => (output += text).includes(url) && listening());
		}
		closed.then(() => failed(new Error(`npm start ended early:\n${output}`)));
	});
	return url;
}
