// `npm pack` never takes these files, so copies of them travel in the tarball under other names.
// `stow` makes the copies. `restore` puts back each file that is missing, and removes them.
import { cpSync, existsSync, rmSync } from 'node:fs';

const FILES = ['package-lock.json', '.npmrc', '.gitignore'];
const FOLDER = '.packed';
const copyOf = (name) => `${FOLDER}/${name}.copy`;

if (process.argv[2] === 'stow') {
	for (const name of FILES.filter(existsSync)) cpSync(name, copyOf(name));
} else {
	for (const name of FILES) {
		if (!existsSync(name) && existsSync(copyOf(name))) cpSync(copyOf(name), name);
	}
	rmSync(FOLDER, { recursive: true, force: true });
}
