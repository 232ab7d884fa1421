// The quick install check, on the tarball of a clone. `npm run e2e:install` runs the full one.
import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../scripts/node/load.mjs';
import { cloneInto, makeWorkspace, run, unpackInto } from './install/copies.mjs';
import { checkReplay } from './install/main-job.mjs';

const STRAY_FILES = [
	'export.zip',
	'recording.json',
	'.env',
	'dist/index.html',
	'ios/Podfile',
	'e2e/output/shot.png',
	'modules/phone-services/android/build/classes.jar',
];

const readLock = (folder) => readFileSync(path.join(folder, 'package-lock.json'), 'utf8');

function listFiles(folder) {
	return readdirSync(folder)
		.filter((name) => name !== 'node_modules')
		.flatMap((name) =>
			statSync(path.join(folder, name)).isFile()
				? name
				: listFiles(path.join(folder, name)).map((file) => `${name}/${file}`)
		);
}

test('the lockfile ties no package to a registry', () => {
	assert.doesNotMatch(readLock(ROOT), /"resolved"/);
});

test('the tarball of a clone', async (t) => {
	const { workspace, remove } = makeWorkspace();
	t.after(remove);
	const clone = await cloneInto(workspace);
	for (const file of STRAY_FILES.map((name) => path.join(clone, name))) {
		mkdirSync(path.dirname(file), { recursive: true });
		writeFileSync(file, '');
	}
	const folder = await unpackInto(workspace, clone);

	await t.test('npm run replay sets itself up and reads both files', () => checkReplay(folder));
	await t.test('it holds the source and the locked versions, and no stray file', async () => {
		const { stdout } = await run(clone, ['git', 'ls-files', ':!.ci']);
		assert.deepEqual(listFiles(folder).sort(), stdout.trim().split('\n').sort());
		assert.ok(readLock(folder) === readLock(ROOT), 'the lockfile differs');
	});
});
