// Bundles the app's own modules for scripts, resolving `@/` as Metro does.
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { compileFunction } from 'node:vm';
import { build } from 'esbuild';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** The source of one self-contained bundle of `entry`, a path from the project's root. */
export async function bundle(entry, options) {
	const { outputFiles } = await build({
		absWorkingDir: ROOT,
		entryPoints: [path.resolve(ROOT, entry)],
		bundle: true,
		write: false,
		alias: { '@': ROOT, 'expo-sqlite': path.join(ROOT, 'scripts/node/sqlite.js') },
		...options,
	});
	return outputFiles[0].text;
}

/** The exports of `entry`, run in this process. */
export async function load(entry) {
	const source = await bundle(entry, { format: 'cjs', platform: 'node', external: ['sql.js'] });
	const module = { exports: {} };
	compileFunction(source, ['module', 'require'])(module, createRequire(import.meta.url));
	return module.exports;
}
