// Installs the dependencies unless node_modules already matches package.json and the lockfile.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const STAMP = 'node_modules/.installed';
// A tarball packed with --ignore-scripts has no lockfile: see packed-files.mjs.
const locked = existsSync('package-lock.json');

function fingerprint() {
	const manifests = ['package.json', 'package-lock.json'].filter(existsSync);
	return createHash('sha256')
		.update(manifests.map((name) => readFileSync(name)).join())
		.digest('hex');
}

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== fingerprint()) {
	console.error('Installing dependencies...');
	// npm's output goes to stderr, so that `npm run --silent replay` prints only its JSON.
	const { status } = spawnSync(`npm ${locked ? 'ci' : 'install'} --include=dev`, {
		shell: true,
		stdio: ['ignore', 2, 2],
	});
	if (status !== 0) process.exit(status ?? 1);
	writeFileSync(STAMP, fingerprint());
}
