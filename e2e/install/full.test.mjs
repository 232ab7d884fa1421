// Everything that the README promises, from a clone and from the tarball: `npm run e2e:install`.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cloneInto, makeWorkspace, run, unpackInto } from './copies.mjs';
import { checkReplay, checkStart } from './main-job.mjs';

const COPIES = {
	'a clone': cloneInto,
	'the tarball': async (workspace) => unpackInto(workspace, await cloneInto(workspace)),
};
/** A screen test, and the one that needs the lockfile. */
const SOME_TESTS = ['test/screens/links', 'plugins'];

for (const [name, copyInto] of Object.entries(COPIES)) {
	test(name, async (t) => {
		const { workspace, remove } = makeWorkspace();
		t.after(remove);
		const folder = await copyInto(workspace);

		await t.test('npm start sets itself up and saves a reading', (t) => checkStart(t, folder));
		await t.test('npm run replay reads a recording and an export', () => checkReplay(folder));
		await t.test('npm test lints and runs', async () => {
			const { stderr } = await run(folder, ['npm', 'test', '--', ...SOME_TESTS]);
			assert.match(stderr, /PASS app/);
			assert.match(stderr, /PASS logic/);
		});
	});
}
